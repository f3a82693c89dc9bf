import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useBodyProps, type BodyOptions } from './useBodyProps';

/** Enough rows to fill a tall phone in the first render. */
const INITIAL_ROW_COUNT = 12;
/** The visible viewport and two more on each side stay mounted. */
const MOUNTED_VIEWPORT_COUNT = 5;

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
      // On Android, clipping takes the focus from an input in the header.
      removeClippedSubviews={false}
      {...useBodyProps({ hasFloatingButton, isRefreshable })}
      {...listProps}
    />
  );
}
