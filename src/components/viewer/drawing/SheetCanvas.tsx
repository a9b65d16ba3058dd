import { type ReactNode, type Ref, useCallback, useImperativeHandle, useLayoutEffect, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlatform } from '@/contexts/PlatformContext';
import type { Bounds } from '@/domain/drawing/sheet';
import { getViewTransform, type SheetCamera } from '@/domain/drawing/sheetCamera';
import type { SheetPalette } from '@/domain/drawing/sheetStyle';
import type { TileCache } from '@/domain/drawing/TileCache';
import type { Rectangle, Size } from '@/domain/viewer/camera';
import { createMeasureGesture } from '@/hooks/review/createMeasureGesture';
import type { SheetMeasuring } from '@/hooks/review/useSheetMeasuring';
import { useSheetCamera } from '@/hooks/viewer/useSheetCamera';
import { type SheetFrame, useSheetFrame } from '@/hooks/viewer/useSheetFrame';
import { MagnifierOverlay } from '../review/MagnifierOverlay';
import { MeasureOverlay } from '../review/MeasureOverlay';
import { SheetMagnifierContent } from './SheetMagnifierContent';
import { SheetPicture } from './SheetPicture';

export interface SheetCanvasHandle {
  fitTo(bounds: Bounds): void;
}

interface SheetCanvasProps {
  ref: Ref<SheetCanvasHandle>;
  /** It must not change: give each sheet its own canvas. */
  sheetIndex: number;
  cache: TileCache;
  screen: Size;
  stage: Rectangle;
  palette: SheetPalette;
  hiddenLayerIndices: ReadonlySet<number>;
  measuring: SheetMeasuring;
  isMeasuring: boolean;
}

/** Shows one sheet. A gesture moves the finished picture, which is redrawn when the gesture ends. */
export function SheetCanvas({
  ref,
  sheetIndex,
  cache,
  screen,
  stage,
  measuring,
  isMeasuring,
  ...pictureProps
}: SheetCanvasProps) {
  const { target, session, unitSystem } = measuring;
  const { palette, hiddenLayerIndices } = pictureProps;
  const sheet = target.sheets[sheetIndex];
  const { triggerHaptic } = usePlatform();
  const measureGesture = useMemo(
    () => (isMeasuring ? createMeasureGesture(session, () => triggerHaptic('selection')) : null),
    [isMeasuring, session, triggerHaptic],
  );
  const { liveCamera, settledCamera, gesture, fitTo } = useSheetCamera(sheet, stage, measureGesture);
  const frame = useSheetFrame(cache, sheet, settledCamera, screen);
  useImperativeHandle(ref, () => ({ fitTo }));

  useLayoutEffect(() => {
    target.store.setState({
      sheetIndex,
      stage,
      hiddenLayerIndices,
      tiles: frame?.tiles ?? [],
      camera: liveCamera.get(),
    });
  }, [target, sheetIndex, stage, hiddenLayerIndices, frame, liveCamera]);
  const publishCamera = useCallback((camera: SheetCamera) => target.store.setState({ camera }), [target]);
  useAnimatedReaction(
    () => ({ ...liveCamera.get() }),
    camera => scheduleOnRN(publishCamera, camera),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label="Drawing" aria-busy={!frame} collapsable={false} style={styles.canvas}>
          {frame ? (
            <MovingFrame key={Object.values(frame.anchor).join()} frame={frame} liveCamera={liveCamera} screen={screen}>
              <SheetPicture sheet={sheet} frame={frame} {...screen} {...pictureProps} />
            </MovingFrame>
          ) : (
            <ActivityIndicator color={pictureProps.palette.foreground} />
          )}
        </View>
      </GestureDetector>
      <MeasureOverlay session={session} unitSystem={unitSystem} />
      <MagnifierOverlay
        session={session}
        renderContent={source => <SheetMagnifierContent target={target} source={source} palette={palette} />}
      />
    </>
  );
}

interface MovingFrameProps {
  frame: SheetFrame;
  liveCamera: SharedValue<SheetCamera>;
  screen: Size;
  children: ReactNode;
}

/**
 * Moves a picture from its own camera to liveCamera by way of the anchor. React commits the first step together with a
 * new picture, and the second step does not depend on the picture, so nothing jumps when the picture is replaced.
 */
function MovingFrame({ frame: { camera, anchor }, liveCamera, screen, children }: MovingFrameProps) {
  const liveStyle = useAnimatedStyle(() => ({ transform: getViewTransform(anchor, liveCamera.get(), screen) }));
  return (
    <Animated.View style={[styles.layer, liveStyle]}>
      <View style={[styles.layer, { transform: getViewTransform(camera, anchor, screen) }]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, justifyContent: 'center' },
  // Without pointer events, react-native-svg does not hit-test every path on each touch.
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
