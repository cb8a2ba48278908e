import { eq } from 'drizzle-orm';

import { deviceValues } from './schema/deviceTables';
import type { DatabaseHandle, WriteTransaction } from './types';
import { upsertRows } from './write/upsertRows';

/** A typed key for a JSON value that stays on this device. */
export type DeviceValue<Value> = { key: string; defaultValue: Value };

export async function getDeviceValue<Value>(
  db: DatabaseHandle,
  { key, defaultValue }: DeviceValue<Value>,
): Promise<Value> {
  const [row] = await db.select().from(deviceValues).where(eq(deviceValues.key, key));
  return row ? (JSON.parse(row.value) as Value) : defaultValue;
}

export async function setDeviceValue<Value>(
  tx: WriteTransaction,
  { key }: DeviceValue<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  await upsertRows(tx, deviceValues, [{ key, value: JSON.stringify(value) }]);
  tx.changedTopics.add('device_value');
}
