import { useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePlatform } from '@/contexts/PlatformContext';
import type { Point, Size } from '@/domain/viewer/camera';
import { useCanvasGesture } from '@/hooks/viewer/useCanvasGesture';
import { useViewerSession } from '@/hooks/viewer/useViewerSession';
import type { GlSurfaceHandle } from '@/renderer/glContext';
import { FiberRoot } from './FiberRoot';
import { ModelScene, type ModelSceneProps } from './ModelScene';

interface ModelCanvasProps extends Pick<ModelSceneProps, 'source' | 'levels' | 'onProgress'> {
  onLongPress: (point: Point) => void;
}

export function ModelCanvas({ onLongPress, ...sceneProps }: ModelCanvasProps) {
  const { GlSurface } = usePlatform();
  const { viewport } = useViewerSession();
  const { showBoundary } = useErrorBoundary();
  const gesture = useCanvasGesture(onLongPress);
  const [size, setSize] = useState<Size | null>(null);
  const [surface, setSurface] = useState<GlSurfaceHandle | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="3D model"
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={handleLayout}
      >
        {size && <GlSurface {...size} onContextCreate={setSurface} />}
        {size && surface && (
          <FiberRoot surface={surface} size={size}>
            <ModelScene {...sceneProps} surface={surface} viewport={viewport} onError={showBoundary} />
          </FiberRoot>
        )}
      </View>
    </GestureDetector>
  );
}
