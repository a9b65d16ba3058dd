import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { usePlatform } from '@/contexts/PlatformContext';
import { applyAlpha, createThemedStyles, MIN_TOUCH_SIZE, radii } from '@/theme';
import { OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';

interface ToolSegmentsProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  /** Not called for the option that is already chosen. */
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** The quiet segmented control of the viewer's cards, where a filled accent would compete with the model. */
export function ToolSegments<Value>({ label, options, value, onChange, style }: ToolSegmentsProps<Value>) {
  const styles = useStyles();
  const { triggerHaptic } = usePlatform();

  function choose(chosenValue: Value): void {
    if (chosenValue !== value) {
      triggerHaptic('selection');
      onChange(chosenValue);
    }
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => choose(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} size={15} color={color} />}
              <Text variant="footnote" font="semibold" color={color} maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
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
