import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { usePlatform } from '@/contexts/PlatformContext';
import type { StoredCredentials } from '@/services/credentials';
import { receiveFile } from '@/services/packageImport';
import { restoreDeviceState } from '@/services/startup';

/** Restores the device's state and subscribes to system events. Returns null until the first screen can render. */
export function useStartup(): { credentials: StoredCredentials | null } | null {
  const platform = usePlatform();
  const { showBoundary } = useErrorBoundary();
  const [startup, setStartup] = useState<{ credentials: StoredCredentials | null } | null>(null);

  useEffect(() => platform.connectivity.subscribe(isOnline => onlineManager.setOnline(isOnline)), [platform]);
  useEffect(() => platform.foreground.subscribe(isActive => focusManager.setFocused(isActive)), [platform]);

  useEffect(() => {
    restoreDeviceState(platform)
      .then(credentials => setStartup({ credentials }), showBoundary)
      .finally(() => platform.hideLaunchScreen());
  }, [platform, showBoundary]);

  useEffect(() => {
    if (startup) {
      return platform.incomingFiles.subscribe(file => void receiveFile(platform.files, file));
    }
  }, [platform, startup]);

  return startup;
}
