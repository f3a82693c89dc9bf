import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { NoWorkPeriodSheet } from './NoWorkPeriodSheet';
import type { PropertyFormProps } from './propertyForm';
import type { NoWorkPeriod } from '../../../shared/api/records';
import { formatDateRange } from '../../../shared/domain/calendar/formatDate';
import { useToday } from '../../../shared/hooks/useToday';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { IconButton } from '../../../shared/ui/IconButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { MAX_NO_WORK_PERIOD_COUNT } from '../domain/noWorkPeriodSchema';

export function NoWorkPeriodsField({ form }: PropertyFormProps): ReactElement {
  const today = useToday();
  const { field } = useController({
    control: form.control,
    name: 'noWorkPeriods',
  });
  const periods = field.value;
  // The period in the sheet. An index one past the end adds a period.
  const [editor, setEditor] = useState<{
    index: number;
    period?: NoWorkPeriod;
  } | null>(null);
  const omitPeriod = (index: number) =>
    periods.filter((_, otherIndex) => otherIndex !== index);
  const isFull = periods.length >= MAX_NO_WORK_PERIOD_COUNT;

  function replacePeriod(index: number, period: NoWorkPeriod) {
    field.onChange(
      [...omitPeriod(index), period].sort((a, b) =>
        a.startDate.localeCompare(b.startDate),
      ),
    );
  }

  return (
    <FieldFrame
      label="No-work periods"
      hint="The timeline pauses on these days."
    >
      <ListCard>
        {periods.map((period, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon={CalendarOff} tone="neutral" />}
            title={period.name}
            subtitle={formatDateRange(period.startDate, period.endDate, today)}
            onPress={() => setEditor({ index, period })}
            accessory={
              <IconButton
                icon={X}
                label={`Remove ${period.name}`}
                variant="muted"
                onPress={() => field.onChange(omitPeriod(index))}
              />
            }
          />
        ))}
        <ListRow
          leading={<IconTile icon={Plus} />}
          title="Add no-work period"
          titleColor="primaryText"
          subtitle={
            isFull
              ? `A project can have up to ${MAX_NO_WORK_PERIOD_COUNT}.`
              : undefined
          }
          isDisabled={isFull}
          onPress={() => setEditor({ index: periods.length })}
        />
      </ListCard>
      {editor ? (
        <NoWorkPeriodSheet
          period={editor.period}
          onDone={period => replacePeriod(editor.index, period)}
          onClosed={() => setEditor(null)}
        />
      ) : null}
    </FieldFrame>
  );
}
