import { getDeviceValue } from '@/database/deviceValues';
import { getSettings } from '@/database/repositories/settingsRepository';
import { IS_LOCK_ENABLED } from '@/services/appLock';
import { HAS_COMPLETED_WELCOME } from '@/services/firstLaunch';

import { useDatabaseQuery } from './useDatabaseQuery';

/** What must be known before the first screen is shown. */
export function useRootState() {
  return useDatabaseQuery({
    key: ['rootState'],
    topics: ['settings', 'device_value'],
    read: async (db) => ({
      settings: await getSettings(db),
      isLockEnabled: await getDeviceValue(db, IS_LOCK_ENABLED),
      hasCompletedWelcome: await getDeviceValue(db, HAS_COMPLETED_WELCOME),
    }),
  });
}
