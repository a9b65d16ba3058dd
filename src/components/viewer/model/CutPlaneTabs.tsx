import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MAX_CUT_PLANE_COUNT } from '@/domain/viewer/viewerState';
import { useScene, useViewerSession } from '@/hooks/viewer/useViewerSession';
import { applyAlpha, type ColorName, createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';

const AXIS_BADGES = { x: 'X', y: 'Y', z: 'Z', custom: 'N' };

export function CutPlaneTabs() {
  const styles = useStyles();
  const session = useViewerSession();
  const planes = useScene(scene => scene.cutPlanes);
  const editedIndex = useScene(scene => scene.editedPlaneIndex);

  const renderName = (index: number, color: ColorName) => (
    <Text variant="footnote" font="semibold" color={color} numberOfLines={1} maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
      Plane {index + 1}
    </Text>
  );

  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {planes.map((plane, index) => {
          const isEdited = index === editedIndex;
          const color = isEdited ? 'accent' : 'text';
          return (
            <Touchable
              key={index}
              role="tab"
              aria-selected={isEdited}
              onPress={() => session.updateState({ editedPlaneIndex: index })}
              style={[styles.tab, isEdited && styles.editedTab]}
            >
              {renderName(index, color)}
              <View style={[styles.badge, isEdited && styles.editedBadge]}>
                <Text variant="caption" font="monoBold" color={color} maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
                  {AXIS_BADGES[plane.axis]}
                </Text>
              </View>
            </Touchable>
          );
        })}
        {planes.length < MAX_CUT_PLANE_COUNT && (
          <Touchable
            aria-label={`Add plane ${planes.length + 1}`}
            onPress={() => session.addCutPlane()}
            style={styles.tab}
          >
            <Icon icon={Plus} size={14} color="textMuted" />
            {renderName(planes.length, 'textMuted')}
          </Touchable>
        )}
      </View>
      <Touchable aria-label="Remove plane" onPress={() => session.removeEditedPlane()} style={styles.remove}>
        <Icon icon={Trash} color="textMuted" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    height: 48,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    width: `${100 / MAX_CUT_PLANE_COUNT}%`,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  editedTab: { borderColor: colors.accent },
  badge: { paddingHorizontal: 5, paddingVertical: 2, borderRadius: radii.xs, backgroundColor: colors.surfaceRaised },
  editedBadge: { backgroundColor: applyAlpha(colors.accent, 0.12) },
  remove: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_SIZE },
}));
