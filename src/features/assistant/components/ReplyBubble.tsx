import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Markdown } from './Markdown';
import { ReplySources } from './ReplySources';
import { ReportButton } from './ReportButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { Text } from '../../../shared/ui/Text';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import type { Exchange } from '../domain/listExchanges';

function WaitingIndicator(): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-live="polite" className="flex-row items-center gap-2.5">
      <ActivityIndicator color={colors.mutedForeground} aria-hidden />
      <Text color="mutedForeground">Reading your project…</Text>
    </View>
  );
}

export function ReplyBubble({
  exchange: { replyText, reply, status },
}: {
  exchange: Exchange;
}): ReactElement {
  return (
    <View className="flex-row items-start gap-2">
      <IconTile icon={Sparkles} size="small" />
      <View className="flex-1">
        <View
          aria-busy={status === 'streaming'}
          className="overflow-hidden rounded-card rounded-tl border border-border bg-card"
        >
          <View className="px-4 py-3">
            {replyText ? (
              <Markdown text={replyText} variant="reply" />
            ) : (
              <WaitingIndicator />
            )}
          </View>
          {reply ? <ReplySources articleIds={reply.articleIds} /> : null}
        </View>
        {reply ? (
          <View className="-mb-2 flex-row items-center gap-2 pl-1">
            <Text variant="caption" color="mutedForeground" className="flex-1">
              AI can make mistakes
            </Text>
            <ReportButton reply={reply} />
          </View>
        ) : null}
      </View>
    </View>
  );
}
