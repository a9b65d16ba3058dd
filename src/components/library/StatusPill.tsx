import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { DisplayStatus } from '@/hooks/useDisplayStatus';
import { applyAlpha, radii, spacing, useTheme, type ColorName } from '@/theme';

export const STATUS_STYLES: Record<DisplayStatus, { label: string; color: ColorName; icon?: LucideIcon }> = {
  uploading: { label: 'Uploading', color: 'info', icon: ArrowUp },
  queued: { label: 'Queued', color: 'textMuted', icon: Clock },
  processing: { label: 'Processing', color: 'info', icon: LoaderCircle },
  ready: { label: 'Ready', color: 'success', icon: Check },
  failed: { label: 'Failed', color: 'danger', icon: CircleAlert },
  interrupted: { label: 'Interrupted', color: 'warning', icon: Pause },
  needsConnection: { label: 'Needs connection', color: 'textMuted' },
};

export function StatusPill({ status }: { status: DisplayStatus }) {
  const { label, color, icon } = STATUS_STYLES[status];
  const tint = useTheme().colors[color];
  return (
    <View style={[styles.pill, { backgroundColor: applyAlpha(tint, 0.12), borderColor: applyAlpha(tint, 0.3) }]}>
      {icon && <Icon icon={icon} size={12} color={color} strokeWidth={2.5} />}
      <Text variant="caption" font="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
