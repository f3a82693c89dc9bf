import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Keeps the buttons under a field visible. The system scrolls only as far as the field itself. */
export function useScrollToEndOnKeyboard(): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      // Android applies the keyboard's padding on this same event, so wait for that layout.
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd()),
    );
    return () => subscription.remove();
  }, []);
  return scrollRef;
}
