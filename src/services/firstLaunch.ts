import { setDeviceValue, type DeviceValue } from '@/database/deviceValues';
import type { WriteTransaction } from '@/database/types';

export const HAS_COMPLETED_WELCOME: DeviceValue<boolean> = {
  key: 'hasCompletedWelcome',
  defaultValue: false,
};

export function completeWelcome(tx: WriteTransaction): Promise<void> {
  return setDeviceValue(tx, HAS_COMPLETED_WELCOME, true);
}
