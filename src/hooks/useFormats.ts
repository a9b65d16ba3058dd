import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listFormats } from '@/api/formats';
import { queryKeys } from '@/api/queryKeys';
import type { FormatList } from '@/api/types';
import { useSession } from '@/contexts/SessionContext';

export function useFormats(): UseQueryResult<FormatList> {
  const { client } = useSession();
  return useQuery({ queryKey: queryKeys.formats, queryFn: () => listFormats(client) });
}
