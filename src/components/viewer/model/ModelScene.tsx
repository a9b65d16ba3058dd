import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PackageSource } from '@/domain/packageSource';
import type { LevelSelection } from '@/domain/viewer/levelOfDetail';
import type { GlSurfaceHandle } from '@/renderer/glContext';
import { GpuModel } from '@/renderer/GpuModel';
import { ModelRenderer } from '@/renderer/ModelRenderer';
import type { Viewport } from '@/renderer/Viewport';

export interface ModelSceneProps {
  surface: GlSurfaceHandle;
  viewport: Viewport;
  source: PackageSource;
  levels: LevelSelection;
  /** Reports the loaded fraction, then null once the first frame is drawn. */
  onProgress: (loadedFraction: number | null) => void;
  onError: (error: unknown) => void;
}

/** Loads the model into fiber's GL context, and connects viewport to fiber's frame loop. */
export function ModelScene({ surface, viewport, source, levels, onProgress, onError }: ModelSceneProps) {
  const threeRenderer = useThree(state => state.gl);
  const invalidate = useThree(state => state.invalidate);
  const isActive = useThree(state => state.frameloop !== 'never');
  const [renderer, setRenderer] = useState<ModelRenderer | null>(null);
  const reportProgress = useEffectEvent(onProgress);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const model = new GpuModel(surface, source, levels, viewport.componentCount);
    const modelRenderer = new ModelRenderer(threeRenderer, surface, model);
    async function loadModel(): Promise<void> {
      reportProgress(0);
      await model.loadMotionLevel(reportProgress);
      setRenderer(modelRenderer);
      await model.loadRestLevel();
      viewport.invalidate();
    }
    loadModel().catch(reportError);
    return () => {
      modelRenderer.dispose();
      model.dispose();
    };
  }, [threeRenderer, surface, viewport, source, levels]);

  useEffect(() => {
    if (renderer && isActive) {
      return viewport.attachOutput({ renderer, requestFrame: invalidate, onFirstFrame: () => reportProgress(null) });
    }
  }, [renderer, isActive, viewport, invalidate]);

  // A priority above 0 turns off fiber's own render call.
  useFrame((_state, elapsedSeconds) => {
    try {
      if (renderer && viewport.advanceFrame(elapsedSeconds)) {
        invalidate();
      }
    } catch (error) {
      onError(error);
    }
  }, 1);

  return null;
}
