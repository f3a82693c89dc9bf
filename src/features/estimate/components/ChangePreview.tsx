import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeHandoverMove } from '../../../shared/domain/schedule/describeHandoverMove';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { useToday } from '../../../shared/hooks/useToday';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { describeTotalChange } from '../domain/describeTotalChange';

interface ChangePreviewProps {
  projectId: string;
  nextTotalCents: number;
  nextHandoverDate: string;
}

function PreviewLine({
  icon,
  text,
}: {
  icon: LucideIcon;
  text: string;
}): ReactElement {
  return (
    <View aria-live="polite" className="flex-row items-center gap-2">
      <Icon icon={icon} color="warning" size={16} />
      <Text variant="label" color="warning" className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** Says how an unsaved edit moves the estimate total and Handover. Renders nothing if neither moves. */
export function ChangePreview({
  projectId,
  nextTotalCents,
  nextHandoverDate,
}: ChangePreviewProps): ReactElement | null {
  const { totalCents } = useEstimate(projectId);
  const { handoverDate } = useSchedule(projectId);
  const today = useToday();
  const isTotalChanged = nextTotalCents !== totalCents;
  const isHandoverMoved = nextHandoverDate !== handoverDate;
  if (!isTotalChanged && !isHandoverMoved) {
    return null;
  }
  return (
    <View className="gap-1">
      {isTotalChanged ? (
        <PreviewLine
          icon={Calculator}
          text={describeTotalChange(totalCents, nextTotalCents)}
        />
      ) : null}
      {isHandoverMoved ? (
        <PreviewLine
          icon={CalendarClock}
          text={describeHandoverMove(handoverDate, nextHandoverDate, today)}
        />
      ) : null}
    </View>
  );
}
