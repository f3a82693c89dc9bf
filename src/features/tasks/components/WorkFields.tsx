import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  MAX_DURATION_DAYS,
  MIN_DURATION_DAYS,
} from '../../../shared/domain/schedule/taskChanges';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { SelectField } from '../../../shared/ui/form/SelectField';
import { StepperField } from '../../../shared/ui/form/StepperField';
import type { TaskDraftForm } from '../hooks/useTaskDraft';

/** The category and the duration, which Handover does not have. */
export function WorkFields({
  control,
}: Pick<TaskDraftForm, 'control'>): ReactElement {
  const { workCategories } = useCatalogue();
  const categoryOptions = [
    { value: '', label: 'None' },
    ...workCategories
      .filter(category => !category.isExpenseOnly)
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      <SelectField
        control={control}
        name="categoryId"
        label="Category"
        options={categoryOptions}
        className="shrink grow basis-44"
      />
      <StepperField
        control={control}
        name="durationDays"
        label="Working days"
        min={MIN_DURATION_DAYS}
        max={MAX_DURATION_DAYS}
        className="w-[136px]"
      />
    </View>
  );
}
