import { useEffect } from 'react';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { getBasis, type Orientation } from '@/domain/viewer/camera';
import { useViewerSession } from '@/hooks/viewer/useViewerSession';
import { createThemedStyles, radii } from '@/theme';
import { AXIS_COLORS, createFloatingStyle } from '@/theme/viewerTokens';

const AXIS_NAMES = ['X', 'Y', 'Z'] as const;
const ARM_LENGTH = 23;
/** The origin moves against the sum of the arms by this fraction, which keeps the figure inside its circle. */
const CENTERING_FRACTION = 0.25;
const TIP_SIZE = 15;

/** A world axis on the screen. depth is positive where it points away from the viewer. */
interface ProjectedAxis {
  x: number;
  y: number;
  depth: number;
}

function projectAxes(orientation: Orientation): ProjectedAxis[] {
  const { right, up, forward } = getBasis(orientation);
  return AXIS_NAMES.map((_name, index) => ({
    x: right.getComponent(index) * ARM_LENGTH,
    y: -up.getComponent(index) * ARM_LENGTH,
    depth: forward.getComponent(index),
  }));
}

/** Shows the camera's orientation. It follows the camera through a shared value, without rendering. */
export function AxisTriad({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const { viewport } = useViewerSession();
  const axes = useSharedValue(projectAxes(viewport.rig.camera.pose));
  useEffect(() => viewport.subscribeToCamera(camera => axes.set(projectAxes(camera.pose))), [viewport, axes]);
  const centeringStyle = useAnimatedStyle(() => {
    const [a, b, c] = axes.get();
    return {
      transform: [
        { translateX: -CENTERING_FRACTION * (a.x + b.x + c.x) },
        { translateY: -CENTERING_FRACTION * (a.y + b.y + c.y) },
      ],
    };
  }, [axes]);

  return (
    <Touchable aria-label="Standard views" onPress={onPress} style={styles.triad}>
      <Animated.View style={[styles.figure, centeringStyle]}>
        {AXIS_NAMES.map((name, index) => (
          <Axis key={name} index={index} axes={axes} />
        ))}
      </Animated.View>
    </Touchable>
  );
}

function Axis({ index, axes }: { index: number; axes: SharedValue<ProjectedAxis[]> }) {
  const styles = useStyles();
  const name = AXIS_NAMES[index];
  const fill = { backgroundColor: AXIS_COLORS[name] };
  const armStyle = useAnimatedStyle(() => {
    const { x, y } = axes.get()[index];
    return {
      transform: [
        { translateX: x / 2 },
        { translateY: y / 2 },
        { rotate: `${Math.atan2(y, x).toFixed(3)}rad` },
        { scaleX: Math.hypot(x, y) / ARM_LENGTH },
      ],
    };
  }, [axes, index]);
  const tipStyle = useAnimatedStyle(() => {
    const { x, y, depth } = axes.get()[index];
    return { zIndex: depth > 0 ? 1 : 2, transform: [{ translateX: x }, { translateY: y }] };
  }, [axes, index]);

  return (
    <>
      <Animated.View style={[styles.arm, fill, armStyle]} />
      <Animated.View aria-hidden style={[styles.tip, fill, tipStyle]}>
        <Text font="bold" allowFontScaling={false} style={styles.label}>
          {name}
        </Text>
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  triad: {
    ...createFloatingStyle(colors, radii.full),
    width: 60,
    height: 60,
    marginTop: 6,
  },
  figure: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  arm: { position: 'absolute', width: ARM_LENGTH, height: 2, borderRadius: 1 },
  tip: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: TIP_SIZE,
    height: TIP_SIZE,
    borderRadius: radii.full,
  },
  label: { fontSize: 9, lineHeight: 11, color: AXIS_COLORS.label },
}));
