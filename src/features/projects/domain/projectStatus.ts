import type { ProjectSummary } from '../../../shared/application/store/manifest';
import { formatDate } from '../../../shared/domain/calendar/formatDate';
import type { ProjectStatus } from '../../../shared/domain/schedule/taskProgress';
import type { Tone } from '../../../shared/ui/theme/tones';

interface StatusLabel {
  label: string;
  tone: Tone;
}

export const STATUS_BADGES: Record<ProjectStatus, StatusLabel> = {
  planning: { label: 'Planning', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'accent' },
  completed: { label: 'Completed', tone: 'success' },
};

/** Describes the date that matters most at the project's current status. */
export function describeKeyDate(
  startDate: string,
  {
    status,
    handoverDate,
    isHandedOver,
  }: Pick<ProjectSummary, 'status' | 'handoverDate' | 'isHandedOver'>,
  today: string,
): StatusLabel {
  if (isHandedOver || status === 'completed') {
    return { label: 'Handed over', tone: 'success' };
  }
  switch (status) {
    case 'planning':
      return startDate < today
        ? {
            label: `Was due to start ${formatDate(startDate, today)}`,
            tone: 'warning',
          }
        : { label: `Starts ${formatDate(startDate, today)}`, tone: 'neutral' };
    case 'in_progress':
      return handoverDate < today
        ? {
            label: `Handover was due ${formatDate(handoverDate, today)}`,
            tone: 'warning',
          }
        : {
            label: `Handover ${formatDate(handoverDate, today)}`,
            // The summary does not know of delays, so the tone must not suggest "on time".
            tone: 'accent',
          };
  }
}
