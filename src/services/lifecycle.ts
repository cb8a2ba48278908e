import type { Unsubscribe } from '@/domain/emitter';

import type { AppServices } from './appServices';
import { runCatchUp } from './automations/catchUp';
import { startAutomationRunner } from './automations/runner';
import { logError } from './logError';
import { reconcileNotifications, startNotificationScheduler } from './notifications/scheduler';
import { startSyncScheduler } from './sync/syncScheduler';

/** Starts everything that reacts to changes and time while the UI is mounted. */
export function startForegroundWork(services: AppServices): Unsubscribe {
  services.adapters.backgroundScheduler
    .registerPeriodicTask()
    .catch((error) => logError('Registering the background task', error));
  const subscriptions = [
    startSyncScheduler(services),
    startAutomationRunner(services),
    startNotificationScheduler(services),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** One periodic run without the UI. The system may never start it, so nothing depends on it. */
export async function runBackgroundWork(services: AppServices): Promise<void> {
  await services.sync.syncNow();
  await runCatchUp(services);
  await reconcileNotifications(services, { canPrompt: false });
}
