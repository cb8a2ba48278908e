import type { AppApi } from '@/api/createApi';

import { createFakeAgentApi } from './fakeAgentApi';
import { createFakeAuthApi } from './fakeAuthApi';
import { createFakeSyncApi } from './fakeSyncApi';

export const TEST_CREDENTIALS = { email: 'you@example.com', password: 'correct horse' };

export function createFakeApi() {
  return {
    hasServer: true,
    auth: createFakeAuthApi(),
    sync: createFakeSyncApi(),
    agent: createFakeAgentApi(),
  } satisfies AppApi;
}
