import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from '@/components/common/ToastProvider';
import { ImportFailureDialog } from '@/components/library/ImportFailureDialog';
import { PlatformContext } from '@/contexts/PlatformContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { ThemeProvider } from '@/contexts/ThemeProvider';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformServices } from '@/platform/types';
import { CrashScreen } from '@/screens/CrashScreen';

interface AppProps {
  platform: PlatformServices;
  apiUrl: string;
  /** Rendered below the screens, inside every provider. */
  children?: ReactNode;
}

function AppContent({ apiUrl, children }: Omit<AppProps, 'platform'>) {
  const startup = useStartup(apiUrl);
  if (!startup) {
    return null;
  }
  return (
    <ToastProvider>
      <SessionProvider apiUrl={apiUrl} initialSession={startup.session}>
        <RootNavigator />
        <ImportFailureDialog />
        {children}
      </SessionProvider>
    </ToastProvider>
  );
}

export function App({ platform, ...contentProps }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AppContent {...contentProps} />
            </ErrorBoundary>
          </ThemeProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
