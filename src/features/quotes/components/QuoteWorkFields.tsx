import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';

import { QuoteWorkRow } from './QuoteWorkRow';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { ListCard } from '../../../shared/ui/ListCard';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Select } from '../../../shared/ui/Select';
import type {
  QuoteFormOutput,
  QuoteFormValues,
} from '../domain/quoteFormValues';
import { useQuoteNames } from '../hooks/useQuoteNames';

interface QuoteWorkFieldsProps {
  projectId: string;
  form: UseFormReturn<QuoteFormValues, unknown, QuoteFormOutput>;
}

export function QuoteWorkFields({
  projectId,
  form,
}: QuoteWorkFieldsProps): ReactElement {
  const { control, setValue } = form;
  const { fields: rows, append } = useFieldArray({ control, name: 'rows' });
  const { categories } = useEstimate(projectId);
  const { getCategoryName } = useQuoteNames(projectId);
  const otherOptions = useCatalogue()
    .workCategories.filter(
      ({ id, isExpenseOnly }) =>
        !isExpenseOnly && !rows.some(row => row.categoryId === id),
    )
    .map(({ id, name }) => ({ value: id, label: name }));

  const coverAllRows = () =>
    rows.forEach((_row, index) =>
      setValue(`rows.${index}.isCovered`, true, { shouldDirty: true }),
    );

  return (
    <>
      <SectionHeader
        title="Work covered"
        action={{ label: 'Tick all', onPress: coverAllRows }}
      />
      <ListCard>
        {rows.map(({ id, categoryId }, index) => (
          <QuoteWorkRow
            key={id}
            control={control}
            index={index}
            categoryId={categoryId}
            categoryName={getCategoryName(categoryId)}
            estimateCents={
              categories.find(category => category.categoryId === categoryId)
                ?.subtotalCents
            }
          />
        ))}
      </ListCard>
      {otherOptions.length > 0 ? (
        <Select
          label="Add other work"
          isLabelHidden
          placeholder="Add other work"
          options={otherOptions}
          value=""
          onChange={categoryId =>
            categoryId &&
            append({
              categoryId,
              isCovered: true,
              isIncluded: false,
              amount: '',
            })
          }
        />
      ) : null}
    </>
  );
}
