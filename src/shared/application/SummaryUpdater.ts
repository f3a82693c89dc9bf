import type { CatalogueCache } from './CatalogueCache';
import type { Catalogue } from '../api/catalogue';
import type { Photo, Project } from '../api/records';
import type { LocalStore } from './store/LocalStore';
import type { ProjectSummary } from './store/manifest';
import type { ProjectRecords } from './store/ProjectRecords';
import { calculateEstimate } from '../domain/estimate/calculateEstimate';
import { calculatePlan } from '../domain/schedule/calculatePlan';
import {
  calculatePercentComplete,
  getProjectStatus,
  isHandedOver,
} from '../domain/schedule/taskProgress';

/** Keeps the calculation off the path of the tap, and ends before the user is back on the list. */
const UPDATE_DELAY_MS = 150;

function findLatestPhoto(photos: Photo[], kind: Photo['kind']): Photo | null {
  return photos
    .filter(photo => photo.kind === kind)
    .reduce<Photo | null>(
      (latest, photo) =>
        latest && latest.takenAt >= photo.takenAt ? latest : photo,
      null,
    );
}

function calculateSummary(
  project: Project,
  records: ProjectRecords,
  catalogue: Catalogue,
): ProjectSummary {
  const tasks = records.listRecords('task');
  const lines = records.listRecords('estimateLine');
  const photos = records.listRecords('photo');
  const plan = calculatePlan({
    project,
    tasks,
    changeOrders: records.listRecords('changeOrder'),
    publicHolidays: catalogue.publicHolidays,
  });
  const cover =
    findLatestPhoto(photos, 'progress') ??
    findLatestPhoto(photos, 'inspiration');
  return {
    estimateTotalCents: calculateEstimate({ project, lines, catalogue })
      .totalCents,
    percentComplete: calculatePercentComplete(tasks),
    status: getProjectStatus(tasks),
    handoverDate: plan.handoverDate,
    isHandedOver: isHandedOver(tasks),
    coverPhoto: cover && { id: cover.id, thumbnailUrl: cover.thumbnailUrl },
  };
}

/** Keeps each project's stored summary current, so that the Projects list loads no records. */
export class SummaryUpdater {
  private unsubscribers: (() => void)[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: LocalStore,
    private readonly catalogueCache: CatalogueCache,
  ) {}

  start(): void {
    this.unsubscribers = [this.store, this.catalogueCache].map(source =>
      source.subscribe(() => this.scheduleUpdate()),
    );
    this.scheduleUpdate();
  }

  stop(): void {
    this.unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    clearTimeout(this.timer);
  }

  private listStaleProjectIds(): string[] {
    const etag = this.catalogueCache.getEtag();
    return this.store
      .listProjects()
      .map(({ id }) => id)
      .filter(id => this.store.getEntry(id).summaryEtag !== etag);
  }

  private scheduleUpdate(): void {
    clearTimeout(this.timer);
    if (this.listStaleProjectIds().length > 0) {
      // After a failure the summaries stay stale, and the next write tries again.
      this.timer = setTimeout(
        () => void this.updateSummaries().catch(() => undefined),
        UPDATE_DELAY_MS,
      );
    }
  }

  private async updateSummaries(): Promise<void> {
    for (const projectId of this.listStaleProjectIds()) {
      await this.store.transact([projectId], () => {
        const project = this.store.findProject(projectId);
        if (!project) {
          return {};
        }
        const summary = calculateSummary(
          project,
          this.store.getProjectRecords(projectId),
          this.catalogueCache.getCatalogue(),
        );
        const summaryEtag = this.catalogueCache.getEtag();
        return { summaryUpdate: { projectId, summary, summaryEtag } };
      });
    }
  }
}
