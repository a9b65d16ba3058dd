import Coins from 'lucide-react-native/icons/coins';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { formatCount } from '@/utils/format';

export function CreditsCounter({ balance, onPress }: { balance: number | undefined; onPress: () => void }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const label = balance === undefined ? 'Credits' : formatCount(balance, 'credit');
  return (
    <Touchable aria-label={label} accessibilityHint="Opens Credits" onPress={onPress} style={styles.touchTarget}>
      <View style={styles.pill}>
        <Icon icon={Coins} size={16} color="textMuted" />
        <Text variant="footnote" font="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.label}>
          {isNarrow ? (balance ?? label) : label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  label: { flexShrink: 1 },
}));
