import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { Button } from '../../../shared/ui/Button';
import { CheckboxRow } from '../../../shared/ui/CheckboxRow';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { Sheet } from '../../../shared/ui/Sheet';
import {
  listSelectableLines,
  type QuoteFormOutput,
  type QuoteFormValues,
} from '../domain/quoteFormValues';
import { useQuoteNames } from '../hooks/useQuoteNames';

interface CoveredLinesFieldProps {
  projectId: string;
  control: Control<QuoteFormValues, unknown, QuoteFormOutput>;
}

/** Narrows a quote to some of its categories' estimate lines. */
export function CoveredLinesField({
  projectId,
  control,
}: CoveredLinesFieldProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const { getCategoryName } = useQuoteNames(projectId);
  const lines = listSelectableLines(
    { rows: useWatch({ control, name: 'rows' }) },
    useEstimate(projectId),
  );
  const { value: uncoveredIds, onChange } = useController({
    control,
    name: 'uncoveredLineIds',
  }).field;
  if (lines.length === 0) {
    return null;
  }

  const coveredCount = lines.filter(
    line => !uncoveredIds.includes(line.id),
  ).length;
  const close = () => setIsOpen(false);
  return (
    <>
      <ListCard>
        <ListRow
          title="Estimate lines covered"
          subtitle={
            coveredCount === lines.length
              ? 'All of the ticked work'
              : `${coveredCount} of ${lines.length} lines`
          }
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <Sheet
        title="Estimate lines covered"
        subtitle="Unticked lines stay in your forecast."
        isOpen={isOpen}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <ListCard>
          {lines.map(({ id, record, amountCents }) => (
            <CheckboxRow
              key={id}
              title={record.item}
              subtitle={`${getCategoryName(record.categoryId)} · ${formatMoney(amountCents)}`}
              isChecked={!uncoveredIds.includes(id)}
              onChange={isCovered =>
                onChange(
                  isCovered
                    ? uncoveredIds.filter(lineId => lineId !== id)
                    : [...uncoveredIds, id],
                )
              }
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
