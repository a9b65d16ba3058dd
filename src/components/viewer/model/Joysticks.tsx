import { useEffect, useMemo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/common/Text';
import type { Point } from '@/domain/viewer/camera';
import type { Joysticks as JoystickDeflections } from '@/domain/viewer/firstPerson';
import { useViewerSession } from '@/hooks/viewer/useViewerSession';
import { FLOATING_SHADOW, radii, spacing } from '@/theme';
import { JOYSTICK_COLORS, OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';

const BASE_SIZE = 120;
const KNOB_SIZE = 52;
/** The distance from the centre at which the deflection is 1. */
const TRAVEL = 42;
const CENTERED = { x: 0, y: 0 };
const ARROWS_PATH = 'M55 15l5-5 5 5M55 105l5 5 5-5M15 55l-5 5 5 5M105 55l5 5-5 5';
/** A screen reader's swipe holds the knob for this long. */
const NUDGE_MS = 450;

export function Joysticks() {
  return (
    <View style={styles.row}>
      <Joystick name="move" label="Move" nudge={{ x: 0, y: -1 }} />
      <Joystick name="look" label="Look" nudge={{ x: 1, y: 0 }} />
    </View>
  );
}

interface JoystickProps {
  name: keyof JoystickDeflections;
  label: string;
  /** The deflection of a screen reader's increment action. */
  nudge: Point;
}

function Joystick({ name, label, nudge }: JoystickProps) {
  const { rig } = useViewerSession().viewport;
  const knob = useSharedValue<Point | null>(null);
  useEffect(() => () => rig.setJoystick(name, CENTERED), [rig, name]);

  const gesture = useMemo(() => {
    function moveKnob(touch: Point): void {
      const x = touch.x - BASE_SIZE / 2;
      const y = touch.y - BASE_SIZE / 2;
      const length = Math.max(Math.hypot(x, y), TRAVEL);
      const deflection = { x: x / length, y: y / length };
      knob.set(deflection);
      rig.setJoystick(name, deflection);
    }
    function releaseKnob(): void {
      knob.set(null);
      rig.setJoystick(name, CENTERED);
    }
    return Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveKnob).onUpdate(moveKnob).onFinalize(releaseKnob);
  }, [rig, name, knob]);

  const knobStyle = useAnimatedStyle(() => {
    const deflection = knob.get();
    return {
      backgroundColor: deflection ? JOYSTICK_COLORS.heldKnob : JOYSTICK_COLORS.knob,
      transform: [{ translateX: (deflection?.x ?? 0) * TRAVEL }, { translateY: (deflection?.y ?? 0) * TRAVEL }],
    };
  }, [knob]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    rig.setJoystick(name, { x: nudge.x * sign, y: nudge.y * sign });
    setTimeout(() => rig.setJoystick(name, CENTERED), NUDGE_MS);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={`${label} joystick`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        style={styles.base}
      >
        <Svg width={BASE_SIZE} height={BASE_SIZE} style={styles.arrows}>
          <Path d={ARROWS_PATH} fill="none" stroke={JOYSTICK_COLORS.arrow} strokeWidth={1.5} strokeLinecap="round" />
        </Svg>
        <Animated.View style={[styles.knob, knobStyle]}>
          <Text variant="caption" font="semibold" maxFontSizeMultiplier={OVERLAY_FONT_SCALE} style={styles.label}>
            {label}
          </Text>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm, pointerEvents: 'box-none' },
  base: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BASE_SIZE,
    height: BASE_SIZE,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: JOYSTICK_COLORS.border,
    backgroundColor: JOYSTICK_COLORS.base,
  },
  arrows: { position: 'absolute', pointerEvents: 'none' },
  knob: {
    alignItems: 'center',
    justifyContent: 'center',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radii.full,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  label: { color: JOYSTICK_COLORS.label },
});
