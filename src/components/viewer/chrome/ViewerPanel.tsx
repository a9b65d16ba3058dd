import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useViewerLayoutMode } from '@/hooks/viewer/useViewerLayoutMode';
import { applyAlpha, createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { createFloatingStyle } from '@/theme/viewerTokens';

const SHEET_HEIGHT_FRACTION = 0.52;
const MIN_SHEET_HEIGHT = 360;
/** A sheet that is released below this height closes. */
const DISMISS_HEIGHT = 280;

interface ViewerPanelProps {
  title: string;
  subtitle?: string;
  action?: { label: string; onPress: () => void };
  onClose: () => void;
  children: ReactNode;
}

/** A panel that leaves the canvas usable: a resizable sheet on a phone in portrait, and a side panel otherwise. */
export function ViewerPanel({ title, subtitle, action, onClose, children }: ViewerPanelProps) {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isSheet = useViewerLayoutMode() === 'portrait';
  const [draggedHeight, setDraggedHeight] = useState<number | null>(null);
  const defaultHeight = Math.max(MIN_SHEET_HEIGHT, frame.height * SHEET_HEIGHT_FRACTION);
  const height = draggedHeight ?? defaultHeight;

  const resizeGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(isSheet)
    .activeOffsetY([-8, 8])
    .onUpdate(({ absoluteY }) => setDraggedHeight(frame.height - absoluteY + MIN_TOUCH_SIZE / 2))
    .onEnd(() => (height < DISMISS_HEIGHT ? onClose() : setDraggedHeight(Math.max(height, MIN_SHEET_HEIGHT))));

  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.panel, isSheet ? [styles.sheet, { height, paddingBottom: insets.bottom }] : styles.side]}
    >
      <GestureDetector gesture={resizeGesture}>
        <View collapsable={false} style={styles.header}>
          {isSheet && <View style={styles.grabber} />}
          <View style={styles.titles}>
            <Text role="heading" variant="headline" font="semibold" numberOfLines={1}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.subtitle}>
                {subtitle}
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
          <IconButton icon={X} label="Close" variant="compact" color="textMuted" onPress={onClose} />
        </View>
      </GestureDetector>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: createFloatingStyle(colors, radii.xl),
  sheet: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  side: { width: 340, maxWidth: '55%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  grabber: {
    position: 'absolute',
    top: 7,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: radii.full,
    backgroundColor: applyAlpha(colors.textMuted, 0.45),
  },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, overflow: 'hidden' },
  subtitle: { flex: 1 },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
}));
