import { getDeviceValue, setDeviceValue, type DeviceValue } from '@/database/deviceValues';

import type { CoreServices } from '../coreServices';
import { executeCommand } from '../executeCommand';

// Android can prompt again after a refusal, so the system's state alone would repeat the prompt.
const HAS_REQUESTED_PERMISSION: DeviceValue<boolean> = {
  key: 'hasRequestedNotificationPermission',
  defaultValue: false,
};

async function requestPermission(services: CoreServices): Promise<void> {
  await services.adapters.notifier.requestPermission();
  await executeCommand(services, (tx) => setDeviceValue(tx, HAS_REQUESTED_PERMISSION, true));
}

export async function areNotificationsRefused({
  adapters,
  database,
}: CoreServices): Promise<boolean> {
  const permission = await adapters.notifier.getPermission();
  if (permission !== 'undetermined') return permission === 'denied';
  return getDeviceValue(database.reader, HAS_REQUESTED_PERMISSION);
}

/** Shows the system prompt the first time that a notification needs it. */
export async function requestPermissionOnce(services: CoreServices): Promise<void> {
  if ((await services.adapters.notifier.getPermission()) === 'granted') return;
  if (!(await areNotificationsRefused(services))) await requestPermission(services);
}

/** The banner's action: prompts again where the system allows it, and otherwise opens its settings. */
export async function enableNotifications(services: CoreServices): Promise<void> {
  const { notifier } = services.adapters;
  if ((await notifier.getPermission()) === 'undetermined') await requestPermission(services);
  else await notifier.openSettings();
}
