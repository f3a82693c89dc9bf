import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { Card } from './Card';

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card with a divider between its children. A virtualised list uses `ListCardItem`. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card variant="flush">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 ? <Divider /> : null}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
