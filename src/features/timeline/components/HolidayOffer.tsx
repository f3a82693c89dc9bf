import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactElement, useState } from 'react';

import { ChartNotice } from './ChartNotice';
import type { PublicHoliday } from '../../../shared/api/catalogue';
import { getWriteErrorMessage } from '../../../shared/application/store/recordLimits';
import { formatDate } from '../../../shared/domain/calendar/formatDate';
import { calculatePlan } from '../../../shared/domain/schedule/calculatePlan';
import { describeHandoverMove } from '../../../shared/domain/schedule/describeHandoverMove';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { usePlanInput } from '../../../shared/hooks/useSchedule';
import { Button } from '../../../shared/ui/Button';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { showNotice } from '../../../shared/ui/notices';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';

interface HolidayOfferProps {
  projectId: string;
  /** The holidays that the schedule counts as working days. */
  holidays: PublicHoliday[];
  handoverDate: string;
  today: string;
}

function HandoverPreview({
  projectId,
  handoverDate,
  today,
}: HolidayOfferProps): ReactElement {
  const input = usePlanInput(projectId);
  const project = { ...input.project, shouldSkipPublicHolidays: true };
  const nextDate = calculatePlan({ ...input, project }).handoverDate;
  return (
    <Text variant="label" color="warning" className="pt-2 text-center">
      {describeHandoverMove(handoverDate, nextDate, today)}
    </Text>
  );
}

export function HolidayOffer(props: HolidayOfferProps): ReactElement {
  const { projectId, holidays, today } = props;
  const writer = useRecordWriter();
  const [isOpen, setIsOpen] = useState(false);

  function skipHolidays(): void {
    setIsOpen(false);
    writer
      .update('project', projectId, projectId, {
        shouldSkipPublicHolidays: true,
      })
      .then(() => showNotice('Public holidays are now skipped'))
      .catch(error => showNotice(getWriteErrorMessage(error), 'error'));
  }

  return (
    <>
      <ChartNotice
        tone="neutral"
        icon={CalendarOff}
        title={
          holidays.length === 1
            ? 'Skip 1 public holiday?'
            : `Skip ${holidays.length} public holidays?`
        }
        message={[...new Set(holidays.map(({ name }) => name))].join(', ')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Public holidays in this schedule"
        subtitle="They count as working days, but most contractors take them off."
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <HandoverPreview {...props} />
            <Button label="Skip public holidays" onPress={skipHolidays} />
          </>
        }
      >
        <ListCard>
          {holidays.map(({ date, name }) => (
            <ListRow
              key={date}
              title={name}
              trailing={
                <Text color="mutedForeground">{formatDate(date, today)}</Text>
              }
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
