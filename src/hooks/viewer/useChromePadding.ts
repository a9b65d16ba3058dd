import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';

/** Returns the padding that keeps floating controls clear of the screen's edges and of the system bars. */
export function useChromePadding() {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: Math.max(insets.top + spacing.xs, spacing.md),
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: Math.max(insets.left, spacing.md),
    paddingRight: Math.max(insets.right, spacing.md),
  };
}
