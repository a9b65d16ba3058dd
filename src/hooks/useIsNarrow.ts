import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 350;

/** True on a small phone, and on any phone with a large font size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_MIN_WIDTH;
}
