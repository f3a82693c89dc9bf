import type { Catalogue } from '../../api/catalogue';
import type { EntityName, Project } from '../../api/records';
import { calculateEstimate } from '../../domain/estimate/calculateEstimate';
import { toSgd } from '../../domain/money/cents';
import { getDueDate, isPayable } from '../../domain/payments/stages';
import { calculateProjectSchedule } from '../../domain/schedule/calculateProjectSchedule';
import { calculateForecast } from '../../domain/totals/calculateForecast';
import type { RecordEdit } from '../store/applyEdit';
import { diffFields } from '../store/diffFields';
import type { UpdateFields } from '../store/entityRules';
import type { ProjectRecords } from '../store/ProjectRecords';

/** Returns an update for each record whose stored derived fields differ from the calculated ones. */
export function listDerivedEdits(
  project: Project,
  records: ProjectRecords,
  catalogue: Catalogue,
  today: string,
): RecordEdit[] {
  const lines = records.listRecords('estimateLine');
  const changeOrders = records.listRecords('changeOrder');
  const expenses = records.listRecords('expense');
  const estimate = calculateEstimate({ project, lines, catalogue });
  const schedule = calculateProjectSchedule({
    project,
    tasks: records.listRecords('task'),
    changeOrders,
    publicHolidays: catalogue.publicHolidays,
    today,
  });
  const forecast = calculateForecast({
    estimate,
    changeOrders,
    expenses,
    quotes: records.listRecords('quote'),
  });

  const edits: RecordEdit[] = [];
  const addEdit = <Entity extends EntityName>(
    entity: Entity,
    id: string,
    derived: UpdateFields<Entity>,
  ) => {
    const stored = records.getRecord(entity, id) as UpdateFields<Entity>;
    const fields = diffFields(stored, derived);
    // An update would put a rejected record back in the queue.
    if (Object.keys(fields).length > 0 && !records.getStored(id)?.rejection) {
      edits.push({ action: 'update', entity, id, fields });
    }
  };

  addEdit('project', project.id, {
    status: schedule.status,
    forecastSgd: toSgd(forecast.totalCents),
    percentComplete: schedule.percentComplete,
    projectedHandoverDate: schedule.projectedHandoverDate,
  });
  const pricedLines = new Map(estimate.lines.map(line => [line.id, line]));
  for (const { id } of lines) {
    const line = pricedLines.get(id);
    addEdit('estimateLine', id, {
      amount: toSgd(line?.amountCents ?? 0),
      ...(line && { quantity: line.quantity, unitRate: line.unitRate }),
    });
  }
  for (const task of schedule.tasks) {
    addEdit('task', task.id, {
      earlyStart: task.earlyStart,
      earlyFinish: task.earlyFinish,
      slackDays: task.slackDays,
      critical: task.critical,
    });
  }
  for (const expense of expenses) {
    const isDueAfterTask = isPayable(expense) && expense.taskId !== null;
    if (isDueAfterTask || expense.dueDate) {
      addEdit('expense', expense.id, {
        dueDate: isDueAfterTask ? getDueDate(expense, schedule, today) : null,
      });
    }
  }
  return edits;
}
