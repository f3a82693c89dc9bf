import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeHandoverMove } from '../../../shared/domain/schedule/describeHandoverMove';
import { Banner } from '../../../shared/ui/Banner';
import { Icon } from '../../../shared/ui/Icon';
import { Text, type TextColor } from '../../../shared/ui/Text';
import type { TaskPreview } from '../domain/previewTask';
import { CYCLE_MESSAGE } from '../domain/taskForm';

interface HandoverEffectProps {
  preview: TaskPreview;
  /** The saved handover date. */
  handoverDate: string;
  today: string;
}

function getColor(currentDate: string, nextDate: string): TextColor {
  if (nextDate === currentDate) {
    return 'mutedForeground';
  }
  return nextDate > currentDate ? 'warning' : 'success';
}

/** What saving would do: move Handover, or nothing because of a cycle. */
export function HandoverEffect({
  preview,
  handoverDate,
  today,
}: HandoverEffectProps): ReactElement {
  if (preview.hasCycle) {
    return (
      <Banner
        tone="destructive"
        title={CYCLE_MESSAGE}
        message="A task under “Starts after” also waits for this one. Remove it to save."
      />
    );
  }
  const color = getColor(handoverDate, preview.handoverDate);
  return (
    <View
      aria-live="polite"
      className="flex-row items-center justify-center gap-2"
    >
      <Icon icon={CalendarClock} color={color} size={16} />
      <Text variant="label" color={color} className="shrink">
        {describeHandoverMove(handoverDate, preview.handoverDate, today)}
      </Text>
    </View>
  );
}
