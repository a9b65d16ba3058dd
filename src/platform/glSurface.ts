import type { GlSurfaceHandle } from '@/renderer/glContext';

/** A view with a WebGL 2 context. Its drawing buffer has one pixel per device pixel. */
export interface GlSurfaceProps {
  /** In points. */
  width: number;
  height: number;
  /** Called again with a new context after the system has destroyed the previous one, with all its objects. */
  onContextCreate: (surface: GlSurfaceHandle) => void;
}
