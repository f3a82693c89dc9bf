import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { Quote } from '../../../shared/api/records';
import { formatShortDate } from '../../../shared/domain/calendar/formatDate';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { calculateQuoteTotal } from '../../../shared/domain/totals/calculateQuoteTotal';
import {
  getExpenseCents,
  sumExpenseCents,
} from '../../../shared/domain/totals/expenseCents';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { CheckboxRow } from '../../../shared/ui/CheckboxRow';
import { SaveButton } from '../../../shared/ui/form/SaveButton';
import { SwitchField } from '../../../shared/ui/form/SwitchField';
import { ListCard } from '../../../shared/ui/ListCard';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { AcceptanceEffect } from '../components/AcceptanceEffect';
import { DepositBanner } from '../components/DepositBanner';
import { MissingQuoteScreen } from '../components/MissingQuoteScreen';
import { SettledQuote } from '../components/SettledQuote';
import { StageFields } from '../components/StageFields';
import { describeDueTask, getStageName } from '../domain/describeStage';
import { useQuoteNames } from '../hooks/useQuoteNames';
import { useQuote } from '../hooks/useQuotes';
import { useScheduleForm } from '../hooks/useScheduleForm';

const MAX_STAGE_COUNT = 12;

function PaymentScheduleForm({ quote }: { quote: Quote }): ReactElement {
  const today = useToday();
  const { tasks } = useSchedule(quote.projectId);
  const vendorName = useQuoteNames(quote.projectId).getVendorName(quote);
  // Fixed at mount, so that the screen does not change during its closing transition.
  const [isAccepting] = useState(quote.status !== 'accepted');
  const {
    form,
    stageArray,
    drafts,
    paidStages,
    linkablePayments,
    linkedPayments,
    excessiveDepositPercent,
    setLinked,
  } = useScheduleForm(quote);
  const isStaged = useWatch({ control: form.control, name: 'isStaged' });
  const { totalCents } = calculateQuoteTotal(quote);
  const lastIndex = stageArray.fields.length - 1;
  const isSettled = stageArray.fields.length === 0;
  const dueOptions = [
    { value: '', label: 'Up front' },
    ...tasks.map(task => ({
      value: task.id,
      label: `${describeDueTask(task)} · ${formatShortDate(task.projectedFinish, today)}`,
    })),
  ];
  const addStage = () =>
    stageArray.insert(lastIndex, {
      expenseId: null,
      name: '',
      amount: '',
      taskId: form.getValues(`stages.${lastIndex}.taskId`),
    });

  return (
    <Screen
      title={isAccepting ? 'Accept quote' : 'Payment stages'}
      subtitle={`${formatMoney(totalCents)} · ${vendorName}`}
      shouldShowSyncStatus={false}
      footer={
        <SaveButton form={form} label={isAccepting ? 'Accept quote' : 'Save'} />
      }
    >
      <ScreenScroll>
        {isAccepting ? <AcceptanceEffect quote={quote} /> : null}
        {paidStages.length > 0 && !isSettled ? (
          <Banner
            tone="success"
            title={`${formatMoney(sumExpenseCents(paidStages))} is already paid`}
            message="Paid stages stay as they are."
          />
        ) : null}
        {linkablePayments.length > 0 ? (
          <>
            <SectionHeader title="Already recorded for this quote?" />
            <ListCard>
              {linkablePayments.map(expense => (
                <CheckboxRow
                  key={expense.id}
                  title={getStageName(expense)}
                  subtitle={`${formatMoney(getExpenseCents(expense))} · ${formatShortDate(expense.date, today)}`}
                  isChecked={linkedPayments.includes(expense)}
                  onChange={isLinked => setLinked(expense, isLinked)}
                />
              ))}
            </ListCard>
          </>
        ) : null}
        {isSettled ? null : <SectionHeader title="Still to pay" />}
        {isAccepting && !isSettled ? (
          <ListCard>
            <SwitchField
              control={form.control}
              name="isStaged"
              title="Pay in stages"
              subtitle="Each is due as work is finished"
            />
          </ListCard>
        ) : null}
        {excessiveDepositPercent === null ? null : (
          <DepositBanner
            vendorName={vendorName}
            percent={excessiveDepositPercent}
          />
        )}
        {isStaged
          ? stageArray.fields.map(({ id }, index) => {
              const cents = drafts[index]?.cents ?? 0;
              const canRemove = lastIndex > 0 || cents <= 0;
              return (
                <StageFields
                  key={id}
                  control={form.control}
                  index={index}
                  cents={cents}
                  totalCents={totalCents}
                  isLast={index === lastIndex}
                  dueOptions={dueOptions}
                  onRemove={
                    canRemove ? () => stageArray.remove(index) : undefined
                  }
                />
              );
            })
          : null}
        {isSettled ? (
          <SettledQuote
            quote={quote}
            overpaidCents={
              sumExpenseCents([...paidStages, ...linkedPayments]) - totalCents
            }
          />
        ) : null}
        {drafts.length > 0 && drafts.length < MAX_STAGE_COUNT ? (
          <Button
            variant="secondary"
            size="small"
            icon={Plus}
            label="Add a stage"
            onPress={addStage}
          />
        ) : null}
      </ScreenScroll>
    </Screen>
  );
}

export function PaymentScheduleScreen({
  route,
}: RootScreenProps<'PaymentSchedule'>): ReactElement {
  const { projectId, quoteId } = route.params;
  const quote = useQuote(projectId, quoteId);
  return quote ? <PaymentScheduleForm quote={quote} /> : <MissingQuoteScreen />;
}
