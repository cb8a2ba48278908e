import { SETTINGS_ID, type Settings } from '@/domain/settings';

import { getRecord } from '../readRecords';
import type { DatabaseHandle } from '../types';

export function getSettings(db: DatabaseHandle): Promise<Settings> {
  return getRecord(db, 'settings', SETTINGS_ID);
}
