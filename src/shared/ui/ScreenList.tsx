import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useBodyProps, type BodyOptions } from './useBodyProps';

/** Enough rows to fill a tall phone in the first render. */
const INITIAL_ROW_COUNT = 12;
/** The visible viewport and one more on each side stay mounted. */
const MOUNTED_VIEWPORT_COUNT = 3;
/** Few enough rows to mount between two frames. */
const ROWS_PER_BATCH = 3;
const BATCH_INTERVAL_MS = 16;

/** Stops mounted rows from rendering again with the list. React Native's types omit this prop. */
const STRICT_MODE = { strictMode: true };

type ScreenListProps<Item> = FlatListProps<Item> &
  BodyOptions & { ref?: Ref<FlatList<Item>> };

/** The virtualised body of a `Screen`, with its gutter. */
export function ScreenList<Item>({
  hasFloatingButton,
  isRefreshable,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  return (
    <FlatList
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      updateCellsBatchingPeriod={BATCH_INTERVAL_MS}
      {...STRICT_MODE}
      // On Android, clipping takes the focus from an input in the header.
      removeClippedSubviews={false}
      {...useBodyProps({ hasFloatingButton, isRefreshable })}
      {...listProps}
    />
  );
}
