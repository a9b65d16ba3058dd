import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** Every variant has a 44-point touch target, whatever its visible size. */
  variant?: 'plain' | 'outline' | 'compact';
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

const ICON_SIZES = { plain: 22, outline: 18, compact: 16 };

export function IconButton({ icon, label, onPress, variant = 'plain', color, style }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.circle, style]}>
      <View style={[styles.circle, variant !== 'plain' && styles[variant]]}>
        <Icon icon={icon} size={ICON_SIZES[variant]} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  compact: { width: 28, height: 28, backgroundColor: colors.surfaceRaised },
}));
