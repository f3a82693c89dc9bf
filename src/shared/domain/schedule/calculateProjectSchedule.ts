import { calculateDelay, type Delay } from './calculateDelay';
import {
  calculatePlan,
  type Plan,
  type PlanInput,
  type PlannedTask,
} from './calculatePlan';
import type { Schedule } from './calculateSchedule';
import { compareIds } from './taskGraph';
import {
  calculatePercentComplete,
  countTasksByStatus,
  getProjectStatus,
  isHandedOver,
  type ProjectStatus,
  type TaskStatus,
} from './taskProgress';
import type { PublicHoliday } from '../../api/catalogue';
import { addCalendarDays, getWeek } from '../calendar/calendarDate';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  SUNDAY,
  toDayNumber,
} from '../calendar/dayNumber';

export interface ProjectScheduleInput extends PlanInput {
  today: string;
}

export type ScheduledTask = PlannedTask & {
  /** `predecessorIds` without deleted tasks and ignored links. */
  linkedPredecessorIds: string[];
  /** The finish date at the current pace; `earlyFinish` for a done task. */
  projectedFinish: string;
  /** Not done, and its planned finish date has passed. */
  isOverdue: boolean;
};

export interface ProjectSchedule
  extends
    Omit<Plan, 'schedule'>,
    Pick<Delay, 'projectedHandoverDate' | 'lateDayCount'> {
  /** In schedule order: by start date, with Handover last. */
  tasks: ScheduledTask[];
  taskById: ReadonlyMap<string, ScheduledTask>;
  /** The first task that holds up Handover, when it is late. */
  causingTask: ScheduledTask | null;
  percentComplete: number;
  status: ProjectStatus;
  isHandedOver: boolean;
  taskCountByStatus: Record<TaskStatus, number>;
  /** The milestone that is not done and finishes first; null after Handover. */
  nextMilestone: ScheduledTask | null;
  /** The tasks in progress, and the open ones that are due to start by Sunday. */
  thisWeekTasks: ScheduledTask[];
  /** The public holidays from the start to Handover, Sundays left out. */
  holidays: PublicHoliday[];
  /** "Week 5 of 10". `weekNumber` is null before the start and after Handover. */
  weekNumber: number | null;
  weekCount: number;
}

function compareScheduleOrder(first: PlannedTask, second: PlannedTask): number {
  if (first.isHandover !== second.isHandover) {
    return first.isHandover ? 1 : -1;
  }
  if (first.earlyStart !== second.earlyStart) {
    return first.earlyStart < second.earlyStart ? -1 : 1;
  }
  return first.order - second.order || compareIds(first, second);
}

function listScheduledTasks(
  { tasks, today }: ProjectScheduleInput,
  schedule: Schedule,
  { projectedFinishes }: Delay,
): ScheduledTask[] {
  return schedule.graph.nodes
    .map(({ index, predecessors }): ScheduledTask => {
      const task = tasks[index]!;
      const timing = schedule.tasks[index]!;
      // Object spread takes several times as long as this literal in an interpreter.
      return {
        id: task.id,
        projectId: task.projectId,
        name: task.name,
        order: task.order,
        categoryId: task.categoryId,
        durationDays: task.durationDays,
        predecessorIds: task.predecessorIds,
        status: task.status,
        percentDone: task.percentDone,
        isMilestone: task.isMilestone,
        isHandover: task.isHandover,
        milestoneName: task.milestoneName,
        earliestStartDate: task.earliestStartDate,
        earlyStart: timing.earlyStart,
        earlyFinish: timing.earlyFinish,
        lateFinish: timing.lateFinish,
        slackDays: timing.slackDays,
        critical: timing.critical,
        linkedPredecessorIds: predecessors.map(node => node.task.id),
        projectedFinish: projectedFinishes[index]!,
        isOverdue: task.status !== 'done' && timing.earlyFinish < today,
      };
    })
    .sort(compareScheduleOrder);
}

function findNextMilestone(openTasks: ScheduledTask[]): ScheduledTask | null {
  return openTasks
    .filter(task => task.isMilestone || task.isHandover)
    .reduce<ScheduledTask | null>(
      (next, task) =>
        next && next.earlyFinish <= task.earlyFinish ? next : task,
      null,
    );
}

function getWeekNumber(startDate: string, date: string): number {
  const dayCount = countDaysBetween(getWeek(startDate).startDate, date);
  return Math.floor(dayCount / DAYS_PER_WEEK) + 1;
}

/** Everything that the screens show about a project's dates and progress. */
export function calculateProjectSchedule(
  input: ProjectScheduleInput,
): ProjectSchedule {
  const { publicHolidays, today } = input;
  const plan = calculatePlan(input);
  const { startDate, handoverDate } = plan;
  const delay = calculateDelay(plan, input.tasks, today);
  const tasks = listScheduledTasks(input, plan.schedule, delay);
  const openTasks = tasks.filter(task => task.status !== 'done');
  // On a Sunday no working day is left, so "this week" is the coming one.
  const thisSunday = getWeek(addCalendarDays(today, 1)).endDate;
  const isInSchedule = (date: string): boolean =>
    date >= startDate && date <= handoverDate;

  return {
    ...plan,
    projectedHandoverDate: delay.projectedHandoverDate,
    lateDayCount: delay.lateDayCount,
    causingTask:
      openTasks.find(({ id }) => delay.causingTaskIds.has(id)) ?? null,
    tasks,
    taskById: new Map(tasks.map(task => [task.id, task])),
    percentComplete: calculatePercentComplete(tasks),
    status: getProjectStatus(tasks),
    isHandedOver: isHandedOver(tasks),
    taskCountByStatus: countTasksByStatus(tasks),
    nextMilestone: isHandedOver(tasks) ? null : findNextMilestone(openTasks),
    thisWeekTasks: openTasks.filter(
      task => task.status === 'in_progress' || task.earlyStart <= thisSunday,
    ),
    holidays: publicHolidays.filter(
      ({ date }) =>
        isInSchedule(date) && getWeekday(toDayNumber(date)) !== SUNDAY,
    ),
    weekNumber: isInSchedule(today) ? getWeekNumber(startDate, today) : null,
    weekCount: getWeekNumber(startDate, handoverDate),
  };
}
