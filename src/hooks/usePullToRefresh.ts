import { useState } from 'react';
import { useToast } from '@/contexts/ToastContext';
import { useIsOnline } from './useIsOnline';

/** Returns list props that show the spinner for a pull only, not for background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();
  const showToast = useToast();

  function onRefresh(): void {
    if (isOnline) {
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    } else {
      showToast('Connect to refresh.');
    }
  }

  return { refreshing: refreshing && isOnline, onRefresh };
}
