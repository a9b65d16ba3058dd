import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useViewerLayoutMode } from '@/hooks/viewer/useViewerLayoutMode';
import { applyAlpha, createThemedStyles, radii, spacing } from '@/theme';
import { createFloatingStyle, OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';

export const RAIL_WIDTH = 72;

export interface ToolbarItem {
  label: string;
  icon: LucideIcon;
  /** Undefined for an item that acts at once instead of opening a tool. */
  isActive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A bar on a phone in portrait, and a rail otherwise. */
export function ViewerToolbar({ items }: { items: ToolbarItem[] }) {
  const styles = useStyles();
  const mode = useViewerLayoutMode();
  const buttons = items.map(({ label, icon, isActive, isDisabled, onPress }) => (
    <Touchable
      key={label}
      aria-label={label}
      aria-expanded={isActive}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.item, styles[mode], isActive && styles.activeItem, isDisabled && styles.disabledItem]}
    >
      <Icon icon={icon} size={mode === 'landscape' ? 20 : 22} color={isActive ? 'accent' : 'text'} />
      <Text
        variant="caption"
        font={isActive ? 'semibold' : 'medium'}
        color={isActive ? 'accent' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  ));

  return mode === 'portrait' ? (
    <View role="toolbar" style={[styles.toolbar, styles.bar]}>
      {buttons}
    </View>
  ) : (
    <View role="toolbar" style={[styles.toolbar, styles.rail]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.railContent}>
        {buttons}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: { ...createFloatingStyle(colors, radii.xl), alignSelf: 'center' },
  bar: { flexDirection: 'row', maxWidth: '100%', height: 64, paddingHorizontal: 3, paddingVertical: 5 },
  rail: { width: RAIL_WIDTH, maxHeight: '100%' },
  railContent: { padding: spacing.xs },
  item: { alignItems: 'center', justifyContent: 'center', gap: 3, borderRadius: 14 },
  portrait: { flexShrink: 1, width: 68 },
  landscape: { height: 47, gap: 1 },
  tablet: { height: 62 },
  disabledItem: { opacity: 0.35 },
  activeItem: { backgroundColor: applyAlpha(colors.accent, 0.12) },
}));
