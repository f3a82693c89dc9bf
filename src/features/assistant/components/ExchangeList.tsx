import { type ReactElement, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import { ExchangeItem } from './ExchangeItem';
import { ScreenList } from '../../../shared/ui/ScreenList';
import type { Exchange } from '../domain/listExchanges';

/** One exchange can fill the screen. */
const INITIAL_EXCHANGE_COUNT = 4;

interface ExchangeListProps {
  exchanges: Exchange[];
  /** Offered on the last exchange only. */
  onRetry?: (exchange: Exchange) => void;
}

/** The list is inverted, so it opens at the last exchange and follows a growing reply. */
export function ExchangeList({
  exchanges,
  onRetry,
}: ExchangeListProps): ReactElement {
  const listRef = useRef<FlatList<Exchange>>(null);
  const lastId = exchanges.at(-1)?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastId]);

  return (
    <ScreenList
      ref={listRef}
      inverted
      data={exchanges.toReversed()}
      initialNumToRender={INITIAL_EXCHANGE_COUNT}
      keyExtractor={exchange => exchange.id}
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
