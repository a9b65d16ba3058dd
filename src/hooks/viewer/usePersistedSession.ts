import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { usePlatform } from '@/contexts/PlatformContext';
import { useToast } from '@/contexts/ToastContext';
import type { Manifest } from '@/domain/manifest';
import type { ViewerState } from '@/domain/viewer/viewerState';
import { ViewerSession } from '@/store/ViewerSession';
import { saveViewerState } from '@/store/viewerStateStore';
import { useTheme } from '@/theme';
import { canvasPalettes } from '@/theme/viewerTokens';

const SAVE_DELAY_MS = 400;

/** Creates the session of a model, and saves its state after each change, on backgrounding and on close. */
export function usePersistedSession(modelId: string, manifest: Manifest, initialState: ViewerState): ViewerSession {
  const { foreground } = usePlatform();
  const showToast = useToast();
  const colors = canvasPalettes[useTheme().scheme];
  const isMotionReduced = useReducedMotion();
  const [session] = useState(() => new ViewerSession(manifest, initialState, colors));

  useEffect(() => {
    session.viewport.setColors(colors);
    session.viewport.rig.reducedMotion = isMotionReduced;
  }, [session, colors, isMotionReduced]);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function savePendingState(): void {
      if (timeout !== undefined) {
        clearTimeout(timeout);
        timeout = undefined;
        saveViewerState(modelId, session.getViewerState()).catch(() =>
          showToast("This view couldn't be saved", 'danger'),
        );
      }
    }
    function scheduleSave(): void {
      clearTimeout(timeout);
      timeout = setTimeout(savePendingState, SAVE_DELAY_MS);
    }

    const subscriptions = [
      session.store.subscribe(scheduleSave),
      session.viewport.subscribeToCamera(() => session.scene.mode !== 'orbit' && scheduleSave()),
      foreground.subscribe(savePendingState),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      savePendingState();
    };
  }, [session, modelId, foreground, showToast]);

  return session;
}
