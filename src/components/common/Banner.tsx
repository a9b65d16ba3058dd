import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, MIN_TOUCH_SIZE, palettes, radii, spacing, useTheme } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: 'info' | 'success' | 'warning' | 'danger';
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const color = useTheme().colors[tone];
  // The light palette's tones are dark enough for text, and would give a grey fill.
  const fillColor = palettes.dark[tone];
  return (
    <View
      style={[styles.banner, { backgroundColor: applyAlpha(fillColor, 0.14), borderColor: applyAlpha(color, 0.3) }]}
    >
      <Icon icon={icon} color={tone} />
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="footnote" font="semibold" color={tone}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="footnote" color={tone}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="footnote" font="semibold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
