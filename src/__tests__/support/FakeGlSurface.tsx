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

interface FakeGlSurfaceProps extends GlSurfaceProps {
  onRecorderCreate?: (recorder: RecordingGl) => void;
}

export function FakeGlSurface({ onContextCreate, onRecorderCreate }: FakeGlSurfaceProps) {
  const createContext = useEffectEvent(() => {
    const recorder = createRecordingGl();
    onRecorderCreate?.(recorder);
    onContextCreate(recorder.surface);
  });
  useEffect(() => createContext(), []);
  return null;
}
