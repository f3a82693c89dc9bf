import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { useBodyProps, type BodyOptions } from './useBodyProps';

/** FlashList would keep the first visible row in position, and so hide a row added above it. */
const UNANCHORED = { disabled: true };

type ScreenListProps<Item> = FlashListProps<Item> &
  BodyOptions & { ref?: Ref<FlashListRef<Item>> };

/** The virtualised body of a `Screen`, with its gutter. */
export function ScreenList<Item>({
  hasFloatingButton,
  isRefreshable,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={UNANCHORED}
      {...useBodyProps({ hasFloatingButton, isRefreshable })}
      {...listProps}
    />
  );
}
