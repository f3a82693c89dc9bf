import type { ReactElement } from 'react';

import {
  formatAmountInput,
  formatMoney,
} from '../../../shared/domain/money/formatMoney';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { useTotals } from '../../../shared/hooks/useTotals';
import { Button } from '../../../shared/ui/Button';
import { Chip } from '../../../shared/ui/Chip';
import { ChipRow } from '../../../shared/ui/ChipRow';
import { AmountField } from '../../../shared/ui/form/AmountField';
import { FormSheet } from '../../../shared/ui/form/FormSheet';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { BUDGET_SCHEMA, suggestBudgets } from '../domain/budgetForm';

interface BudgetSheetProps {
  projectId: string;
  onClosed: () => void;
}

export function BudgetSheet({
  projectId,
  onClosed,
}: BudgetSheetProps): ReactElement {
  const writer = useRecordWriter();
  const runWrite = useWriteAction();
  const { budget, forecast } = useTotals(projectId);
  const saveBudget = (fields: { budgetSgd?: number | null }) =>
    writer.update('project', projectId, projectId, fields);

  return (
    <FormSheet
      title="Your budget"
      subtitle="The most you want to spend, with GST"
      saveLabel="Save budget"
      schema={BUDGET_SCHEMA}
      defaultValues={{
        budgetSgd: budget ? formatAmountInput(budget.budgetCents) : '',
      }}
      onSave={(_values, changes) => saveBudget(changes)}
      onClosed={onClosed}
    >
      {(form, close) => (
        <>
          <AmountField
            control={form.control}
            name="budgetSgd"
            label="Budget"
            isLabelHidden
            size="large"
            autoFocus
            selectTextOnFocus
          />
          <ChipRow overflow="wrap">
            {suggestBudgets(forecast.totalCents).map(({ label, cents }) => (
              <Chip
                key={label}
                variant="action"
                label={`${label} · ${formatMoney(cents)}`}
                onPress={() =>
                  form.setValue('budgetSgd', formatAmountInput(cents), {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </ChipRow>
          {budget ? (
            <Button
              label="Remove budget"
              variant="destructivePlain"
              size="small"
              onPress={() =>
                runWrite(() => saveBudget({ budgetSgd: null }).then(close))
              }
            />
          ) : null}
        </>
      )}
    </FormSheet>
  );
}
