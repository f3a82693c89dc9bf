import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { joinClasses } from './joinClasses';
import { useBodyProps, type BodyOptions } from './useBodyProps';

const SPACINGS = { cards: 'gap-3', form: 'gap-4' };

interface ScreenScrollProps extends BodyOptions {
  spacing?: keyof typeof SPACINGS;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling body of a `Screen`, with its gutter and a gap between its children. */
export function ScreenScroll({
  spacing = 'cards',
  ref,
  children,
  ...options
}: ScreenScrollProps): ReactElement {
  return (
    <ScrollView ref={ref} {...useBodyProps(options)}>
      <View className={joinClasses('grow', SPACINGS[spacing])}>{children}</View>
    </ScrollView>
  );
}
