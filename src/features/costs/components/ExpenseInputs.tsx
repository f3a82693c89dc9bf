import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { CategoryField } from './CategoryField';
import { VendorField } from './VendorField';
import { AmountField } from '../../../shared/ui/form/AmountField';
import { DateField } from '../../../shared/ui/form/DateField';
import { SwitchField } from '../../../shared/ui/form/SwitchField';
import { TextField } from '../../../shared/ui/form/TextField';
import { ListCard } from '../../../shared/ui/ListCard';
import type {
  ExpenseFormOutput,
  ExpenseFormValues,
} from '../domain/expenseForm';

interface ExpenseInputsProps {
  projectId: string;
  control: Control<ExpenseFormValues, unknown, ExpenseFormOutput>;
  /** An unpaid stage takes its amount, category, vendor and date from its quote. */
  mode: 'new' | 'existing' | 'scheduledStage';
}

export function ExpenseInputs({
  projectId,
  control,
  mode,
}: ExpenseInputsProps): ReactElement {
  const [isRefund, isPaid] = useWatch({ control, name: ['isRefund', 'paid'] });
  const isStage = mode === 'scheduledStage';
  return (
    <>
      {isStage ? null : (
        <>
          <AmountField
            control={control}
            name="amount"
            label="Amount"
            size="large"
            autoFocus={mode === 'new'}
          />
          <CategoryField projectId={projectId} control={control} />
          <VendorField
            projectId={projectId}
            control={control}
            name="vendorId"
          />
        </>
      )}
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What it was for"
      />
      {isStage ? null : (
        <DateField control={control} name="date" label="Date" />
      )}
      <ListCard>
        <SwitchField
          control={control}
          name="paid"
          title={isRefund ? 'Received' : 'Paid'}
          subtitle={
            isPaid
              ? undefined
              : `Listed as still to ${isRefund ? 'come' : 'pay'}`
          }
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
