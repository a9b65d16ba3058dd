import { useCallback, useEffect, useState } from 'react';
import { useToast } from '@/contexts/ToastContext';
import type { ViewerState } from '@/domain/viewer/viewerState';
import { saveViewerState } from '@/store/viewerStateStore';

/** Holds the state of a drawing or a document, and saves each change. */
export function useStoredViewerState(modelId: string, initialState: ViewerState) {
  const showToast = useToast();
  const [state, setState] = useState(initialState);

  useEffect(() => {
    if (state !== initialState) {
      saveViewerState(modelId, state).catch(() => showToast("This view couldn't be saved", 'danger'));
    }
  }, [modelId, state, initialState, showToast]);

  const updateState = useCallback((changes: Partial<ViewerState>) => setState(old => ({ ...old, ...changes })), []);
  return [state, updateState] as const;
}
