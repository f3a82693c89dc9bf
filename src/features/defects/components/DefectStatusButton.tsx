import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Defect } from '../../../shared/api/records';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { CheckRing } from '../../../shared/ui/CheckRing';
import { showNotice } from '../../../shared/ui/notices';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { type DefectStatus, getNextStatus } from '../domain/defectStatus';

const RING_VARIANTS = {
  open: 'empty',
  fixed: 'outlined',
  checked: 'filled',
} as const;

/** Moves `defect` to its next status. A checked defect has none, and shows only its ring. */
export function DefectStatusButton({
  defect: { id, projectId, description, status },
}: {
  defect: Defect;
}): ReactElement {
  const writer = useRecordWriter();
  const runWrite = useWriteAction();
  const nextStatus = getNextStatus(status);
  const ring = <CheckRing variant={RING_VARIANTS[status]} className="m-2" />;

  async function saveStatus(newStatus: DefectStatus) {
    await writer.update('defect', projectId, id, { status: newStatus });
    showNotice(`Marked as ${newStatus}`);
  }

  return nextStatus ? (
    <Pressable
      role="button"
      aria-label={`Mark as ${nextStatus}: ${description}`}
      onPress={() => runWrite(() => saveStatus(nextStatus))}
      className="active:opacity-60"
    >
      {ring}
    </Pressable>
  ) : (
    ring
  );
}
