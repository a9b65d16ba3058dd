import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { SnapKind } from '@/domain/review/measurement';
import type { Point } from '@/domain/viewer/camera';
import { createThemedStyles, radii } from '@/theme';

/** A segment is a view of this length, scaled to fit. */
const SEGMENT_LENGTH = 100;
const SEGMENT_WIDTH = 3.5;
const ANCHOR_SIDE = 240;

/** The shapes follow a shared value, so that moving the view renders no React component. A missing entry hides one. */
interface ShapeProps<Entry> {
  entries: SharedValue<(Entry | null)[]>;
  index: number;
}

export function Segment({ entries, index }: ShapeProps<[Point, Point]>) {
  const styles = useStyles();
  const placement = useAnimatedStyle(() => {
    const segment = entries.get()[index];
    if (!segment) {
      return { opacity: 0 };
    }
    const [start, end] = segment;
    return {
      opacity: 1,
      transform: [
        { translateX: (start.x + end.x) / 2 },
        { translateY: (start.y + end.y) / 2 },
        { rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` },
        { scaleX: Math.hypot(end.x - start.x, end.y - start.y) / SEGMENT_LENGTH },
      ],
    };
  });
  return <Animated.View style={[styles.segment, placement]} />;
}

/** Centres its children on a screen point. */
export function Anchor({ entries, index, children }: ShapeProps<Point> & { children: ReactNode }) {
  const styles = useStyles();
  const placement = useAnimatedStyle(() => {
    const point = entries.get()[index];
    return point ? { opacity: 1, transform: [{ translateX: point.x }, { translateY: point.y }] } : { opacity: 0 };
  });
  return <Animated.View style={[styles.anchor, placement]}>{children}</Animated.View>;
}

/** As in CAD programs, a square marks a vertex, a diamond an edge, and a circle any other point. */
export function Marker({ snap }: { snap: SnapKind }) {
  const styles = useStyles();
  return <View testID={`marker-${snap}`} style={[styles.marker, styles[snap]]} />;
}

const useStyles = createThemedStyles(colors => ({
  segment: {
    position: 'absolute',
    left: -SEGMENT_LENGTH / 2,
    top: -SEGMENT_WIDTH / 2,
    width: SEGMENT_LENGTH,
    height: SEGMENT_WIDTH,
    borderTopWidth: 0.75,
    borderBottomWidth: 0.75,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
  anchor: {
    position: 'absolute',
    left: -ANCHOR_SIDE / 2,
    top: -ANCHOR_SIDE / 2,
    width: ANCHOR_SIDE,
    height: ANCHOR_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: { width: 12, height: 12, borderWidth: 1.5, borderColor: colors.onAccent, backgroundColor: colors.accent },
  vertex: { borderRadius: 2 },
  edge: { borderRadius: 2, transform: [{ rotate: '45deg' }] },
  surface: { borderRadius: radii.full },
}));
