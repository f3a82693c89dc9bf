import { countDaysBetween } from '../../../shared/domain/calendar/dayNumber';
import { formatShortDate } from '../../../shared/domain/calendar/formatDate';
import type { Tone } from '../../../shared/ui/theme/tones';

const DUE_SOON_DAYS = 7;

export function describeDueDate(
  dueDate: string,
  today: string,
): { label: string; tone: Tone } {
  const dayCount = countDaysBetween(today, dueDate);
  const dateText = formatShortDate(dueDate, today);
  if (dayCount < 0) {
    return { label: `Unpaid since ${dateText}`, tone: 'warning' };
  }
  return {
    label: dayCount === 0 ? 'Due today' : `Due ${dateText}`,
    tone: dayCount <= DUE_SOON_DAYS ? 'warning' : 'neutral',
  };
}
