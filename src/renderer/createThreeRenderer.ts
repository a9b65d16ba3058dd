import { WebGLRenderer, type WebGLRendererParameters } from 'three';
import type { GlSurfaceHandle } from './glContext';

export function createThreeRenderer({ gl }: GlSurfaceHandle): WebGLRenderer {
  // three expects a DOM canvas to resize and to listen to. The surface sizes itself and reports its own context loss.
  const canvas: object = { style: {}, addEventListener() {}, removeEventListener() {} };
  const renderer = new WebGLRenderer({ canvas, context: gl as object } as WebGLRendererParameters);
  renderer.autoClear = false;
  renderer.sortObjects = false;
  renderer.setClearColor(0x000000, 0);
  // By default three only logs this, which would leave a blank canvas.
  renderer.debug.onShaderError = () => {
    throw new Error('a shader program failed to compile or link');
  };
  return renderer;
}
