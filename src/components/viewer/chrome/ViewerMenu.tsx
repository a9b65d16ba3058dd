import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Fragment, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Point } from '@/domain/viewer/camera';
import { useBackButton } from '@/hooks/viewer/useBackButton';
import { useChromePadding } from '@/hooks/viewer/useChromePadding';
import { applyAlpha, createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { createFloatingStyle } from '@/theme/viewerTokens';

const MENU_WIDTH = 232;

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  /** Undefined for an item that is not a toggle. */
  isChecked?: boolean;
  onPress: () => void;
}

interface ViewerMenuProps {
  /** The screen point at which the menu opens. By default it opens under the header's More button. */
  anchor?: Point;
  title?: string;
  /** Dividers separate the sections. */
  sections: MenuItem[][];
  onClose: () => void;
}

/** A pop-up menu over the whole viewer. Choosing an item closes it. */
export function ViewerMenu({ anchor, title, sections, onClose }: ViewerMenuProps) {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const { paddingTop, paddingBottom, paddingLeft, paddingRight } = useChromePadding();
  const [height, setHeight] = useState(sections.flat().length * MIN_TOUCH_SIZE);
  useBackButton(true, onClose);

  const { x, y } = anchor ?? { x: frame.width, y: paddingTop + MIN_TOUCH_SIZE };
  const fitsBelow = y + spacing.sm + height <= frame.height - paddingBottom;
  const position = {
    left: Math.max(paddingLeft, Math.min(x - MENU_WIDTH / 2, frame.width - paddingRight - MENU_WIDTH)),
    top: Math.max(paddingTop, fitsBelow ? y + spacing.sm : y - spacing.sm - height),
    maxHeight: frame.height - paddingTop - paddingBottom,
  };

  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {/* Closing on touch-down ignores the release of the long press that opened the menu. */}
      <Pressable
        role="button"
        aria-label="Close menu"
        onPressIn={onClose}
        onAccessibilityTap={onClose}
        style={styles.backdrop}
      />
      <View role="menu" onLayout={event => setHeight(event.nativeEvent.layout.height)} style={[styles.menu, position]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {title !== undefined && (
            <Text variant="footnote" font="semibold" color="textMuted" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
          )}
          {sections
            .filter(items => items.length > 0)
            .map((items, sectionIndex) => (
              <Fragment key={sectionIndex}>
                {sectionIndex > 0 && <View style={styles.divider} />}
                {items.map((item, itemIndex) => (
                  <Touchable
                    key={itemIndex}
                    role="menuitem"
                    aria-checked={item.isChecked}
                    onPress={() => selectItem(item)}
                    style={styles.item}
                  >
                    <Icon icon={item.icon} color="textMuted" />
                    <Text font="medium" style={styles.label}>
                      {item.label}
                    </Text>
                    {item.isChecked && <Icon icon={Check} color="accent" />}
                  </Touchable>
                ))}
              </Fragment>
            ))}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: applyAlpha(colors.background, 0.1) },
  menu: { ...createFloatingStyle(colors, radii.lg), position: 'absolute', width: MENU_WIDTH },
  content: { paddingVertical: spacing.xs },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
  divider: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
}));
