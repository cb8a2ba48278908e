import { v4 as uuidv4 } from 'uuid';

import type { SqlExecutor } from '@/database/types';
import { createEmitter } from '@/domain/emitter';
import { toDeviceDate, type LocalDateTime } from '@/domain/time/localTime';
import type {
  AppStatus,
  DevicePreferences,
  PickedFile,
  PlatformAdapters,
  StoredSession,
  TimePicker,
} from '@/platform/types';

import { createFakeNotifier } from './fakeNotifier';

/** A Wednesday. */
const DEFAULT_NOW = '2027-03-17T10:20';

const DEVICE_PREFERENCES: DevicePreferences = {
  locale: 'en-IE',
  uses24HourClock: true,
  weekStart: 1,
  defaultCurrency: 'EUR',
};

function createFakeClock() {
  let nowMs = toDeviceDate(DEFAULT_NOW).getTime();
  return {
    getNow: () => new Date(nowMs),
    setLocalTime(localNow: LocalDateTime) {
      nowMs = toDeviceDate(localNow).getTime();
    },
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
  };
}

function createFakeTokenStore() {
  let storedSession: StoredSession | null = null;
  return {
    getSession: async () => storedSession,
    async setSession(session: StoredSession | null) {
      storedSession = session;
    },
  };
}

function createFakeConnectivity() {
  const emitter = createEmitter<boolean>();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    subscribe: emitter.subscribe,
    setConnected(value: boolean) {
      isConnected = value;
      return emitter.emit(value);
    },
  };
}

function createFakeFileAccess() {
  const sharedFiles: { fileName: string; text: string }[] = [];
  let pickedFile: PickedFile | undefined;
  return {
    sharedFiles,
    async shareFile(fileName: string, chunks: readonly string[]) {
      sharedFiles.push({ fileName, text: chunks.join('') });
    },
    pickFile: async () => pickedFile,
    setPickedFile(text: string, sizeBytes = text.length) {
      pickedFile = { name: 'backup.json', sizeBytes, readText: async () => text };
    },
  };
}

/** In-memory adapters with a fixed clock. Each also has the methods that a test drives it with. */
export function createFakeAdapters(sqlExecutor: SqlExecutor) {
  return {
    sqlExecutor,
    clock: createFakeClock(),
    idGenerator: { generateId: () => uuidv4() },
    localization: { getPreferences: () => DEVICE_PREFERENCES },
    haptics: { playSelection() {}, playImpact() {}, playSuccess() {} },
    clipboard: { async copyText() {} },
    appLifecycle: createEmitter<AppStatus>(),
    // A dialog needs no React Native import, so these adapters also load in plain Node.
    timePicker: { type: 'dialog', pickTime: async () => undefined } as TimePicker,
    notifier: createFakeNotifier(),
    tokenStore: createFakeTokenStore(),
    deviceAuthenticator: {
      isAvailable: async () => true,
      authenticate: async () => true,
      async setPreviewHidden() {},
    },
    fileAccess: createFakeFileAccess(),
    connectivity: createFakeConnectivity(),
    backgroundScheduler: { async registerPeriodicTask() {} },
  } satisfies PlatformAdapters;
}
