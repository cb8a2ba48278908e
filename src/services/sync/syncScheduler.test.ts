import { ApiError } from '@/api/apiErrors';
import { createTestContext } from '@dev/testing/testContext';

import { startSyncScheduler } from './syncScheduler';

let context, pullRecords, stopScheduler;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestContext({ isSignedIn: true });
  stopScheduler = startSyncScheduler(context);
  await context.sync.waitForPull();
  pullRecords = jest.spyOn(context.api.sync, 'pullRecords');
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  stopScheduler();
  Math.random.mockRestore();
  jest.useRealTimers();
});

async function countSyncsAfter(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return pullRecords.mock.calls.length;
}

async function failSyncs(details) {
  pullRecords.mockRejectedValue(new ApiError(details));
  await context.sync.syncNow();
  pullRecords.mockClear();
}

describe('startSyncScheduler', () => {
  it('syncs once after a burst of local changes', async () => {
    await context.seedRecord('note', { body: 'First' });
    await jest.advanceTimersByTimeAsync(1000);
    await context.seedRecord('note', { body: 'Second' });

    expect(await countSyncsAfter(1000)).toBe(0);
    expect(await countSyncsAfter(10_000)).toBe(1);
  });

  it('syncs every minute in the foreground', async () => {
    expect(await countSyncsAfter(3 * 60_000)).toBe(3);
  });

  it('pauses in the background and syncs on resume', async () => {
    await context.adapters.appLifecycle.emit('background');
    expect(await countSyncsAfter(10 * 60_000)).toBe(0);

    await context.adapters.appLifecycle.emit('active');

    expect(await countSyncsAfter(0)).toBe(1);
  });

  it('sends a pending change at once when the app moves to the background', async () => {
    await context.seedRecord('note', { body: 'Last' });

    await context.adapters.appLifecycle.emit('background');

    expect(await countSyncsAfter(0)).toBe(1);
  });

  it('sends no request while offline and syncs on reconnection', async () => {
    await context.adapters.connectivity.setConnected(false);
    expect(await countSyncsAfter(10 * 60_000)).toBe(0);

    await context.adapters.connectivity.setConnected(true);

    expect(await countSyncsAfter(0)).toBe(1);
  });

  it('doubles the delay after each 503, up to five minutes', async () => {
    await failSyncs({ status: 503 });

    for (const [index, delaySec] of [4, 8, 16, 32, 64, 128, 256, 300, 300].entries()) {
      expect(await countSyncsAfter(delaySec * 1000 - 1)).toBe(index);
      expect(await countSyncsAfter(1)).toBe(index + 1);
    }
  });

  it('shortens the delay by up to half at random', async () => {
    Math.random.mockReturnValue(0);
    await failSyncs({ status: 503 });

    expect(await countSyncsAfter(2000)).toBe(1);
  });

  it('waits for Retry-After after a 429, despite a local change', async () => {
    await failSyncs({ status: 429, retryAfterMs: 30_000 });
    await context.seedRecord('note', { body: 'Queued' });

    expect(await countSyncsAfter(30_000)).toBe(0);
    expect(await countSyncsAfter(4000)).toBe(1);
  });
});
