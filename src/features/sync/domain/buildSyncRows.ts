import type { StoredRecord } from '../../../shared/application/store/StoredRecord';
import type { RejectedRecord } from '../../../shared/application/sync/rejections';
import {
  getRowPosition,
  type RowPosition,
} from '../../../shared/ui/rowPosition';

export interface UnsyncedRecords {
  rejected: RejectedRecord[];
  waiting: StoredRecord[];
}

export type SyncRow = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'rejected'; record: RejectedRecord }
  | { type: 'photos'; photoCount: number; position: RowPosition }
  | { type: 'waiting'; record: StoredRecord; position: RowPosition }
);

function buildSection(title: string, rows: SyncRow[]): SyncRow[] {
  return rows.length > 0
    ? [{ type: 'heading', key: title, title }, ...rows]
    : [];
}

function buildWaitingRows(
  records: StoredRecord[],
  photoCount: number,
): SyncRow[] {
  const rows = [
    ...(photoCount > 0
      ? [{ type: 'photos' as const, key: 'photos', photoCount }]
      : []),
    ...records.map(record => ({
      type: 'waiting' as const,
      key: record.id,
      record,
    })),
  ];
  return rows.map((row, index) => ({
    ...row,
    position: getRowPosition(index, rows.length),
  }));
}

export function buildSyncRows(
  { rejected, waiting }: UnsyncedRecords,
  pendingPhotoCount: number,
): SyncRow[] {
  return [
    ...buildSection(
      'Needs attention',
      rejected.map(record => ({ type: 'rejected', key: record.id, record })),
    ),
    ...buildSection(
      'Waiting to sync',
      buildWaitingRows(waiting, pendingPhotoCount),
    ),
  ];
}
