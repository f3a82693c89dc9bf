import type { EntityName, Project } from '../../api/records';
import { Emitter } from '../Emitter';
import { Mutex } from '../Mutex';
import {
  EMPTY_PROJECT_ENTRY,
  type Manifest,
  parseManifest,
  PROJECT_SLOT,
  type ProjectEntry,
  type ProjectSummary,
  type SyncState,
} from './manifest';
import { planProjectWrite, type ProjectWrite } from './planProjectWrite';
import { ProjectRecords, type SlottedRecord } from './ProjectRecords';
import { readJsonValues } from './readJsonValues';
import { getManifestKey, getRecordKey } from './storageKeys';
import type { QueueState, StoredRecord } from './StoredRecord';
import type { KeyValueStore } from '../ports/KeyValueStore';

export interface StoreUpdate {
  /** The new state of each changed record. An id appears at most once. */
  records?: StoredRecord[];
  syncState?: Partial<SyncState>;
  summaryUpdate?: { projectId: string } & Pick<
    ProjectEntry,
    'summary' | 'summaryEtag'
  >;
}

/** The lists whose values a write changed. */
export type StoreEvent = { projectId: string; entity: EntityName }[];

/**
 * One user's records on this device. Opening reads the manifest and each project's own record;
 * a project's children are read on first use. Memory changes only after storage has.
 */
export class LocalStore {
  private readonly mutex = new Mutex();
  private readonly events = new Emitter<StoreEvent>();
  private readonly projects = new Map<string, ProjectRecords>();
  private readonly unloadedProjectIds: Set<string>;
  private projectList: Project[] | null = null;
  private isClosed = false;

  /** Calls the listener after every write. */
  readonly subscribe = this.events.subscribe;

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    readonly userId: string,
    private manifest: Manifest,
  ) {
    this.unloadedProjectIds = new Set(Object.keys(manifest.projects));
  }

  static async open(
    keyValueStore: KeyValueStore,
    userId: string,
  ): Promise<LocalStore> {
    const json = await keyValueStore.getItem(getManifestKey(userId));
    const store = new LocalStore(keyValueStore, userId, parseManifest(json));
    const records = await readJsonValues<StoredRecord>(
      keyValueStore,
      store.listProjectIds().map(id => store.getKey(id, PROJECT_SLOT)),
    );
    for (const record of records.filter(value => value !== null)) {
      store
        .getOrCreateProject(record.projectId)
        .putRecords([{ slot: PROJECT_SLOT, record }]);
    }
    return store;
  }

  /** Waits for the writes already requested. Later writes reject. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  getSyncState(): SyncState {
    return this.manifest.syncState;
  }

  getEntry(projectId: string): ProjectEntry {
    return this.manifest.projects[projectId] ?? EMPTY_PROJECT_ENTRY;
  }

  getSummaries(): Record<string, ProjectSummary> {
    return Object.fromEntries(
      Object.entries(this.manifest.projects).flatMap(([id, { summary }]) =>
        summary ? [[id, summary]] : [],
      ),
    );
  }

  /** Includes deleted projects. */
  listProjectIds(): string[] {
    return Object.keys(this.manifest.projects);
  }

  countRecords(state: QueueState): number {
    return Object.values(this.manifest.projects).reduce(
      (total, { counts }) => total + counts[state],
      0,
    );
  }

  /** Newest first. The array keeps its identity until a project changes. */
  listProjects(): Project[] {
    this.projectList ??= Array.from(this.projects.values())
      .flatMap(project => project.listRecords('project'))
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
    return this.projectList;
  }

  findProject(projectId: string): Project | undefined {
    return this.projects.get(projectId)?.getRecord('project', projectId);
  }

  findStoredProject(projectId: string): StoredRecord | undefined {
    return this.projects.get(projectId)?.getStored(projectId);
  }

  isProjectLoaded(projectId: string): boolean {
    return !this.unloadedProjectIds.has(projectId);
  }

  getProjectRecords(projectId: string): ProjectRecords {
    if (!this.isProjectLoaded(projectId)) {
      throw new Error(`Project ${projectId} is not loaded.`);
    }
    return this.getOrCreateProject(projectId);
  }

  loadProjects(projectIds: string[]): Promise<void> {
    return this.mutex.runExclusive(() => this.readChildren(projectIds));
  }

  listUnsyncedProjectIds(): string[] {
    return this.listProjectIds().filter(projectId => {
      const { edited, derived, rejected } = this.getEntry(projectId).counts;
      return edited + derived + rejected > 0;
    });
  }

  /** Returns the records with pending edits, loading only the projects that have any. */
  async listUnsyncedRecords(): Promise<StoredRecord[]> {
    const projectIds = this.listUnsyncedProjectIds();
    await this.loadProjects(projectIds);
    return projectIds.flatMap(id => this.getProjectRecords(id).listUnsynced());
  }

  /**
   * Loads `projectIds`, then stores the result of `buildUpdate` with one atomic write. No other
   * write runs in between. On rejection, storage and memory are unchanged.
   */
  transact(
    projectIds: string[],
    buildUpdate: () => StoreUpdate,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) {
        throw new Error('The local store is closed.');
      }
      await this.readChildren(projectIds);
      await this.commitUpdate(buildUpdate());
    });
  }

  private getOrCreateProject(projectId: string): ProjectRecords {
    const project =
      this.projects.get(projectId) ?? new ProjectRecords(projectId);
    this.projects.set(projectId, project);
    return project;
  }

  private listChildSlots(projectId: string): number[] {
    const length = this.getEntry(projectId).slotCount - 1;
    return Array.from({ length }, (_, index) => index + 1);
  }

  private async readChildren(projectIds: string[]): Promise<void> {
    for (const projectId of projectIds) {
      if (!this.isProjectLoaded(projectId)) {
        const slots = this.listChildSlots(projectId);
        const records = await readJsonValues<StoredRecord>(
          this.keyValueStore,
          slots.map(slot => this.getKey(projectId, slot)),
        );
        this.getOrCreateProject(projectId).putRecords(
          slots
            .map((slot, index) => ({ slot, record: records[index] }))
            .filter((entry): entry is SlottedRecord => entry.record !== null),
        );
        this.unloadedProjectIds.delete(projectId);
      }
    }
  }

  private getKey(projectId: string, slot: number): string {
    return getRecordKey(this.userId, projectId, slot);
  }

  private async commitUpdate(update: StoreUpdate): Promise<void> {
    const writes = this.planWrites(update.records ?? []);
    const projects = { ...this.manifest.projects };
    writes.forEach(({ entry }, projectId) => (projects[projectId] = entry));
    if (update.summaryUpdate) {
      const { projectId, ...summary } = update.summaryUpdate;
      projects[projectId] = { ...this.getEntry(projectId), ...summary };
    }
    const syncState = { ...this.manifest.syncState, ...update.syncState };
    const manifest = { ...this.manifest, syncState, projects };

    await this.keyValueStore.setMany(this.serialiseWrites(manifest, writes));

    this.manifest = manifest;
    this.events.emit(
      Array.from(writes).flatMap(([id, write]) => this.applyWrite(id, write)),
    );
  }

  private planWrites(records: StoredRecord[]): Map<string, ProjectWrite> {
    const projectIds = new Set(records.map(({ projectId }) => projectId));
    return new Map(
      Array.from(projectIds, projectId => [
        projectId,
        planProjectWrite(
          this.getProjectRecords(projectId),
          this.getEntry(projectId),
          records.filter(record => record.projectId === projectId),
        ),
      ]),
    );
  }

  private serialiseWrites(
    manifest: Manifest,
    writes: Map<string, ProjectWrite>,
  ): Record<string, string> {
    const values = { [getManifestKey(this.userId)]: JSON.stringify(manifest) };
    for (const [projectId, { records, isProjectDeletion }] of writes) {
      // Children are blanked, because a removal cannot share the transaction of `setMany`.
      const blankSlots = isProjectDeletion
        ? this.listChildSlots(projectId)
        : [];
      for (const slot of blankSlots) {
        values[this.getKey(projectId, slot)] = '';
      }
      for (const { slot, record } of records) {
        values[this.getKey(projectId, slot)] = JSON.stringify(record);
      }
    }
    return values;
  }

  private applyWrite(projectId: string, write: ProjectWrite): StoreEvent {
    if (write.isProjectDeletion) {
      this.projects.delete(projectId);
    }
    const entities = this.getOrCreateProject(projectId).putRecords(
      write.records,
    );
    if (write.isProjectDeletion) {
      entities.add('project');
    }
    if (entities.has('project')) {
      this.projectList = null;
    }
    return Array.from(entities, entity => ({ projectId, entity }));
  }
}
