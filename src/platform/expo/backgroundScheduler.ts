import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundScheduler } from '../types';

const TASK_NAME = 'tessera-periodic-work';
const MINIMUM_INTERVAL_MIN = 15;

/** Must run while the bundle loads, because the system can start the task without the UI. */
export function defineBackgroundTask(runWork: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    runWork().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export const backgroundScheduler: BackgroundScheduler = {
  registerPeriodicTask: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
};
