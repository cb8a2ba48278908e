import { getDeviceValue, setDeviceValue, type DeviceValue } from '@/database/deviceValues';

import { useRunCommand } from './useCommand';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the stored value (undefined while it loads) and its setter. */
export function useDeviceValue<Value>(definition: DeviceValue<Value>) {
  const runCommand = useRunCommand();
  const { data } = useDatabaseQuery({
    key: ['deviceValue', definition.key],
    topics: ['device_value'],
    read: (db) => getDeviceValue(db, definition),
  });
  const setValue = (value: Value) => runCommand((tx) => setDeviceValue(tx, definition, value));
  return [data, setValue] as const;
}
