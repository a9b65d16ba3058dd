import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { createCheckout, getCredits } from '@/api/credits';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/api/types';
import { useSession } from '@/contexts/SessionContext';
import { useErrorToast } from './useErrorToast';

/** The payment notification can reach the server after the user is back, so the balance is polled for a while. */
const PAYMENT_POLL_INTERVAL_MS = 5000;
const PAYMENT_POLL_DURATION_MS = 10 * 60_000;

export function useCredits() {
  const { client, queryClient, platform } = useSession();

  const checkout = useMutation({
    async mutationFn(_request: { balanceBefore: number }) {
      const { checkoutUrl } = await createCheckout(client);
      await platform.openUrl(checkoutUrl);
    },
    onError: useErrorToast(),
  });

  const query = useInfiniteQuery({
    queryKey: queryKeys.credits,
    async queryFn({ pageParam }) {
      const page = await getCredits(client, pageParam);
      queryClient.setQueryData<Account>(queryKeys.account, account => account && { ...account, credits: page.balance });
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    staleTime: 0,
    refetchInterval({ state }) {
      const isAwaitingPayment =
        checkout.isSuccess &&
        checkout.variables.balanceBefore === state.data?.pages[0].balance &&
        Date.now() - checkout.submittedAt < PAYMENT_POLL_DURATION_MS;
      return isAwaitingPayment && PAYMENT_POLL_INTERVAL_MS;
    },
  });

  return { query, checkout };
}
