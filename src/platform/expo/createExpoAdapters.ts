import { randomUUID } from 'expo-crypto';

import type { PlatformAdapters } from '../types';
import { appLifecycle } from './appLifecycle';
import { backgroundScheduler } from './backgroundScheduler';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { deviceAuthenticator } from './deviceAuthenticator';
import { fileAccess } from './fileAccess';
import { haptics } from './haptics';
import { localization } from './localization';
import { createNotifier } from './notifier';
import { createSqlExecutor } from './sqlExecutor';
import { createTimePicker } from './timePicker';
import { tokenStore } from './tokenStore';

export function createExpoAdapters(): PlatformAdapters {
  return {
    sqlExecutor: createSqlExecutor(),
    clock: { getNow: () => new Date() },
    idGenerator: { generateId: () => randomUUID().toLowerCase() },
    localization,
    haptics,
    clipboard,
    appLifecycle,
    timePicker: createTimePicker(),
    notifier: createNotifier(),
    tokenStore,
    deviceAuthenticator,
    fileAccess,
    connectivity: createConnectivity(),
    backgroundScheduler,
  };
}
