import Plus from 'lucide-react-native/icons/plus';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createThemedStyles, FLOATING_SHADOW, radii, spacing } from '@/theme';

/** Offline it looks disabled but still takes a press, so that it can say why. */
export function UploadButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const color = isOnline ? 'onAccent' : 'textMuted';
  return (
    <Touchable
      aria-label="Upload"
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, isOnline ? styles.enabled : styles.offline]}
    >
      <Icon icon={Plus} size={20} color={color} />
      <Text font="semibold" color={color}>
        Upload
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.full,
  },
  enabled: { backgroundColor: colors.accent, boxShadow: FLOATING_SHADOW },
  offline: { backgroundColor: colors.border },
}));
