import { createFakeAdapters } from '@dev/fakes/fakeAdapters';

import { createAppLockStore } from './appLock';

describe('createAppLockStore', () => {
  it.each([
    ['background', 29_999, false],
    ['background', 30_000, true],
    ['background', -60_000, true],
    ['inactive', 60_000, false],
  ])('after being %s for %i ms sets isLocked to %s', (status, elapsedMs, expectedIsLocked) => {
    const adapters = createFakeAdapters();
    const store = createAppLockStore(adapters, false);

    store.getState().handleAppStatus(status);
    adapters.clock.advanceTime(elapsedMs);
    store.getState().handleAppStatus('active');

    expect(store.getState().isLocked).toBe(expectedIsLocked);
  });

  it('unlocks on a device whose passcode has been removed', async () => {
    const adapters = createFakeAdapters();
    jest.spyOn(adapters.deviceAuthenticator, 'isAvailable').mockResolvedValue(false);
    jest.spyOn(adapters.deviceAuthenticator, 'authenticate').mockResolvedValue(false);
    const store = createAppLockStore(adapters, true);

    await store.getState().requestUnlock();

    expect(store.getState().isLocked).toBe(false);
  });

  it('does not lock again after a slow passcode entry in another activity', async () => {
    const adapters = createFakeAdapters();
    const store = createAppLockStore(adapters, true);
    jest.spyOn(adapters.deviceAuthenticator, 'authenticate').mockImplementation(async () => {
      store.getState().handleAppStatus('background');
      adapters.clock.advanceTime(45_000);
      return true;
    });

    await store.getState().requestUnlock();
    store.getState().handleAppStatus('active');

    expect(store.getState().isLocked).toBe(false);
  });
});
