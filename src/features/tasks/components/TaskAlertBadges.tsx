import Ban from 'lucide-react-native/icons/ban';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';

import { Badge } from '../../../shared/ui/Badge';

interface TaskAlertBadgesProps {
  isOverdue: boolean;
  isBlocked: boolean;
}

export function TaskAlertBadges({
  isOverdue,
  isBlocked,
}: TaskAlertBadgesProps): ReactElement {
  return (
    <>
      {isOverdue ? (
        <Badge label="Overdue" tone="warning" icon={ClockAlert} />
      ) : null}
      {isBlocked ? (
        <Badge label="Blocked" tone="destructive" icon={Ban} />
      ) : null}
    </>
  );
}
