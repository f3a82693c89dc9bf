import type { Expense } from '../../api/records';
import {
  calculateUnscheduledCents,
  isPayable,
  listStages,
} from '../../domain/payments/stages';
import type { LocalStore } from '../store/LocalStore';
import { planStageMerge } from '../store/planStageMerge';
import type { ProjectRecords } from '../store/ProjectRecords';
import type { RecordWriter } from '../store/RecordWriter';

/** A quote's payment schedule that exists only on this device. */
interface UnsentSchedule {
  projectId: string;
  quoteId: string;
  /** Every stage that the quote had before the sync. */
  knownStageIds: Set<string>;
  unsentStageIds: Set<string>;
}

function listUnsentSchedules(records: ProjectRecords): UnsentSchedule[] {
  const isUnsent = ({ id }: Expense) => !records.getStored(id)?.server;
  return records.listRecords('quote').flatMap(({ id: quoteId, projectId }) => {
    const stages = listStages(quoteId, records.listRecords('expense'));
    if (!stages.some(isUnsent) || !stages.filter(isPayable).every(isUnsent)) {
      return [];
    }
    return {
      projectId,
      quoteId,
      knownStageIds: new Set(stages.map(({ id }) => id)),
      unsentStageIds: new Set(stages.filter(isUnsent).map(({ id }) => id)),
    };
  });
}

/**
 * Leaves one payment schedule when two offline devices accepted the same quote.
 *
 * The device that syncs second removes its own stages. Stage ids shared between devices would
 * lose payments instead, because a deletion on either device is final for both.
 */
export class StageMerger {
  constructor(
    private readonly store: LocalStore,
    private readonly writer: RecordWriter,
  ) {}

  async mergeAfterSync(synchroniseRecords: () => Promise<void>): Promise<void> {
    const projectIds = this.store.listUnsyncedProjectIds();
    await this.store.loadProjects(projectIds);
    const schedules = projectIds.flatMap(id =>
      listUnsentSchedules(this.store.getProjectRecords(id)),
    );
    try {
      await synchroniseRecords();
    } finally {
      // A sync can fail after one of its requests has pulled the other schedule.
      for (const schedule of schedules) {
        await this.mergeSchedule(schedule);
      }
    }
  }

  private async mergeSchedule({
    projectId,
    quoteId,
    knownStageIds,
    unsentStageIds,
  }: UnsentSchedule): Promise<void> {
    const records = this.store.getProjectRecords(projectId);
    const quote = records.getRecord('quote', quoteId);
    const stages = listStages(quoteId, records.listRecords('expense'));
    if (!quote || calculateUnscheduledCents(quote, stages) >= 0) {
      return;
    }
    const edits = planStageMerge(
      stages.filter(({ id }) => unsentStageIds.has(id)),
      stages.filter(({ id }) => !knownStageIds.has(id)),
    );
    if (edits.length > 0) {
      await this.writer.write(projectId, edits);
    }
  }
}
