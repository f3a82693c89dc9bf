import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';

import type { ChartModel } from './chartModel';
import {
  clamp,
  DAY_TICK_WIDTH,
  type Extent,
  WEEK_TICK_WIDTH,
} from './viewport';
import {
  toCalendarDate,
  toLocalDate,
} from '../../../shared/domain/calendar/calendarDate';
import {
  DAYS_PER_WEEK,
  fromDayNumber,
  getWeekday,
  SUNDAY,
  toDayNumber,
} from '../../../shared/domain/calendar/dayNumber';

const TODAY_LABEL_WIDTH = 44;
/** An upper bound for the axis font, as an Svg cannot measure its text. */
const CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 3;
const WEEKDAY_INITIALS = 'MTWTFSS';
const WEEKDAY_LABEL_WIDTH = 34;
const EVERY_WEEK_WIDTH = 2.7;
const EVERY_MONTH_WIDTH = 0.95;
const EVERY_QUARTER_WIDTH = 0.3;

interface Tick {
  day: number;
  text: string;
}

export type AxisLabel = Tick & Extent;

export interface Axis {
  /** Months, or years when `lowerLabels` are months. */
  upperLabels: AxisLabel[];
  /** Days, Mondays or months, without those under the "Today" label. */
  lowerLabels: AxisLabel[];
  gridXs: number[];
  /** Empty when a day is too narrow to shade. */
  sundayXs: number[];
  /** Null when today is outside the project or the extent. */
  today: { x: number; label: Extent } | null;
}

type AxisModel = Pick<ChartModel, 'originDayNumber' | 'dayCount' | 'todayDay'>;

function listMonths(
  firstDay: number,
  lastDay: number,
  originDayNumber: number,
): { day: number; date: Date }[] {
  return eachMonthOfInterval({
    start: toLocalDate(fromDayNumber(originDayNumber + firstDay)),
    end: toLocalDate(fromDayNumber(originDayNumber + lastDay)),
  }).map(date => ({
    day: toDayNumber(toCalendarDate(date)) - originDayNumber,
    date,
  }));
}

function listTicks(
  firstDay: number,
  lastDay: number,
  dayWidth: number,
  originDayNumber: number,
): { upper: Tick[]; lower: Tick[]; sundays: number[] } {
  const months = listMonths(firstDay, lastDay, originDayNumber);
  const listMonthTicks = (interval: number, pattern: string): Tick[] =>
    months
      .filter(({ date }) => date.getMonth() % interval === 0)
      .map(({ day, date }) => ({ day, text: format(date, pattern) }));

  if (dayWidth < WEEK_TICK_WIDTH) {
    const longInterval = dayWidth >= EVERY_QUARTER_WIDTH ? 3 : 12;
    const interval = dayWidth >= EVERY_MONTH_WIDTH ? 1 : longInterval;
    return {
      upper: listMonthTicks(12, 'yyyy'),
      lower: listMonthTicks(interval, 'MMM'),
      sundays: [],
    };
  }

  const days = Array.from(
    { length: lastDay - firstDay + 1 },
    (_, index) => firstDay + index,
  );
  const getDayWeekday = (day: number) => getWeekday(originDayNumber + day);
  const weekInterval = DAYS_PER_WEEK * (dayWidth >= EVERY_WEEK_WIDTH ? 1 : 2);
  const isLabelled = (day: number) =>
    dayWidth >= DAY_TICK_WIDTH || (day + getDayWeekday(0)) % weekInterval === 0;
  const describeDay = (day: number) => {
    const dayOfMonth = Number(fromDayNumber(originDayNumber + day).slice(8));
    return dayWidth >= WEEKDAY_LABEL_WIDTH
      ? `${WEEKDAY_INITIALS[getDayWeekday(day)]} ${dayOfMonth}`
      : String(dayOfMonth);
  };
  return {
    upper: listMonthTicks(1, 'MMM'),
    lower: days
      .filter(isLabelled)
      .map(day => ({ day, text: describeDay(day) })),
    sundays:
      dayWidth >= EVERY_WEEK_WIDTH
        ? days.filter(day => getDayWeekday(day) === SUNDAY)
        : [],
  };
}

function locateToday(
  { dayCount, todayDay }: AxisModel,
  dayWidth: number,
  extent: Extent,
): Axis['today'] {
  const x = (todayDay + 0.5) * dayWidth;
  if (
    x < Math.max(extent.left, 0) ||
    x > Math.min(extent.right, dayCount * dayWidth)
  ) {
    return null;
  }
  const left = clamp(
    x - TODAY_LABEL_WIDTH / 2,
    extent.left,
    extent.right - TODAY_LABEL_WIDTH,
  );
  return { x, label: { left, right: left + TODAY_LABEL_WIDTH } };
}

/** Returns the axis for the part of the chart in `extent`. No labels overlap. */
export function buildAxis(
  model: AxisModel,
  dayWidth: number,
  extent: Extent,
): Axis {
  const ticks = listTicks(
    Math.floor(extent.left / dayWidth),
    Math.ceil(extent.right / dayWidth),
    dayWidth,
    model.originDayNumber,
  );
  const today = locateToday(model, dayWidth, extent);
  // Shaded Sundays already divide the weeks.
  const hasGrid = dayWidth >= DAY_TICK_WIDTH || ticks.sundays.length === 0;

  const toLabel = ({ day, text }: Tick, isCentred: boolean): AxisLabel => {
    const width = text.length * CHARACTER_WIDTH;
    const left = day * dayWidth + (isCentred ? (dayWidth - width) / 2 : 2);
    return { day, text, left, right: left + width };
  };
  const isInside = (label: AxisLabel) =>
    label.left >= extent.left && label.right <= extent.right;
  const isClearOfToday = (label: AxisLabel) =>
    today === null ||
    label.right + LABEL_GAP <= today.label.left ||
    label.left - LABEL_GAP >= today.label.right;

  return {
    upperLabels: ticks.upper.map(tick => toLabel(tick, false)).filter(isInside),
    lowerLabels: ticks.lower
      .map(tick => toLabel(tick, dayWidth >= WEEK_TICK_WIDTH))
      .filter(label => isInside(label) && isClearOfToday(label)),
    gridXs: hasGrid ? ticks.lower.map(tick => tick.day * dayWidth) : [],
    sundayXs: ticks.sundays.map(day => day * dayWidth),
    today,
  };
}
