import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { createThemedStyles, radii, spacing } from '@/theme';
import { createFloatingStyle, OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';

export function PageIndicator({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text aria-live="polite" variant="footnote" font="semibold" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
        {`Page ${pageIndex + 1} of ${pageCount}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    ...createFloatingStyle(colors, radii.full),
    justifyContent: 'center',
    height: 32,
    marginTop: 6,
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
}));
