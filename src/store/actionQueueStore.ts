import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ModelAction =
  { type: 'rename'; name: string } | { type: 'retry'; idempotencyKey: string; rootPath?: string } | { type: 'delete' };

export interface QueuedAction {
  userId: string;
  modelId: string;
  modelName: string;
  action: ModelAction;
}

/** Actions taken offline, oldest first. A change to `QueuedAction` needs a new `version` and a `migrate`. */
export const useActionQueueStore = create(
  persist<{ queue: QueuedAction[] }>(() => ({ queue: [] }), {
    name: 'action-queue',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** A deletion makes all of a model's earlier actions obsolete, and any other action those of its own type. */
export function isSupersededBy(earlier: QueuedAction, later: QueuedAction): boolean {
  return (
    earlier.modelId === later.modelId && (later.action.type === 'delete' || later.action.type === earlier.action.type)
  );
}

export async function enqueueAction(added: QueuedAction): Promise<void> {
  await useActionQueueStore.setState(({ queue }) => ({
    queue: [...queue.filter(queued => !isSupersededBy(queued, added)), added],
  }));
}

export async function removeQueuedActions(predicate: (queued: QueuedAction) => boolean): Promise<void> {
  await useActionQueueStore.setState(({ queue }) => ({ queue: queue.filter(queued => !predicate(queued)) }));
}

export function findNextAction(userId: string): QueuedAction | undefined {
  return useActionQueueStore.getState().queue.find(queued => queued.userId === userId);
}
