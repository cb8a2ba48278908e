import { createTestContext } from '@dev/testing/testContext';

import { readStoredSyncStatus } from './syncStatus';

describe('readStoredSyncStatus', () => {
  it.each([
    { isSignedIn: true, pendingCount: 1 },
    { isSignedIn: false, pendingCount: 0 },
  ])(
    'reports $pendingCount pending after one change when isSignedIn is $isSignedIn',
    async ({ isSignedIn, pendingCount }) => {
      const { db, seedRecord } = await createTestContext({ isSignedIn });

      await seedRecord('note', { title: 'Idea' });

      expect(await readStoredSyncStatus(db)).toMatchObject({ pendingCount });
    },
  );
});
