import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getAccount } from '@/api/account';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/api/types';
import { useSession } from '@/contexts/SessionContext';

export function useAccount(): UseQueryResult<Account> {
  const { client } = useSession();
  return useQuery({ queryKey: queryKeys.account, queryFn: () => getAccount(client) });
}
