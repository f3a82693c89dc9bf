import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ChatMessage } from '../../../shared/api/records';
import { useRecordWriter } from '../../../shared/hooks/useRecordWriter';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { useWriteAction } from '../../../shared/ui/useWriteAction';

export function ReportButton({ reply }: { reply: ChatMessage }): ReactElement {
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const writer = useRecordWriter();

  async function reportReply(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Report this reply?',
      message:
        'Tell us if it is wrong, unsafe or offensive. We may read the reply and your question.',
      confirmLabel: 'Send report',
    });
    if (isConfirmed) {
      await writer.update('chatMessage', reply.projectId, reply.id, {
        isReported: true,
      });
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={reply.isReported ? 'Reported' : 'Report this reply'}
      disabled={reply.isReported}
      onPress={() => runWrite(reportReply)}
      className="min-h-11 flex-row items-center gap-1 px-1 active:opacity-60"
    >
      <Icon icon={Flag} color="mutedForeground" size={13} />
      <Text variant="caption" color="mutedForeground" weight="medium">
        {reply.isReported ? 'Reported' : 'Report'}
      </Text>
    </Pressable>
  );
}
