import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '@/theme';
import { createFloatingStyle, OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';

interface StatusChipProps {
  icon: LucideIcon;
  label: string;
  onClear: () => void;
}

/** Names something that changes the picture, such as "2 cuts". Tapping it undoes that. */
export function StatusChip({ icon, label, onClear }: StatusChipProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`Clear: ${label}`} onPress={onClear} style={styles.touchTarget}>
      <View style={styles.chip}>
        <Icon icon={icon} size={14} color="accent" />
        <Text variant="footnote" font="semibold" numberOfLines={1} maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          {label}
        </Text>
        <Icon icon={X} size={14} color="textMuted" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: { justifyContent: 'center', height: MIN_TOUCH_SIZE },
  chip: {
    ...createFloatingStyle(colors, radii.full),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 32,
    paddingHorizontal: 10,
  },
}));
