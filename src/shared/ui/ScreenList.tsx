import { memo, type ReactElement, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useBodyProps, type BodyOptions } from './useBodyProps';

/** Enough rows to fill a tall phone in the first render. */
const INITIAL_ROW_COUNT = 12;
/** The visible viewport and one more on each side stay mounted. */
const MOUNTED_VIEWPORT_COUNT = 3;
/** Few enough rows to mount between two frames. */
const ROWS_PER_BATCH = 3;
const BATCH_INTERVAL_MS = 16;

type RenderItem<Item> = (row: { item: Item; index: number }) => ReactElement;

interface ScreenListProps<Item>
  extends Omit<FlatListProps<Item>, 'renderItem'>, BodyOptions {
  renderItem: RenderItem<Item>;
  ref?: Ref<FlatList<Item>>;
}

interface RowProps<Item> {
  item: Item;
  index: number;
  renderItem: RenderItem<Item>;
}

function Row<Item>({ item, index, renderItem }: RowProps<Item>): ReactElement {
  return renderItem({ item, index });
}

/** A row renders again when its item or `renderItem` changes, not whenever the list does. */
const MemoisedRow = memo(Row) as typeof Row;

/** The virtualised body of a `Screen`, with its gutter. */
export function ScreenList<Item>({
  hasFloatingButton,
  isRefreshable,
  renderItem,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  return (
    <FlatList
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      updateCellsBatchingPeriod={BATCH_INTERVAL_MS}
      renderItem={({ item, index }) => (
        <MemoisedRow item={item} index={index} renderItem={renderItem} />
      )}
      // On Android, clipping takes the focus from an input in the header.
      removeClippedSubviews={false}
      {...useBodyProps({ hasFloatingButton, isRefreshable })}
      {...listProps}
    />
  );
}
