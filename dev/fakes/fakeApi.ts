import type { AppApi } from '@/api/createApi';

export function createFakeApi(): AppApi {
  return { checkHealth: async () => true };
}
