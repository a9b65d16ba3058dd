import { onlineManager } from '@tanstack/react-query';
import { hasErrorCode, isTransientError } from '@/api/client';
import { deleteModel, renameModel, retryJob } from '@/api/models';
import {
  enqueueAction,
  findNextAction,
  isSupersededBy,
  removeQueuedActions,
  type ModelAction,
  type QueuedAction,
} from '@/store/actionQueueStore';
import { renameDeviceModel } from '@/store/deviceIndexStore';
import { createKeyedMutex } from '@/utils/mutex';
import type { ServiceContext } from './context';
import type { LibraryModel } from './library';
import { cacheModel, removeCachedModel } from './modelCache';
import { removeModelData } from './offlineCopies';
import { discardUpload } from './upload';

/** Keeps the requests of one user in the order of their actions, keyed by user ID. */
const withUserLock = createKeyedMutex();

async function sendAction({ client, queryClient }: ServiceContext, { modelId, action }: QueuedAction): Promise<void> {
  switch (action.type) {
    case 'rename':
      cacheModel(queryClient, await renameModel(client, modelId, action.name));
      break;
    case 'retry':
      cacheModel(queryClient, await retryJob(client, modelId, action.idempotencyKey, action.rootPath));
      break;
    case 'delete':
      await deleteModel(client, modelId);
      removeCachedModel(queryClient, modelId);
      break;
  }
}

/**
 * Applies `action` on the server, or queues it while offline, and then on the device.
 * Rejects, leaving the model unchanged, if the server is unreachable or refuses.
 */
export async function performAction(
  context: ServiceContext,
  model: LibraryModel,
  action: ModelAction,
): Promise<'completed' | 'queued'> {
  const request = { userId: context.userId, modelId: model.id, modelName: model.name, action };
  const isOnServer = model.origin === 'upload';
  const mustQueue = isOnServer && !onlineManager.isOnline();

  if (action.type === 'delete') {
    discardUpload(context, model.id);
  }
  if (mustQueue) {
    await enqueueAction(request);
  } else if (isOnServer) {
    await withUserLock(context.userId, async () => {
      await sendAction(context, request);
      await removeQueuedActions(queued => isSupersededBy(queued, request));
    });
  }

  if (action.type === 'rename') {
    await renameDeviceModel(model.id, action.name);
  } else if (action.type === 'delete') {
    await removeModelData(context.platform.files, model);
  }
  return mustQueue ? 'queued' : 'completed';
}

/** Sends the user's queued actions in order. Stops at a transient failure, and drops an action that is refused. */
export function flushActionQueue(
  context: ServiceContext,
  onRefused: (queued: QueuedAction, error: unknown) => void,
): Promise<void> {
  return withUserLock(context.userId, async () => {
    for (let next = findNextAction(context.userId); next; next = findNextAction(context.userId)) {
      try {
        await sendAction(context, next);
      } catch (error) {
        if (isTransientError(error) || hasErrorCode(error, 'UNAUTHORIZED')) {
          return;
        }
        onRefused(next, error);
      }
      await removeQueuedActions(queued => queued === next);
    }
  });
}
