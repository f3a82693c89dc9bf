import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactElement, useState } from 'react';

import { ChartNotice } from './ChartNotice';
import type { PublicHoliday } from '../../../shared/api/catalogue';
import { formatDate } from '../../../shared/domain/calendar/formatDate';
import { formatCount } from '../../../shared/domain/formatCount';
import { calculatePlan } from '../../../shared/domain/schedule/calculatePlan';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { usePlanInput } from '../../../shared/hooks/useSchedule';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { HandoverMoveLine } from '../../../shared/ui/HandoverMoveLine';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { showNotice } from '../../../shared/ui/notices';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import { useWriteAction } from '../../../shared/ui/useWriteAction';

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
}: HolidayOfferProps): ReactElement {
  const input = usePlanInput(projectId);
  const project = { ...input.project, shouldSkipPublicHolidays: true };
  const nextDate = calculatePlan({ ...input, project }).handoverDate;
  return <HandoverMoveLine currentDate={handoverDate} nextDate={nextDate} />;
}

export function HolidayOffer(props: HolidayOfferProps): ReactElement {
  const { projectId, holidays, today } = props;
  const writer = useRecordWriter();
  const runWrite = useWriteAction();
  const [isOpen, setIsOpen] = useState(false);

  function skipHolidays(): void {
    setIsOpen(false);
    runWrite(async () => {
      await writer.update('project', projectId, projectId, {
        shouldSkipPublicHolidays: true,
      });
      showNotice('Public holidays are now skipped');
    });
  }

  return (
    <>
      <ChartNotice
        tone="neutral"
        icon={CalendarOff}
        title={`Skip ${formatCount(holidays.length, 'public holiday')}?`}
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
        {holidays.some(({ date }) => date < today) ? (
          <Banner message="Some of these have passed, so the dates of finished tasks move too." />
        ) : null}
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
