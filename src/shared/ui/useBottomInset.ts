import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const HasFooterContext = createContext(false);

/** The space to keep above the home indicator: none above a tab bar or a footer, which keep it themselves. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasFooter = useContext(HasFooterContext);
  const { bottom } = useSafeAreaInsets();
  return isInsideTabs || hasFooter ? 0 : bottom;
}
