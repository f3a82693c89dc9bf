import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space to keep above the home indicator: none in a tab, where the tab bar keeps it. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInsideTabs ? 0 : bottom;
}
