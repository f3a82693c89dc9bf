import type { Expense } from '../../../shared/api/records';
import { formatShortDate } from '../../../shared/domain/calendar/formatDate';
import { isDueSoon } from '../../../shared/domain/payments/stages';
import type { Tone } from '../../../shared/ui/theme/tones';

export interface PaymentStatus {
  label: string;
  tone: Tone;
  /** Set where the row offers to settle the expense in one tap. */
  actionLabel?: string;
}

export function describePaymentStatus(
  { paid: isPaid, isRefund }: Pick<Expense, 'paid' | 'isRefund'>,
  dueDate: string,
  today: string,
): PaymentStatus {
  if (isPaid) {
    return { label: isRefund ? 'Refunded' : 'Paid', tone: 'success' };
  }
  if (isRefund) {
    return {
      label: 'Refund to come',
      tone: 'neutral',
      actionLabel: 'Mark received',
    };
  }
  const dateText = formatShortDate(dueDate, today);
  if (dueDate < today) {
    return {
      label: `Unpaid since ${dateText}`,
      tone: 'destructive',
      actionLabel: 'Mark paid',
    };
  }
  const label = dueDate === today ? 'Due today' : `Due ${dateText}`;
  return isDueSoon(dueDate, today)
    ? { label, tone: 'warning', actionLabel: 'Mark paid' }
    : { label, tone: 'neutral' };
}
