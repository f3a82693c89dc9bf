import type { RecordEdit } from '../../../shared/application/store/applyEdit';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { toGeneratedLineEdits } from '../domain/lineEdits';

/**
 * Returns a function that writes edits to estimate lines. It first saves the
 * lines that still come from the catalogue: saving only the edited one would
 * hide the rest of its category.
 */
export function useLineWriter(
  projectId: string,
): (edits: RecordEdit[]) => Promise<void> {
  const writer = useRecordWriter();
  const { unsavedLines } = useEstimate(projectId);
  return edits =>
    writer.write(projectId, [...toGeneratedLineEdits(unsavedLines), ...edits]);
}
