import { createEmitter } from '@/domain/emitter';
import { clipboard } from '@/platform/expo/clipboard';
import { localization } from '@/platform/expo/localization';
import type { DeviceAuthenticator, PlatformAdapters, TokenStore } from '@/platform/types';

import { previewFileAccess } from './previewFileAccess';
import { createPreviewNotifier } from './previewNotifier';
import type { PreviewOptions } from './previewOptions';
import { createPreviewSqlExecutor } from './previewSqlExecutor';
import { showSystemPanel } from './systemPanel';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { FakeTimeControl } from '../fakes/FakeTimeControl';

const tokenStore: TokenStore = {
  getSession: async () => JSON.parse(localStorage.getItem('session') ?? 'null'),
  setSession: async (session) => localStorage.setItem('session', JSON.stringify(session)),
};

const deviceAuthenticator: DeviceAuthenticator = {
  isAvailable: async () => true,
  setPreviewHidden: async () => undefined,
  authenticate: (promptMessage) =>
    new Promise((resolve) =>
      showSystemPanel({
        label: 'Device passcode',
        title: 'Device passcode',
        body: promptMessage,
        buttons: { Authenticate: () => resolve(true), Refuse: () => resolve(false) },
      }),
    ),
};

export function createPreviewAdapters(options: PreviewOptions): PlatformAdapters {
  const fakes = createFakeAdapters(createPreviewSqlExecutor());
  const { appLifecycle } = fakes;
  document.addEventListener('visibilitychange', () =>
    appLifecycle.emit(document.hidden ? 'background' : 'active'),
  );
  const connectionEmitter = createEmitter<boolean>();
  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () => connectionEmitter.emit(navigator.onLine));
  }
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

  return {
    ...fakes,
    clock: { getNow: () => new Date() },
    localization: {
      getPreferences: () => ({ ...localization.getPreferences(), uses24HourClock: !hour12 }),
    },
    clipboard,
    timePicker: { type: 'control', Control: FakeTimeControl },
    notifier: createPreviewNotifier(options.areNotificationsDenied, () =>
      appLifecycle.emit('active'),
    ),
    tokenStore,
    deviceAuthenticator,
    fileAccess: previewFileAccess,
    connectivity: {
      isConnected: async () => navigator.onLine,
      subscribe: connectionEmitter.subscribe,
    },
  };
}
