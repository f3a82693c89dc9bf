import { formatShortDate } from '../calendar/formatDate';

/** "Handover moves from 8 May to 14 May", or "Handover stays on 8 May". */
export function describeHandoverMove(
  currentDate: string,
  nextDate: string,
  today: string,
): string {
  const currentText = formatShortDate(currentDate, today);
  return currentDate === nextDate
    ? `Handover stays on ${currentText}`
    : `Handover moves from ${currentText} to ${formatShortDate(nextDate, today)}`;
}
