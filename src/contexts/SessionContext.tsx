import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { createApiClient, type ApiClient } from '@/api/client';
import type { Session } from '@/api/types';
import { writeCredentials } from '@/services/credentials';
import { createQueryClient } from '@/services/queryClient';
import { openSession, type ActiveSession, type SessionEndReason } from '@/services/session';
import { usePlatform } from './PlatformContext';

interface AuthState {
  session: ActiveSession | null;
  /** Why the previous session ended, if one has ended since launch. */
  endReason: SessionEndReason | null;
  /** Sends no token. */
  anonymousClient: ApiClient;
  signIn(response: Session): Promise<void>;
}

const SessionContext = createContext<AuthState | null>(null);

interface SessionProviderProps {
  apiUrl: string;
  initialSession: ActiveSession | null;
  children: ReactNode;
}

/** Each session has its own query cache, and remounts `children`, so that no state passes from one user to the next. */
export function SessionProvider({ apiUrl, initialSession, children }: SessionProviderProps) {
  const platform = usePlatform();
  const [session, setSession] = useState(initialSession);
  const [endReason, setEndReason] = useState<SessionEndReason | null>(null);
  const queryClient = useMemo(() => session?.queryClient ?? createQueryClient(), [session]);

  useEffect(() => {
    void session?.closed.then(reason => {
      setSession(null);
      setEndReason(reason);
    });
  }, [session]);

  const authState = useMemo<AuthState>(
    () => ({
      session,
      endReason,
      anonymousClient: createApiClient(apiUrl),
      async signIn({ accessToken, user }) {
        const credentials = { accessToken, userId: user.id, email: user.email };
        await writeCredentials(platform.keychain, credentials);
        setSession(await openSession(platform, apiUrl, credentials));
      },
    }),
    [session, endReason, apiUrl, platform],
  );

  return (
    <SessionContext value={authState}>
      <QueryClientProvider key={session?.userId} client={queryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

export function useAuthState(): AuthState {
  const authState = useContext(SessionContext);
  if (!authState) {
    throw new Error('useAuthState requires a SessionProvider');
  }
  return authState;
}

export function useSession(): ActiveSession {
  const { session } = useAuthState();
  if (!session) {
    throw new Error('useSession requires a signed-in user');
  }
  return session;
}
