import type { RecordWriter } from '../application/store/RecordWriter';
import { useUserSession } from './useSession';

/** The writer keeps its identity for the session. Call its methods on it, without destructuring. */
export function useRecordWriter(): RecordWriter {
  return useUserSession().writer;
}
