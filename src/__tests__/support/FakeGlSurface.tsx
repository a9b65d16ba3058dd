import { useEffect, useEffectEvent } from 'react';
import type { GlSurfaceProps } from '@/platform/glSurface';
import { RecordingGl } from '../../../dev/platform/RecordingGl';
import { restrictToExpoGl } from '../../../dev/platform/restrictToExpoGl';

/** Returns a recording context that throws on what expo-gl lacks. */
export function createRecordingGl() {
  const recorder = new RecordingGl();
  restrictToExpoGl(recorder.surface.gl);
  return recorder;
}

export function FakeGlSurface({ onContextCreate }: GlSurfaceProps) {
  const reportContext = useEffectEvent(onContextCreate);
  useEffect(() => reportContext(createRecordingGl().surface), []);
  return null;
}
