import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ReplyBubble } from './ReplyBubble';
import { Banner } from '../../../shared/ui/Banner';
import { Text } from '../../../shared/ui/Text';
import type { Exchange } from '../domain/listExchanges';

interface ExchangeItemProps {
  exchange: Exchange;
  /** Absent when the question cannot be asked again now. */
  onRetry?: () => void;
}

export function ExchangeItem({
  exchange,
  onRetry,
}: ExchangeItemProps): ReactElement {
  const { text, replyText, status } = exchange;
  const retryAction = onRetry && { label: 'Retry', onPress: onRetry };
  return (
    <View className="gap-3 pb-3">
      <View className="max-w-[84%] self-end rounded-card rounded-br bg-primary px-4 py-2.5">
        <Text color="primaryForeground" selectable>
          {text}
        </Text>
      </View>
      {replyText || status === 'streaming' ? (
        <ReplyBubble exchange={exchange} />
      ) : null}
      {status === 'failed' ? (
        <Banner
          tone="destructive"
          title="The assistant is unavailable"
          action={retryAction}
        />
      ) : null}
      {status === 'stopped' ? (
        <Banner
          tone="neutral"
          message={
            replyText
              ? 'This reply was cut short'
              : 'This question has no reply'
          }
          action={retryAction}
        />
      ) : null}
    </View>
  );
}
