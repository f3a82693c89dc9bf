import { useMemo, useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import type { WorkCategory } from '../../../shared/api/catalogue';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useProject } from '../../../shared/hooks/useProject';
import { useRecords } from '../../../shared/hooks/useRecords';
import { getCategoryIcon } from '../../../shared/ui/CategoryIcon';
import { ChipGroup } from '../../../shared/ui/ChipGroup';
import { useField } from '../../../shared/ui/form/useField';
import { Select } from '../../../shared/ui/Select';
import {
  sortExpenseCategories,
  suggestCategories,
} from '../domain/expenseCategories';
import type {
  ExpenseFormOutput,
  ExpenseFormValues,
} from '../domain/expenseForm';

const toOption = ({ id, name }: WorkCategory) => ({ value: id, label: name });

interface CategoryFieldProps {
  projectId: string;
  control: Control<ExpenseFormValues, unknown, ExpenseFormOutput>;
}

/** The category picker. A form that opens without a category also gets one-tap suggestions. */
export function CategoryField({
  projectId,
  control,
}: CategoryFieldProps): ReactElement {
  const { value, error, onChange } = useField<
    string,
    ExpenseFormValues,
    ExpenseFormOutput
  >({ control, name: 'categoryId' });
  const { workCategories } = useCatalogue();
  const { categoryIds } = useProject(projectId);
  const expenses = useRecords('expense', projectId);
  const categories = useMemo(
    () => sortExpenseCategories(workCategories, categoryIds),
    [workCategories, categoryIds],
  );
  const [suggestions] = useState(() =>
    value ? [] : suggestCategories(categories, expenses),
  );

  return (
    <View className="gap-2">
      <Select
        label="Category"
        placeholder="Choose a category"
        icon={value ? getCategoryIcon(value) : undefined}
        options={categories.map(toOption)}
        value={value}
        error={error}
        onChange={onChange}
      />
      {suggestions.length > 0 ? (
        <ChipGroup
          label="Suggestions"
          options={suggestions.map(toOption)}
          value={value}
          onChange={onChange}
        />
      ) : null}
    </View>
  );
}
