import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { applyAlpha, createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'danger' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const DOUBLE_TAP_INTERVAL_MS = 350;

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  outline: 'text',
  danger: 'danger',
  plain: 'accent',
};

export function Button({ label, onPress, variant = 'primary', icon, disabled, loading, style }: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const lastPressTime = useRef(0);
  const labelColor = disabled ? 'textMuted' : LABEL_COLORS[variant];

  function handlePress(): void {
    if (Math.abs(Date.now() - lastPressTime.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressTime.current = Date.now();
      onPress();
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={handlePress}
      style={[styles.button, styles[variant], disabled && variant !== 'plain' && styles.disabled, style]}
    >
      {loading ? <ActivityIndicator color={colors[labelColor]} /> : icon && <Icon icon={icon} color={labelColor} />}
      <Text font="semibold" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: {
    backgroundColor: applyAlpha(colors.danger, 0.08),
    borderWidth: 1,
    borderColor: applyAlpha(colors.danger, 0.35),
  },
  plain: { minHeight: MIN_TOUCH_SIZE },
  disabled: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border, opacity: 0.6 },
  label: { flexShrink: 1 },
}));
