import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useIsTablet } from '../useIsTablet';

export type ViewerLayoutMode = 'portrait' | 'landscape' | 'tablet';

/** portrait and landscape are the two orientations of a phone. */
export function useViewerLayoutMode(): ViewerLayoutMode {
  const { width, height } = useSafeAreaFrame();
  const phoneMode = width > height ? 'landscape' : 'portrait';
  return useIsTablet() ? 'tablet' : phoneMode;
}
