import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { GlSurfaceProps } from '@/platform/glSurface';
import { emulatePinchWithWheel } from './emulatePinchWithWheel';
import { restrictToExpoGl } from './restrictToExpoGl';

/** A canvas in place of expo-gl's view. Like Android, it answers a lost context with a new one. */
export function CanvasGlSurface({ width, height, onContextCreate }: GlSurfaceProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [lossCount, setLossCount] = useState(0);
  const reportContext = useEffectEvent(onContextCreate);

  useEffect(() => {
    const canvas = canvasRef.current;
    const gl = canvas?.getContext('webgl2', { antialias: false, depth: false, preserveDrawingBuffer: true });
    if (!canvas || !gl) {
      throw new Error('the browser provides no WebGL 2 context');
    }
    const replaceCanvas = () => setLossCount(lossCount + 1);
    canvas.addEventListener('webglcontextlost', replaceCanvas);
    emulatePinchWithWheel(canvas);
    reportContext({
      gl: restrictToExpoGl(gl),
      flushCommands: () => gl.flush(),
      presentFrame: () => gl.flush(),
      captureFrame: async () => canvas.toDataURL(),
    });
    return () => canvas.removeEventListener('webglcontextlost', replaceCanvas);
  }, [lossCount]);

  return (
    <canvas
      key={lossCount}
      ref={canvasRef}
      width={Math.floor(width * PixelRatio.get())}
      height={Math.floor(height * PixelRatio.get())}
      style={{ width, height }}
    />
  );
}
