import { rejectRecord, requeueRecord } from './mergeRecord';
import { mergeResponse, type SentRequest } from './mergeResponse';
import { selectBatch, toSyncChange } from './selectBatch';
import type { SyncResponse } from '../../api/records';
import { ApiError, unwrapResponse } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import type { Services } from '../ports/Services';
import { REFERENCE_FIELDS } from '../store/entityRules';
import type { LocalStore } from '../store/LocalStore';
import { getQueueState, type StoredRecord } from '../store/StoredRecord';

/** Returns every id in the record's change: its own, its project's and those it refers to. */
function listNamedIds({
  entity,
  id,
  projectId,
  pending,
}: StoredRecord): unknown[] {
  const referenceIds = Object.keys(REFERENCE_FIELDS[entity] ?? {}).flatMap(
    name => pending?.fields[name] ?? [],
  );
  return [id, projectId, ...referenceIds];
}

/** The client side of POST /sync. The caller runs one `synchroniseRecords` at a time. */
export class SyncClient {
  /** After a start or a failure, a pull corrects the clock offset before anything is pushed. */
  private shouldPullFirst = true;

  constructor(
    private readonly store: LocalStore,
    private readonly apiClient: ApiClient,
    private readonly services: Pick<Services, 'appVersion' | 'clock'>,
    private readonly writeDerivedFields: (projectId: string) => Promise<void>,
  ) {}

  /** Resolves once the queue is pushed and the last page is pulled. */
  async synchroniseRecords(): Promise<void> {
    try {
      let request = await this.prepareRequest();
      let hasMore: boolean;
      do {
        hasMore = await this.sendRequest(request);
        this.shouldPullFirst = hasMore;
        request = await this.prepareRequest();
      } while (hasMore || request.batch.length > 0);
    } catch (error) {
      this.shouldPullFirst = true;
      throw error;
    }
  }

  private async prepareRequest(): Promise<SentRequest> {
    const syncState = this.store.getSyncState();
    // An earlier version of the app skipped the entities that it did not know.
    const isUpgraded = syncState.appVersion !== this.services.appVersion;
    const cursor = isUpgraded ? 0 : syncState.cursor;
    if (this.shouldPullFirst) {
      return { cursor, batch: [] };
    }
    const editedProjectIds = new Set(
      (await this.store.listUnsyncedRecords())
        .filter(record => getQueueState(record) === 'edited')
        .map(({ projectId }) => projectId),
    );
    for (const projectId of editedProjectIds) {
      // Derived fields are optional, so a failure must not hold back the user's edits.
      await this.writeDerivedFields(projectId).catch(() => undefined);
    }
    const records = await this.store.listUnsyncedRecords();
    return { cursor, batch: selectBatch(records, cursor) };
  }

  /** Returns true if the pull is incomplete. */
  private async sendRequest(request: SentRequest): Promise<boolean> {
    const result = await this.apiClient.POST('/sync', {
      body: {
        cursor: request.cursor,
        changes: request.batch.map(toSyncChange),
      },
    });
    if (result.response.status === 403) {
      await this.rejectForbiddenRecords(
        request,
        new ApiError(403, result.error),
      );
      return true;
    }
    const response = unwrapResponse(result);
    const { epoch } = this.store.getSyncState();
    if (epoch !== null && epoch !== response.epoch) {
      await this.requeueAllRecords(response.epoch);
      return true;
    }
    await this.storeResponse(request, response);
    return response.hasMore;
  }

  private storeResponse(
    request: SentRequest,
    response: SyncResponse,
  ): Promise<void> {
    const now = this.services.clock.getTime();
    const projectIds = new Set([
      ...this.store.listUnsyncedProjectIds(),
      ...response.records.map(({ projectId }) => projectId),
    ]);
    return this.store.transact(Array.from(projectIds), () => ({
      records: mergeResponse(this.store, request, response),
      syncState: {
        cursor: response.cursor,
        epoch: response.epoch,
        clockOffset: response.serverTime - now,
        appVersion: this.services.appVersion,
        ...(!response.hasMore && { lastSyncedAt: now }),
      },
    }));
  }

  /** A 403 applies nothing and names one id. Each change with that id would block the queue. */
  private rejectForbiddenRecords(
    { batch, cursor }: SentRequest,
    error: ApiError,
  ): Promise<void> {
    const forbidden = batch.filter(sent =>
      listNamedIds(sent).includes(error.body?.recordId),
    );
    if (forbidden.length === 0) {
      throw error;
    }
    const rejection = { code: 'forbidden', field: null, cursor };
    const projectIds = forbidden.map(({ projectId }) => projectId);
    return this.store.transact(projectIds, () => ({
      records: forbidden.flatMap(sent => {
        const project = this.store.getProjectRecords(sent.projectId);
        const record = project.getStored(sent.id);
        return record ? rejectRecord(record, sent, rejection) : [];
      }),
    }));
  }

  /** The server was restored from a backup. The pull that follows drops what it still has. */
  private requeueAllRecords(epoch: string): Promise<void> {
    return this.store.transact(this.store.listProjectIds(), () => ({
      records: this.store
        .listProjectIds()
        .flatMap(id => this.store.getProjectRecords(id).listStored())
        .map(requeueRecord),
      syncState: { cursor: 0, epoch },
    }));
  }
}
