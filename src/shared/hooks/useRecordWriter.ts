import { useUserSession } from './useSession';
import type { RecordWriter } from '../application/store/RecordWriter';

/** The writer keeps its identity for the session. Call its methods on it, without destructuring. */
export function useRecordWriter(): RecordWriter {
  return useUserSession().writer;
}
