import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

import { ExchangeItem } from './ExchangeItem';
import { ScreenList } from '../../../shared/ui/ScreenList';
import type { Exchange } from '../domain/listExchanges';

/** The list follows a growing reply unless the user has scrolled up. */
const ANCHORED_TO_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.1,
  animateAutoScrollToBottom: false,
};

interface ExchangeListProps {
  exchanges: Exchange[];
  /** Offered on the last exchange only. */
  onRetry?: (exchange: Exchange) => void;
}

export function ExchangeList({
  exchanges,
  onRetry,
}: ExchangeListProps): ReactElement {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const lastId = exchanges.at(-1)?.id;

  useEffect(() => {
    void listRef.current?.scrollToEnd({ animated: false });
  }, [lastId]);

  return (
    <ScreenList
      ref={listRef}
      data={exchanges}
      keyExtractor={exchange => exchange.id}
      maintainVisibleContentPosition={ANCHORED_TO_END}
      renderItem={({ item }) => (
        <ExchangeItem
          exchange={item}
          onRetry={
            onRetry && item.id === lastId ? () => onRetry(item) : undefined
          }
        />
      )}
    />
  );
}
