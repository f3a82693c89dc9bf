import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { joinClasses } from './joinClasses';
import type { RowPosition } from './rowPosition';

const POSITIONS: Record<RowPosition, string> = {
  only: 'rounded-card border-t',
  first: 'rounded-t-card border-t',
  middle: '',
  last: 'rounded-b-card',
};

interface ListCardItemProps {
  position: RowPosition;
  children: ReactNode;
}

/** One row's part of a card, so that the rows of a virtualised list look like a `ListCard`. */
export function ListCardItem({
  position,
  children,
}: ListCardItemProps): ReactElement {
  return (
    <View
      className={joinClasses(
        'overflow-hidden border-x border-b border-border bg-card',
        POSITIONS[position],
      )}
    >
      {children}
    </View>
  );
}
