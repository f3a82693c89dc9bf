import type { ReactElement } from 'react';
import { z } from 'zod';

import type { Expense } from '../../../shared/api/records';
import { toCents, toSgd } from '../../../shared/domain/money/cents';
import {
  formatAmountInput,
  formatMoney,
} from '../../../shared/domain/money/formatMoney';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { useServices } from '../../../shared/hooks/useServices';
import { useToday } from '../../../shared/hooks/useToday';
import { AmountField } from '../../../shared/ui/form/AmountField';
import { DateField } from '../../../shared/ui/form/DateField';
import {
  createAmountRule,
  DATE_RULE,
} from '../../../shared/ui/form/fieldRules';
import { FormSheet } from '../../../shared/ui/form/FormSheet';
import { useConfirmPayment } from '../../costs';
import { getStageName } from '../domain/describeStage';
import { planPayment } from '../domain/stageEdits';

interface PayStageSheetProps {
  stage: Expense;
  onClosed: () => void;
}

export function PayStageSheet({
  stage,
  onClosed,
}: PayStageSheetProps): ReactElement {
  const writer = useRecordWriter();
  const { createId } = useServices();
  const today = useToday();
  const confirmPayment = useConfirmPayment(stage.projectId);
  const dueCents = toCents(stage.amount);
  const schema = z.object({
    amount: createAmountRule().refine(
      amount => amount <= toSgd(dueCents),
      `This stage is only ${formatMoney(dueCents)}`,
    ),
    date: DATE_RULE,
  });

  async function savePayment({ amount, date }: z.output<typeof schema>) {
    return (
      (await confirmPayment(stage)) &&
      writer.write(
        stage.projectId,
        planPayment(stage, toCents(amount), date, createId),
      )
    );
  }

  return (
    <FormSheet
      title={getStageName(stage)}
      subtitle={`${formatMoney(dueCents)} to pay`}
      saveLabel="Record payment"
      schema={schema}
      defaultValues={{ amount: formatAmountInput(dueCents), date: today }}
      onSave={savePayment}
      onClosed={onClosed}
    >
      {({ control }) => (
        <>
          <AmountField
            control={control}
            name="amount"
            label="Amount paid"
            size="large"
            hint="If you pay only part, the rest stays due."
          />
          <DateField control={control} name="date" label="Paid on" />
        </>
      )}
    </FormSheet>
  );
}
