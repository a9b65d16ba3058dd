import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Scene } from '@/domain/viewer/scene';
import type { ViewerSession } from '@/store/ViewerSession';

export const ViewerSessionContext = createContext<ViewerSession | null>(null);

export function useViewerSession(): ViewerSession {
  const session = useContext(ViewerSessionContext);
  if (!session) {
    throw new Error('useViewerSession requires a ViewerSessionContext provider');
  }
  return session;
}

/** Subscribes to a part of the open model's state. selector must return a stable value. */
export function useScene<Value>(selector: (scene: Scene) => Value): Value {
  return useStore(useViewerSession().store, selector);
}
