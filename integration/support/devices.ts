import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { runInThisContext } from 'node:vm';

import { createApi } from '@/api/createApi';
import { listRecords } from '@/database/readRecords';
import { registerUser, signIn } from '@/services/account/accountActions';
import { buildSyncStatus, readStoredSyncStatus } from '@/services/sync/syncStatus';
import { createTestContext } from '@dev/testing/testContext';

// jest-expo replaces the global fetch with Expo's, whose native module is a mock.
const nodeFetch = runInThisContext('fetch');

let server, apiUrl;

beforeAll(async () => {
  server = fork('dev/testMain.ts', {
    cwd: 'server',
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, PORT: '0' },
  });
  [{ apiUrl }] = await once(server, 'message');
});

afterAll(async () => {
  if (server.kill()) await once(server, 'exit');
});

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse' };
}

/** `network.onResponse` runs after the server has answered. Throwing in it loses the response. */
export function createRealApi(network = {}) {
  async function fetch(request) {
    if (network.isUnreachable) throw new TypeError('Network request failed');
    const response = await nodeFetch(request);
    await network.onResponse?.(new URL(request.url).pathname);
    return response;
  }
  return createApi({ baseUrl: apiUrl, fetch });
}

/** The app's real services on their own SQLite database, connected to the real server. */
export async function createDevice() {
  const network = {};
  return { ...(await createTestContext({ api: createRealApi(network) })), network };
}

/** Returns synced devices that are signed in to one new account. */
export async function createSignedInDevices(deviceCount, credentials = createCredentials()) {
  const devices = [];
  while (devices.length < deviceCount) {
    const device = await createDevice();
    await (devices.length === 0 ? registerUser : signIn)(device, credentials);
    await device.sync.syncNow();
    devices.push(device);
  }
  return devices;
}

export function interceptNextResponse({ network }, path, callback) {
  network.onResponse = (responsePath) => {
    if (responsePath !== path) return undefined;
    network.onResponse = undefined;
    return callback();
  };
}

export function dropResponse() {
  throw new TypeError('Network request failed');
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync.syncNow();
}

export async function getSyncStatus({ db, session, sync }) {
  const stored = await readStoredSyncStatus(db);
  return buildSyncStatus({
    ...stored,
    hasServer: true,
    user: session.getSession(),
    activity: sync.getActivity(),
  });
}

export async function listNoteBodies({ db }) {
  return (await listRecords(db, 'note')).map(({ body }) => body).sort();
}

export async function listServerRecords({ api, session }, type) {
  const { records } = await session.sendAuthenticated((token) => api.sync.pullRecords(token, {}));
  return records.filter((entry) => entry.type === type).map(({ record }) => record);
}
