import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { createSession, isServerReachable, requestSignInCode } from '@/api/auth';
import { queryKeys } from '@/api/queryKeys';
import type { SessionRequest } from '@/api/types';
import { useAuthState } from '@/contexts/SessionContext';

const REACHABILITY_INTERVAL_MS = 5000;

/** True until a request fails. An unreachable server is checked again periodically. */
export function useIsServerReachable(): boolean {
  const { anonymousClient } = useAuthState();
  const { data } = useQuery({
    queryKey: queryKeys.serverReachability,
    queryFn: () => isServerReachable(anonymousClient),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data === false && REACHABILITY_INTERVAL_MS,
  });
  return data !== false;
}

/** Emails a code to an address. `resendTime` is in milliseconds since the Unix epoch. */
export function useRequestSignInCode(): UseMutationResult<{ resendTime: number }, Error, string> {
  const { anonymousClient } = useAuthState();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(email: string) {
      const { resendAfterSeconds } = await requestSignInCode(anonymousClient, email);
      return { resendTime: Date.now() + resendAfterSeconds * 1000 };
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.serverReachability }),
  });
}

export function useCreateSession(): UseMutationResult<void, Error, SessionRequest> {
  const { anonymousClient, signIn } = useAuthState();
  return useMutation({ mutationFn: async request => signIn(await createSession(anonymousClient, request)) });
}
