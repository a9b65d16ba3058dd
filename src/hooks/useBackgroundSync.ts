import { useEffect } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { describeError } from '@/services/errorMessages';
import { flushActionQueue } from '@/services/modelActions';
import { resumeAllUploads } from '@/services/upload';
import { useIsOnline } from './useIsOnline';

const QUEUE_RETRY_INTERVAL_MS = 15_000;

/** While online, sends the actions queued offline. On reconnecting, also resumes interrupted uploads. */
export function useBackgroundSync(): void {
  const session = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    function flushQueue(): void {
      void flushActionQueue(session, ({ action, modelName }, error) =>
        showToast(`Couldn't ${action.type} “${modelName}”. ${describeError(error)}`, 'danger'),
      );
    }
    resumeAllUploads(session);
    flushQueue();
    const timer = setInterval(flushQueue, QUEUE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session, isOnline, showToast]);
}
