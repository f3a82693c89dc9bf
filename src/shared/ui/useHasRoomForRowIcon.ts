import { useWindowDimensions } from 'react-native';

/** In points at normal text size. */
const MIN_WINDOW_WIDTH = 340;

/** False on a narrow screen or with large text, where a row's text needs the space of its leading icon. */
export function useHasRoomForRowIcon(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WINDOW_WIDTH;
}
