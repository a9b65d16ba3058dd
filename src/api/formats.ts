import type { ApiClient } from './client';
import type { FormatList } from './types';

export async function listFormats(client: ApiClient): Promise<FormatList> {
  return (await client.get<FormatList>('/formats')).data;
}
