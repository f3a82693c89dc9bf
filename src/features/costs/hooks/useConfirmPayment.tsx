import { View } from 'react-native';

import type { Defect, Expense } from '../../../shared/api/records';
import { formatCount } from '../../../shared/domain/formatCount';
import { findPaymentRisks } from '../../../shared/domain/payments/paymentRisks';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { Text } from '../../../shared/ui/Text';
import { useConfirm } from '../../../shared/ui/useConfirm';

const MAX_LISTED_DEFECT_COUNT = 4;

function renderDefects(defects: Defect[]) {
  const unlistedCount = defects.length - MAX_LISTED_DEFECT_COUNT;
  return (
    <View className="gap-1.5 rounded-control bg-warning-tint p-3">
      {defects
        .slice(0, MAX_LISTED_DEFECT_COUNT)
        .map(({ id, room, description, status }) => (
          <Text key={id} variant="footnote" color="warning" numberOfLines={2}>
            {[room, description].filter(Boolean).join(': ')}
            {status === 'fixed' ? ' (fixed, not checked)' : ''}
          </Text>
        ))}
      {unlistedCount > 0 ? (
        <Text variant="label" color="warning">
          and {unlistedCount} more
        </Text>
      ) : null}
    </View>
  );
}

/**
 * Returns the check to await before an expense is marked paid. It asks only if
 * the stage's task is unfinished, or if it is the last stage and defects remain.
 */
export function useConfirmPayment(
  projectId: string,
): (expense: Expense) => Promise<boolean> {
  const confirm = useConfirm();
  const schedule = useSchedule(projectId);
  const expenses = useRecords('expense', projectId);
  const defects = useRecords('defect', projectId);

  return async expense => {
    const { unfinishedTask, uncheckedDefects } = findPaymentRisks(expense, {
      expenses,
      defects,
      schedule,
    });
    const defectCount = uncheckedDefects.length;
    if (!unfinishedTask && defectCount === 0) {
      return true;
    }
    const sentences = [
      unfinishedTask &&
        `This stage is due when ${unfinishedTask.name} is finished, and it is ${unfinishedTask.percentDone}% done.`,
      defectCount > 0 &&
        'This is the last stage. Defects are harder to get fixed once you have paid in full.',
    ];
    return confirm({
      title:
        defectCount > 0
          ? `${formatCount(defectCount, 'defect is', 'defects are')} still open`
          : 'Pay ahead of the work?',
      message: sentences.filter(Boolean).join(' '),
      details: defectCount > 0 ? renderDefects(uncheckedDefects) : undefined,
      confirmLabel: 'Mark as paid',
      cancelLabel: 'Not yet',
    });
  };
}
