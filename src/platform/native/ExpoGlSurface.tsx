import { File } from 'expo-file-system';
import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import { AppState } from 'react-native';
import type { GlContext } from '@/renderer/glContext';
import type { GlSurfaceProps } from '../glSurface';

async function captureFrame(gl: ExpoWebGLRenderingContext): Promise<string> {
  const file = new File((await GLView.takeSnapshotAsync(gl, { format: 'png' })).localUri);
  try {
    return `data:image/png;base64,${await file.base64()}`;
  } finally {
    file.delete();
  }
}

export function ExpoGlSurface({ width, height, onContextCreate }: GlSurfaceProps) {
  function handleContextCreate(gl: ExpoWebGLRenderingContext): void {
    onContextCreate({
      // expo-gl's type inherits its WebGL methods from the DOM types, which the app does not load.
      gl: gl as ExpoWebGLRenderingContext & GlContext,
      // iOS runs no GL commands while the app is inactive, so waiting for them would freeze JavaScript.
      flushCommands: () => AppState.currentState === 'active' && gl.flushEXP(),
      presentFrame: () => gl.endFrameEXP(),
      captureFrame: () => captureFrame(gl),
    });
  }

  // The renderer anti-aliases offscreen, so iOS's multisampled default framebuffer would only cost memory.
  return <GLView msaaSamples={0} style={{ width, height }} onContextCreate={handleContextCreate} />;
}
