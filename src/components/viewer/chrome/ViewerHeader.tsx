import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { FormatBadge } from '@/components/common/FormatBadge';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { createFloatingStyle, OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';
import type { ViewerHeaderProps } from '../types';

/** The More button is shown only where onMore is given. */
export function ViewerHeader({ title, sourceFormat, onBack, onMore }: ViewerHeaderProps & { onMore?: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} style={styles.button} />
      <View style={styles.titlePill}>
        <Text
          role="heading"
          font="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {sourceFormat !== null && <FormatBadge sourceFormat={sourceFormat} />}
      </View>
      {onMore ? (
        <IconButton icon={Ellipsis} label="More" onPress={onMore} style={styles.button} />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm, pointerEvents: 'box-none' },
  button: createFloatingStyle(colors, radii.full),
  spacer: { width: MIN_TOUCH_SIZE },
  titlePill: {
    ...createFloatingStyle(colors, radii.full),
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { flexShrink: 1 },
}));
