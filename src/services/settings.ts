import { findStoredRecord } from '@/database/readRecords';
import { getSettings } from '@/database/repositories/settingsRepository';
import type { WriteTransaction } from '@/database/types';
import { importRecords } from '@/database/write/storeRecords';
import { buildRecord, insertGeneratedRecord, updateRecord } from '@/database/write/writeRecords';
import { SETTINGS_ID, type RegionalSettings, type SettingsFields } from '@/domain/settings';
import { EPOCH } from '@/domain/time/localTime';

export async function ensureSettings(
  tx: WriteTransaction,
  deviceSettings: RegionalSettings,
): Promise<void> {
  await insertGeneratedRecord(tx, 'settings', deviceSettings, SETTINGS_ID);
}

/** Stores the welcome's choices as generated, so synced or restored settings replace them. */
export async function setInitialSettings(
  tx: WriteTransaction,
  choices: RegionalSettings,
): Promise<void> {
  const stored = await findStoredRecord(tx.db, 'settings', SETTINGS_ID);
  if (stored && stored.updatedAt !== EPOCH) return;
  const settings = { ...buildRecord(tx, 'settings', choices, SETTINGS_ID), updatedAt: EPOCH };
  await importRecords(tx, 'settings', [settings]);
}

export async function updateSettings(
  tx: WriteTransaction,
  changes: Partial<SettingsFields>,
): Promise<void> {
  await updateRecord(tx, 'settings', SETTINGS_ID, changes);
}

/** Merges with the stored group, so that two changes in quick succession both apply. */
export async function updateSettingsGroup<
  Key extends 'notify' | 'defaultViews' | 'calendarFilters',
>(tx: WriteTransaction, key: Key, changes: Partial<SettingsFields[Key]>): Promise<void> {
  await updateSettings(tx, { [key]: { ...(await getSettings(tx.db))[key], ...changes } });
}
