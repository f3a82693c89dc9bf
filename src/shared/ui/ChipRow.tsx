import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps {
  /** `scroll` keeps one line and scrolls through the screen's gutter. */
  overflow?: 'scroll' | 'wrap';
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ChipRow({
  overflow = 'scroll',
  scrollRef,
  children,
}: ChipRowProps): ReactElement {
  if (overflow === 'wrap') {
    return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;
  }
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
