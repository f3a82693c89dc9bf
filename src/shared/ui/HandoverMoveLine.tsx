import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { EffectLine, getEffectDirection } from './EffectLine';
import { describeHandoverMove } from '../domain/schedule/describeHandoverMove';
import { useToday } from '../hooks/useToday';

interface HandoverMoveLineProps {
  currentDate: string;
  nextDate: string;
}

export function HandoverMoveLine({
  currentDate,
  nextDate,
}: HandoverMoveLineProps): ReactElement {
  const today = useToday();
  return (
    <EffectLine
      icon={CalendarClock}
      text={describeHandoverMove(currentDate, nextDate, today)}
      direction={getEffectDirection(currentDate, nextDate)}
    />
  );
}
