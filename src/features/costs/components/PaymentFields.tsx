import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useToday } from '../../../shared/hooks/useToday';
import { DateInput } from '../../../shared/ui/DateInput';
import { SwitchField } from '../../../shared/ui/form/SwitchField';
import { useField } from '../../../shared/ui/form/useField';
import { ListCard } from '../../../shared/ui/ListCard';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import type {
  ExpenseFormMode,
  ExpenseFormOutput,
  ExpenseFormValues,
} from '../domain/expenseForm';

interface PaymentFieldsProps {
  control: Control<ExpenseFormValues, unknown, ExpenseFormOutput>;
  mode: ExpenseFormMode;
}

/** The date and the switches. On a new payment, Paid follows the date until the user sets it. */
export function PaymentFields({
  control,
  mode,
}: PaymentFieldsProps): ReactElement {
  const today = useToday();
  const dateField = useField<string, ExpenseFormValues, ExpenseFormOutput>({
    control,
    name: 'date',
  });
  const paidField = useField<boolean, ExpenseFormValues, ExpenseFormOutput>({
    control,
    name: 'paid',
  });
  const isRefund = useWatch({ control, name: 'isRefund' });
  const [isPaidDerived, setIsPaidDerived] = useState(
    mode === 'new' && paidField.value,
  );
  const isStage = mode === 'scheduledStage';

  function setDate(date: string) {
    dateField.onChange(date);
    if (isPaidDerived) {
      paidField.onChange(date <= today);
    }
  }

  function setPaid(isPaid: boolean) {
    setIsPaidDerived(false);
    paidField.onChange(isPaid);
  }

  return (
    <>
      {isStage ? null : (
        <DateInput
          label="Date"
          value={dateField.value}
          error={dateField.error}
          onChange={setDate}
        />
      )}
      <ListCard>
        <SwitchRow
          title={isRefund ? 'Received' : 'Paid'}
          subtitle={
            paidField.value
              ? undefined
              : `Listed as still to ${isRefund ? 'come' : 'pay'}`
          }
          isOn={paidField.value}
          onChange={setPaid}
        />
        {isStage ? null : (
          <SwitchField
            control={control}
            name="isRefund"
            title="Refund"
            subtitle="Money back, taken off your totals"
          />
        )}
      </ListCard>
    </>
  );
}
