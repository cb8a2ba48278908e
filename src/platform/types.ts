import type { ComponentType } from 'react';

import type { SqlExecutor } from '@/database/types';
import type { Unsubscribe } from '@/domain/emitter';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
} from '@/domain/notifications/notification';
import type { RegionalSettings } from '@/domain/settings';
import type { LocalTime } from '@/domain/time/localTime';

export type Clock = { getNow(): Date };

export type IdGenerator = { generateId(): string };

export type DevicePreferences = RegionalSettings & { locale: string; uses24HourClock: boolean };

export type Localization = { getPreferences(): DevicePreferences };

export type Haptics = { playSelection(): void; playImpact(): void; playSuccess(): void };

export type Clipboard = { copyText(text: string): Promise<void> };

export type AppStatus = 'active' | 'inactive' | 'background';

export type AppLifecycle = { subscribe(listener: (status: AppStatus) => void): Unsubscribe };

export type TimeControlProps = {
  value: LocalTime;
  onChange(value: LocalTime): void;
  colorScheme: 'light' | 'dark';
};

/** Android's picker is a dialog. iOS's is a control that the app places in a sheet. */
export type TimePicker =
  | { type: 'dialog'; pickTime(initialTime: LocalTime): Promise<LocalTime | undefined> }
  | { type: 'control'; Control: ComponentType<TimeControlProps> };

export type Notifier = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Present where the system has a separate switch for on-time delivery (Android 12 and later). */
  openExactAlarmSettings?: () => Promise<void>;
  listPendingIds(): Promise<string[]>;
  scheduleNotification(notification: LocalNotification, fireAt: Date): Promise<void>;
  presentNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also delivers the response that launched the app. */
  subscribe(listener: (response: NotificationResponse) => void): Unsubscribe;
};

export type StoredSession = {
  accessToken: string;
  refreshToken: string;
  userId: string;
  email: string;
};

export type TokenStore = {
  getSession(): Promise<StoredSession | null>;
  setSession(session: StoredSession | null): Promise<void>;
};

export type DeviceAuthenticator = {
  /** False when the device has no passcode. */
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<boolean>;
  /** Hides the app's content in the system's app switcher. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
};

export type PickedFile = { name: string; sizeBytes: number; readText(): Promise<string> };

export type FileAccess = {
  /** Writes `chunks` to a JSON file and opens the share sheet for it. */
  shareFile(fileName: string, chunks: readonly string[]): Promise<void>;
  pickFile(): Promise<PickedFile | undefined>;
};

export type Connectivity = {
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

export type BackgroundScheduler = { registerPeriodicTask(): Promise<void> };

export type PlatformAdapters = {
  sqlExecutor: SqlExecutor;
  clock: Clock;
  idGenerator: IdGenerator;
  localization: Localization;
  haptics: Haptics;
  clipboard: Clipboard;
  appLifecycle: AppLifecycle;
  timePicker: TimePicker;
  notifier: Notifier;
  tokenStore: TokenStore;
  deviceAuthenticator: DeviceAuthenticator;
  fileAccess: FileAccess;
  connectivity: Connectivity;
  backgroundScheduler: BackgroundScheduler;
};
