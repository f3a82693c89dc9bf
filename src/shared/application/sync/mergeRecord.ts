/** The rules that combine one stored record with what a sync response says about it. */
import {
  filterFields,
  overlayVersion,
  type RecordRejection,
  type RecordVersion,
  type StoredRecord,
  TOMBSTONE,
} from '../store/StoredRecord';

/** The server replaces a timestamp that is further ahead of its clock than this. */
const MAX_CLOCK_LEAD_MS = 60_000;

function clearPending(record: StoredRecord): StoredRecord {
  return { ...record, pending: null, rejection: null };
}

function filterPending(
  record: StoredRecord,
  shouldKeep: (name: string, timestamp: number) => boolean,
): StoredRecord {
  if (!record.pending || record.pending.isDeleted) {
    return record;
  }
  const pending = filterFields(record.pending, shouldKeep);
  return Object.keys(pending.fields).length === 0
    ? clearPending(record)
    : { ...record, pending };
}

/** Clears only what was sent, so an edit made while the request was in flight stays queued. */
export function acknowledgeRecord(
  record: StoredRecord,
  sent: StoredRecord,
): StoredRecord {
  if (sent.pending?.isDeleted) {
    return { ...clearPending(record), server: TOMBSTONE };
  }
  return filterPending(
    { ...record, rejection: null },
    (name, timestamp) => timestamp !== sent.pending?.timestamps[name],
  );
}

/** A record that was edited or discarded while the request was in flight is not marked. */
export function rejectRecord(
  record: StoredRecord,
  sent: StoredRecord,
  rejection: RecordRejection,
): StoredRecord {
  return record.pending === sent.pending ? { ...record, rejection } : record;
}

/** The server's versions of a record only advance, unless its database was restored. */
function isRolledBack(known: RecordVersion, incoming: RecordVersion): boolean {
  return (
    known.isDeleted ||
    Object.entries(incoming.timestamps).some(
      ([name, timestamp]) => timestamp < (known.timestamps[name] ?? 0),
    )
  );
}

/**
 * Takes the server's version, and drops the pending fields that would lose against it. What a
 * restore rolled back is queued again, because the epoch changes only when `reset-sync` runs.
 */
export function receiveRecord(
  record: StoredRecord,
  server: RecordVersion,
): StoredRecord {
  if (server.isDeleted) {
    return { ...clearPending(record), server: TOMBSTONE };
  }
  const local =
    record.server && isRolledBack(record.server, server)
      ? requeueRecord(record)
      : record;
  return filterPending(
    { ...local, server },
    (name, timestamp) => timestamp > (server.timestamps[name] ?? -1),
  );
}

/** Moves timestamps from a fast device clock back to `serverTime`, before they are pushed. */
export function restampRecord(
  record: StoredRecord,
  serverTime: number,
): StoredRecord {
  const { pending, server } = record;
  const isAhead = (timestamp: number) =>
    timestamp > serverTime + MAX_CLOCK_LEAD_MS;
  if (!pending || !Object.values(pending.timestamps).some(isAhead)) {
    return record;
  }
  const newTimestamp = Math.max(
    serverTime,
    ...Object.keys(pending.timestamps).map(
      name => (server?.timestamps[name] ?? 0) + 1,
    ),
  );
  const timestamps = Object.fromEntries(
    Object.entries(pending.timestamps).map(([name, timestamp]) => [
      name,
      isAhead(timestamp) ? newTimestamp : timestamp,
    ]),
  );
  return { ...record, pending: { ...pending, timestamps } };
}

/** Queues the whole record with its existing timestamps, for a server that may have lost it. */
export function requeueRecord(record: StoredRecord): StoredRecord {
  const { server, pending } = record;
  if (!server && !pending) {
    return record;
  }
  return {
    ...record,
    server: null,
    pending: overlayVersion(server, pending),
    rejection: null,
  };
}
