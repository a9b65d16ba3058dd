import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { usePlatform } from '@/contexts/PlatformContext';
import { receiveFile } from '@/services/packageImport';
import type { ActiveSession } from '@/services/session';
import { restoreDeviceState } from '@/services/startup';

/** Restores the device's state and subscribes to system events. Returns null until the first screen can render. */
export function useStartup(apiUrl: string): { session: ActiveSession | null } | null {
  const platform = usePlatform();
  const { showBoundary } = useErrorBoundary();
  const [startup, setStartup] = useState<{ session: ActiveSession | null } | null>(null);

  useEffect(() => platform.connectivity.subscribe(isOnline => onlineManager.setOnline(isOnline)), [platform]);
  useEffect(() => platform.foreground.subscribe(isActive => focusManager.setFocused(isActive)), [platform]);

  useEffect(() => {
    restoreDeviceState(platform, apiUrl)
      .then(session => setStartup({ session }), showBoundary)
      .finally(() => platform.hideLaunchScreen());
  }, [platform, apiUrl, showBoundary]);

  useEffect(() => {
    if (startup) {
      return platform.incomingFiles.subscribe(file => void receiveFile(platform.files, file));
    }
  }, [platform, startup]);

  return startup;
}
