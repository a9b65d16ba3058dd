import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { usePlatform } from '@/contexts/PlatformContext';
import { applyAlpha, createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';
import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  /** Not called for the option that is already selected. */
  onChange: (value: Value) => void;
  /** `tinted` has a fixed height, for the viewer's cards. `filled` grows with the font size. */
  variant?: 'tinted' | 'filled';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, variant = 'tinted', style } = props;
  const styles = { tinted: useTintedStyles(), filled: useFilledStyles() }[variant];
  const selectedColor = variant === 'filled' ? 'onAccent' : 'accent';
  const maxFontScale = variant === 'filled' ? MAX_FONT_SCALE : OVERLAY_FONT_SCALE;
  const { triggerHaptic } = usePlatform();

  function selectValue(selectedValue: Value): void {
    if (selectedValue !== value) {
      triggerHaptic('selection');
      onChange(selectedValue);
    }
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textMuted';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} size={15} color={color} />}
              <Text
                variant="footnote"
                font="semibold"
                color={color}
                align="center"
                maxFontSizeMultiplier={maxFontScale}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useTintedStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', paddingHorizontal: 3, borderRadius: radii.md, backgroundColor: colors.background },
  touchTarget: { flexGrow: 1, minWidth: 40, height: MIN_TOUCH_SIZE, paddingVertical: 3 },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 4,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: applyAlpha(colors.accent, 0.6), backgroundColor: applyAlpha(colors.accent, 0.12) },
}));

const useFilledStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.md - spacing.xs },
  selected: { backgroundColor: colors.accent },
}));
