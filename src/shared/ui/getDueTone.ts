import type { Tone } from './theme/tones';
import { isDueSoon } from '../domain/payments/stages';

/** Returns the tone of an unpaid bill that falls due on `dueDate`. */
export function getDueTone(dueDate: string, today: string): Tone {
  if (dueDate < today) {
    return 'destructive';
  }
  return isDueSoon(dueDate, today) ? 'warning' : 'neutral';
}
