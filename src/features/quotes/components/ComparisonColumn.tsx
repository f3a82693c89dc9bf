import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { joinClasses } from '../../../shared/ui/joinClasses';
import { Text, type TextProps } from '../../../shared/ui/Text';

export const MIN_COLUMN_WIDTH = 80;
const ROW_HEIGHT = 52;

const ROW_SURFACES = {
  header: 'bg-muted',
  body: 'border-t border-border',
  total: 'bg-accent',
};

interface ColumnProps {
  /** Screen readers read this instead of the cells. */
  accessibilityLabel: string;
  children: ReactNode;
}

export function Column({
  accessibilityLabel,
  children,
}: ColumnProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      className="grow"
      style={{ minWidth: MIN_COLUMN_WIDTH * fontScale }}
    >
      {children}
    </View>
  );
}

interface CellProps {
  row?: keyof typeof ROW_SURFACES;
  isLeading?: boolean;
  children?: ReactNode;
}

/** Rows have one fixed height, so that the pinned names line up with the scrolling columns. */
export function Cell({
  row = 'body',
  isLeading = false,
  children,
}: CellProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      className={joinClasses(
        'justify-center',
        ROW_SURFACES[row],
        isLeading ? 'pl-3' : 'items-end pl-1 pr-3',
      )}
      style={{ height: ROW_HEIGHT * fontScale }}
    >
      {children}
    </View>
  );
}

export function Dollars({
  cents,
  ...props
}: { cents: number } & TextProps): ReactElement {
  return (
    <Text variant="footnote" isTabular numberOfLines={1} {...props}>
      {formatMoney(cents, { decimals: 'never' })}
    </Text>
  );
}
