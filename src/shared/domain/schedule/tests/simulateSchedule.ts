import type { ScheduleInput } from '../calculateSchedule';

interface SimulatedTask {
  id: string;
  earlyStart: string;
  earlyFinish: string;
  slackDays: number;
}

type WorkedDates = Map<string, string[]>;

function isWorkingDay(day: Date, date: string, input: ScheduleInput): boolean {
  return (
    day.getUTCDay() !== 0 &&
    !input.nonWorkingDates?.includes(date) &&
    !input.nonWorkingPeriods?.some(
      period => period.startDate <= date && date <= period.endDate,
    )
  );
}

/** Steps through the calendar, giving a day's work to each task that is ready. */
function simulateDays(input: ScheduleInput): WorkedDates {
  const workedDates: WorkedDates = new Map(
    input.tasks.map(task => [task.id, []]),
  );
  let openTasks = [...input.tasks];
  let remainingLagDays = input.handoverLagDays ?? 0;

  const day = new Date(input.startDate);
  for (; openTasks.length > 0; day.setUTCDate(day.getUTCDate() + 1)) {
    const date = day.toISOString().slice(0, 10);
    if (!isWorkingDay(day, date, input)) {
      continue;
    }
    const isWorkOpen = openTasks.some(task => !task.isHandover);
    if (!isWorkOpen && remainingLagDays > 0) {
      remainingLagDays -= 1;
      continue;
    }
    const openIds = new Set(openTasks.map(task => task.id));
    openTasks
      .filter(task => !(task.isHandover && isWorkOpen))
      .filter(task => !task.predecessorIds.some(id => openIds.has(id)))
      .filter(task => (task.earliestStartDate ?? date) <= date)
      .forEach(task => workedDates.get(task.id)!.push(date));
    openTasks = openTasks.filter(
      task => workedDates.get(task.id)!.length < task.durationDays,
    );
  }
  return workedDates;
}

function getEndDate(workedDates: WorkedDates): string | undefined {
  return [...workedDates.values()].flat().sort().at(-1);
}

/**
 * The reference for the property tests. It shares no code with the scheduler,
 * and finds slack by lengthening a task until the end of the schedule moves.
 */
export function simulateSchedule(input: ScheduleInput): SimulatedTask[] {
  const workedDates = simulateDays(input);
  const endDate = getEndDate(workedDates);

  function simulateEndDate(id: string, extraDays: number): string | undefined {
    const tasks = input.tasks.map(task =>
      task.id === id
        ? { ...task, durationDays: task.durationDays + extraDays }
        : task,
    );
    return getEndDate(simulateDays({ ...input, tasks }));
  }

  return input.tasks.map(({ id }) => {
    let slackDays = 0;
    while (simulateEndDate(id, slackDays + 1) === endDate) {
      slackDays += 1;
    }
    const dates = workedDates.get(id)!;
    return { id, earlyStart: dates[0]!, earlyFinish: dates.at(-1)!, slackDays };
  });
}
