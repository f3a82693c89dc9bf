import type { Expense } from '../../../shared/api/records';
import { formatShortDate } from '../../../shared/domain/calendar/formatDate';
import { getDueTone } from '../../../shared/ui/getDueTone';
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
  const tone = getDueTone(dueDate, today);
  const dueLabel = dueDate === today ? 'Due today' : `Due ${dateText}`;
  const label = dueDate < today ? `Unpaid since ${dateText}` : dueLabel;
  return tone === 'neutral'
    ? { label, tone }
    : { label, tone, actionLabel: 'Mark paid' };
}
