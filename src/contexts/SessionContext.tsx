import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { createApiClient, type ApiClient } from '@/api/client';
import type { Session } from '@/api/types';
import { writeCredentials, type StoredCredentials } from '@/services/credentials';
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
  initialCredentials: StoredCredentials | null;
  children: ReactNode;
}

/** Each session has its own query cache, and remounts `children`, so that no state passes from one user to the next. */
export function SessionProvider({ apiUrl, initialCredentials, children }: SessionProviderProps) {
  const platform = usePlatform();
  const [credentials, setCredentials] = useState(initialCredentials);
  const [endReason, setEndReason] = useState<SessionEndReason | null>(null);
  const [anonymousQueryClient] = useState(createQueryClient);

  const session = useMemo(
    () =>
      credentials &&
      openSession(platform, apiUrl, credentials, reason => {
        setCredentials(null);
        setEndReason(reason);
      }),
    [platform, apiUrl, credentials],
  );

  const authState = useMemo<AuthState>(
    () => ({
      session,
      endReason,
      anonymousClient: createApiClient(apiUrl),
      async signIn({ accessToken, user }) {
        const newCredentials = { accessToken, userId: user.id, email: user.email };
        await writeCredentials(platform.keychain, newCredentials);
        setCredentials(newCredentials);
      },
    }),
    [session, endReason, apiUrl, platform],
  );

  return (
    <SessionContext value={authState}>
      {session ? (
        <PersistQueryClientProvider
          client={session.queryClient}
          persistOptions={session.persistOptions}
          onSuccess={() => session.queryClient.invalidateQueries({ refetchType: 'none' })}
        >
          {children}
        </PersistQueryClientProvider>
      ) : (
        <QueryClientProvider client={anonymousQueryClient}>{children}</QueryClientProvider>
      )}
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
