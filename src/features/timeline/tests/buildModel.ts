import { buildProject } from '../../../../test/factories';
import type { Task } from '../../../shared/api/records';
import {
  calculateProjectSchedule,
  type ProjectScheduleInput,
} from '../../../shared/domain/schedule/calculateProjectSchedule';
import { buildChartModel, type ChartModel } from '../domain/chartModel';

/** The project starts on Monday 2027-03-01, which is also today by default. */
export function buildModel(
  tasks: Task[],
  overrides: Partial<ProjectScheduleInput> = {},
): ChartModel {
  const input = {
    project: buildProject(),
    tasks,
    changeOrders: [],
    publicHolidays: [],
    today: '2027-03-01',
    ...overrides,
  };
  return buildChartModel(calculateProjectSchedule(input), input.today);
}
