import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import type { PlatformServices } from '@/platform/types';

/** The dependencies of the services, valid for one signed-in session. */
export interface ServiceContext {
  userId: string;
  client: ApiClient;
  queryClient: QueryClient;
  platform: PlatformServices;
}
