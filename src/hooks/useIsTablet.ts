import { useSafeAreaFrame } from 'react-native-safe-area-context';

const TABLET_MIN_SIDE = 600;

/** False for a phone in either orientation, and for a narrow split-screen window on a tablet. */
export function useIsTablet(): boolean {
  const { width, height } = useSafeAreaFrame();
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}
