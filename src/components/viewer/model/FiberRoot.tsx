import { createRoot } from '@react-three/fiber';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { WebGLRenderer } from 'three';
import { usePlatform } from '@/contexts/PlatformContext';
import type { Size } from '@/domain/viewer/camera';
import { createThreeRenderer } from '@/renderer/createThreeRenderer';
import type { GlSurfaceHandle } from '@/renderer/glContext';

interface FiberRootProps {
  surface: GlSurfaceHandle;
  size: Size;
  /** Rendered by fiber's reconciler, which does not see this tree's contexts. */
  children: ReactNode;
}

/**
 * Runs fiber on surface, drawing on demand and only in the foreground. fiber's own Canvas is not used, because it
 * presents after every render pass and claims the touches.
 */
export function FiberRoot({ surface, size, children }: FiberRootProps) {
  const { foreground } = usePlatform();
  const [isActive, setIsActive] = useState(true);
  const mounted = useRef<{ root: ReturnType<typeof createRoot>; renderer: WebGLRenderer } | null>(null);

  useEffect(() => foreground.subscribe(setIsActive), [foreground]);

  useEffect(() => {
    const renderer = createThreeRenderer(surface);
    const root = createRoot(renderer.domElement);
    mounted.current = { root, renderer };
    return () => root.unmount();
  }, [surface]);

  useEffect(() => {
    if (mounted.current) {
      const { root, renderer } = mounted.current;
      // A renderer that comes from a factory belongs to fiber, which disposes it after unmounting the children.
      void root.configure({
        gl: () => renderer,
        size: { ...size, top: 0, left: 0 },
        dpr: PixelRatio.get(),
        frameloop: isActive ? 'demand' : 'never',
      });
      root.render(children);
    }
  });

  return null;
}
