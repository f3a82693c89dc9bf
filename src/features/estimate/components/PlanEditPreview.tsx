import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useSchedule } from '../../../shared/hooks/useSchedule';
import { EffectLine, getEffectDirection } from '../../../shared/ui/EffectLine';
import { HandoverMoveLine } from '../../../shared/ui/HandoverMoveLine';
import { describeTotalChange } from '../domain/describeTotalChange';

interface PlanEditPreviewProps {
  projectId: string;
  nextTotalCents: number;
  nextHandoverDate: string;
}

/** Says how an unsaved edit moves the estimate total and Handover. Renders nothing if neither moves. */
export function PlanEditPreview({
  projectId,
  nextTotalCents,
  nextHandoverDate,
}: PlanEditPreviewProps): ReactElement | null {
  const { totalCents } = useEstimate(projectId);
  const { handoverDate } = useSchedule(projectId);
  const isTotalChanged = nextTotalCents !== totalCents;
  const isHandoverMoved = nextHandoverDate !== handoverDate;
  if (!isTotalChanged && !isHandoverMoved) {
    return null;
  }
  return (
    <View className="gap-1">
      {isTotalChanged ? (
        <EffectLine
          icon={Calculator}
          text={describeTotalChange(totalCents, nextTotalCents)}
          direction={getEffectDirection(totalCents, nextTotalCents)}
        />
      ) : null}
      {isHandoverMoved ? (
        <HandoverMoveLine
          currentDate={handoverDate}
          nextDate={nextHandoverDate}
        />
      ) : null}
    </View>
  );
}
