import { useEffect } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Text } from '@/components/common/Text';
import { layOutAnnotation, SEGMENT_COUNTS } from '@/domain/review/annotationLayout';
import { type Measurement, POINT_COUNTS } from '@/domain/review/measurement';
import { formatMeasurement, type UnitSystem } from '@/domain/review/measurementText';
import type { Point } from '@/domain/viewer/camera';
import type { MeasureSession, MeasureTarget } from '@/store/MeasureSession';
import { createThemedStyles, radii, spacing } from '@/theme';
import { createFloatingStyle, OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';
import { Anchor, Marker, Segment } from './AnnotationShapes';

/** Draws the measurements over a canvas of the same size. */
export function MeasureOverlay({ session, unitSystem }: { session: MeasureSession; unitSystem: UnitSystem }) {
  const styles = useStyles();
  const kind = useStore(session.store, state => state.kind);
  const measurements = useStore(session.store, state => state.measurements);
  const pendingPoints = useStore(session.store, state => state.pendingPoints);
  const { target } = session;
  return (
    <View style={styles.overlay}>
      {measurements.map((measurement, index) => (
        <Annotation
          key={index}
          {...measurement}
          target={target}
          label={formatMeasurement(measurement, target.calculateOffset, unitSystem).value}
        />
      ))}
      {pendingPoints.length > 0 && <Annotation kind={kind} points={pendingPoints} target={target} />}
    </View>
  );
}

function Annotation({ kind, points, target, label }: Measurement & { target: MeasureTarget; label?: string }) {
  const styles = useStyles();
  const segments = useSharedValue<([Point, Point] | null)[]>([]);
  // The points of the markers, then that of the label.
  const anchors = useSharedValue<(Point | null)[]>([]);

  useEffect(() => {
    function updateShapes(): void {
      const screenPoints = points.map(target.projectPoint);
      const shownPoints = screenPoints.filter(point => point !== null);
      const layout = shownPoints.length === POINT_COUNTS[kind] ? layOutAnnotation(kind, shownPoints) : null;
      segments.set(layout?.segments ?? []);
      anchors.set([...screenPoints, layout?.label ?? null]);
    }
    updateShapes();
    return target.subscribeToView(updateShapes);
  }, [kind, points, target, segments, anchors]);

  return (
    <>
      {Array.from({ length: SEGMENT_COUNTS[kind] }, (_segment, index) => (
        <Segment key={index} entries={segments} index={index} />
      ))}
      {points.map((point, index) => (
        <Anchor key={index} entries={anchors} index={index}>
          <Marker snap={point.snap} />
        </Anchor>
      ))}
      {label !== undefined && (
        <Anchor entries={anchors} index={points.length}>
          <View testID="measurement-label" style={styles.label}>
            <Text variant="footnote" font="monoBold" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
              {label}
            </Text>
          </View>
        </Anchor>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  label: {
    ...createFloatingStyle(colors, radii.xs),
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderColor: colors.accent,
  },
}));
