import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Defect } from '../../../shared/api/records';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { Icon } from '../../../shared/ui/Icon';
import { joinClasses } from '../../../shared/ui/joinClasses';
import { showNotice } from '../../../shared/ui/notices';
import { useWriteAction } from '../../../shared/ui/useWriteAction';
import { type DefectStatus, getNextStatus } from '../domain/defectStatus';

const RINGS = {
  open: { className: 'border-control', tickColor: null },
  fixed: { className: 'border-primary-text', tickColor: 'primaryText' },
  checked: { className: 'border-success bg-success', tickColor: 'card' },
} as const;

function StatusRing({ status }: { status: DefectStatus }): ReactElement {
  const { className, tickColor } = RINGS[status];
  return (
    <View
      className={joinClasses(
        'm-2 h-7 w-7 items-center justify-center rounded-full border-2',
        className,
      )}
    >
      {tickColor ? (
        <Icon icon={Check} color={tickColor} size={16} strokeWidth={3} />
      ) : null}
    </View>
  );
}

/** Moves `defect` to its next status. A checked defect has none, and shows only its ring. */
export function DefectStatusButton({
  defect: { id, projectId, description, status },
}: {
  defect: Defect;
}): ReactElement {
  const writer = useRecordWriter();
  const runWrite = useWriteAction();
  const nextStatus = getNextStatus(status);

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
      <StatusRing status={status} />
    </Pressable>
  ) : (
    <StatusRing status={status} />
  );
}
