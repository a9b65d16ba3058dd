import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/common/Text';
import { MAGNIFICATION, MAGNIFIER_RADIUS } from '@/domain/review/magnifier';
import type { Point } from '@/domain/viewer/camera';
import type { MeasureSession } from '@/store/MeasureSession';
import { applyAlpha, createThemedStyles, radii, spacing } from '@/theme';
import { OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';
import { Marker } from './AnnotationShapes';

const DIAMETER = 2 * MAGNIFIER_RADIUS;
const SNAP_LABELS = { vertex: 'Corner', edge: 'Edge', surface: null };

interface MagnifierOverlayProps {
  session: MeasureSession;
  /** Draws the enlarged content around source. Without it the canvas below shows through, already enlarged. */
  renderContent?: (source: Point) => ReactNode;
}

/** The ring above a held finger, with the point that lifting it would add. */
export function MagnifierOverlay({ session, renderContent }: MagnifierOverlayProps) {
  const styles = useStyles();
  const cursor = useStore(session.store, state => state.cursor);
  if (!cursor) {
    return null;
  }
  const { magnifier, snappedPoint } = cursor;
  const { source, center } = magnifier;
  const marker = (snappedPoint && session.target.projectPoint(snappedPoint)) ?? source;
  const markerTransform = [
    { translateX: (marker.x - source.x) * MAGNIFICATION },
    { translateY: (marker.y - source.y) * MAGNIFICATION },
  ];
  const snapLabel = snappedPoint && SNAP_LABELS[snappedPoint.snap];
  return (
    <View testID="magnifier" style={[styles.magnifier, { left: center.x, top: center.y }]}>
      <View style={styles.lens}>
        {renderContent?.(source)}
        <View style={[styles.crosshair, styles.horizontal]} />
        <View style={[styles.crosshair, styles.vertical]} />
      </View>
      <View style={[styles.lens, styles.ring]}>
        <View style={{ transform: markerTransform }}>{snappedPoint && <Marker snap={snappedPoint.snap} />}</View>
      </View>
      {snapLabel && (
        <View style={styles.badge}>
          <Text variant="caption" font="semibold" color="onAccent" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
            {snapLabel}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  magnifier: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    marginLeft: -MAGNIFIER_RADIUS,
    marginTop: -MAGNIFIER_RADIUS,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  lens: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: MAGNIFIER_RADIUS,
  },
  ring: { borderWidth: 3, borderColor: colors.accent },
  crosshair: { position: 'absolute', backgroundColor: applyAlpha(colors.accent, 0.7) },
  horizontal: { width: DIAMETER, height: 1 },
  vertical: { width: 1, height: DIAMETER },
  badge: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
