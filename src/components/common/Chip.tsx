import { View } from 'react-native';
import { applyAlpha, createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** One option of a single-choice filter. */
export function Chip({ label, selected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={selected} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="footnote" font={selected ? 'semibold' : 'medium'} color={selected ? 'accent' : 'textMuted'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    minWidth: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent, backgroundColor: applyAlpha(colors.accent, 0.07) },
}));
