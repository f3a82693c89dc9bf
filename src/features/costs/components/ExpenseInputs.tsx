import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { CategoryField } from './CategoryField';
import { PaymentFields } from './PaymentFields';
import { VendorField } from './VendorField';
import { AmountField } from '../../../shared/ui/form/AmountField';
import { TextField } from '../../../shared/ui/form/TextField';
import type {
  ExpenseFormMode,
  ExpenseFormOutput,
  ExpenseFormValues,
} from '../domain/expenseForm';

interface ExpenseInputsProps {
  projectId: string;
  control: Control<ExpenseFormValues, unknown, ExpenseFormOutput>;
  mode: ExpenseFormMode;
}

export function ExpenseInputs({
  projectId,
  control,
  mode,
}: ExpenseInputsProps): ReactElement {
  return (
    <>
      {mode === 'scheduledStage' ? null : (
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
      <PaymentFields control={control} mode={mode} />
    </>
  );
}
