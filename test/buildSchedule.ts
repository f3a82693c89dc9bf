import { buildProject } from './factories';
import type { Task } from '../src/shared/api/records';
import { calculateProjectSchedule } from '../src/shared/domain/schedule/calculateProjectSchedule';

/** Schedules `tasks` from Monday 1 March 2027. */
export function buildSchedule(tasks: Task[], today = '2027-03-01') {
  return calculateProjectSchedule({
    project: buildProject(),
    tasks,
    changeOrders: [],
    publicHolidays: [],
    today,
  });
}
