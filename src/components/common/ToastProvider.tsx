import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type ShowToast, type ToastTone } from '@/contexts/ToastContext';
import { createThemedStyles, FLOATING_SHADOW, radii, spacing } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { info: Info, success: CircleCheck, danger: CircleAlert };
const DURATIONS_MS = { info: 4000, success: 3000, danger: 6000 };
/** Clears the tab bar and the floating Upload button. */
const BOTTOM_OFFSET = 128;

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'info') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeIn.duration(150)}
          style={[styles.overlay, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <View accessible role="alert" style={styles.toast}>
            <Icon icon={ICONS[toast.tone]} color={toast.tone} />
            <Text font="medium" style={styles.message}>
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1, maxWidth: 420 },
}));
