import type { ViewStyle } from 'react-native';

/** Styles, not classes: NativeWind remounts a component that gains a shadow class after its first render. */
export const SHADOWS = {
  raised: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.18)' },
  floating: { boxShadow: '0 6px 16px rgba(37, 99, 235, 0.32)' },
} satisfies Record<string, ViewStyle>;
