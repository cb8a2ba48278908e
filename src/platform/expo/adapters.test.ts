import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import * as BackgroundTask from 'expo-background-task';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { getCalendars, getLocales } from 'expo-localization';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { appLifecycle } from './appLifecycle';
import { backgroundScheduler, defineBackgroundTask } from './backgroundScheduler';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { deviceAuthenticator } from './deviceAuthenticator';
import { fileAccess } from './fileAccess';
import { haptics } from './haptics';
import { localization } from './localization';
import { createSqlExecutor } from './sqlExecutor';
import { createTimePicker } from './timePicker';
import { tokenStore } from './tokenStore';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-background-task');
jest.mock('expo-clipboard');
jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));
jest.mock('expo-haptics');
jest.mock('expo-local-authentication');
jest.mock('expo-localization');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-task-manager');

const INITIAL_PLATFORM = Platform.OS;

afterEach(() => {
  Platform.OS = INITIAL_PLATFORM;
  jest.clearAllMocks();
});

describe('createSqlExecutor', () => {
  it('finalizes a statement whose execution fails', async () => {
    const statement = {
      executeForRawResultAsync: jest.fn().mockRejectedValue(new Error('constraint')),
      finalizeAsync: jest.fn(),
    };
    openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });

    await expect(createSqlExecutor().execute('insert', [1])).rejects.toThrow('constraint');

    expect(statement.finalizeAsync).toHaveBeenCalled();
  });
});

describe('localization', () => {
  it('maps firstWeekday 1 to a week that starts on Sunday', () => {
    getLocales.mockReturnValue([{ languageTag: 'en-US', currencyCode: 'USD' }]);
    getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);

    expect(localization.getPreferences()).toEqual({
      locale: 'en-US',
      uses24HourClock: false,
      weekStart: 0,
      defaultCurrency: 'USD',
    });
  });
});

describe('tokenStore', () => {
  it('stores the session so that it can be read while the phone is locked', async () => {
    await tokenStore.setSession({ userId: 'user-id' });

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', '{"userId":"user-id"}', {
      keychainAccessible: 'afterFirstUnlock',
    });
  });

  it('deletes the item for a null session', async () => {
    await tokenStore.setSession(null);

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
  });
});

describe('deviceAuthenticator', () => {
  it('is available with a passcode and no biometrics', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);

    expect(await deviceAuthenticator.isAvailable()).toBe(true);
  });

  it('leaves the passcode fallback enabled', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    await deviceAuthenticator.authenticate('Unlock Tessera');

    expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock Tessera' });
  });

  it.each([
    ['ios', 'enableAppSwitcherProtectionAsync'],
    ['android', 'preventScreenCaptureAsync'],
  ])('hides the preview on %s with %s', async (platform, functionName) => {
    Platform.OS = platform;

    await deviceAuthenticator.setPreviewHidden(true);

    expect(ScreenCapture[functionName]).toHaveBeenCalled();
  });
});

describe('fileAccess', () => {
  it('appends every chunk, then shares the file as JSON', async () => {
    const file = { uri: 'file:///cache/backup.json', create: jest.fn(), write: jest.fn() };
    File.mockReturnValue(file);

    await fileAccess.shareFile('backup.json', ['[', ']']);

    expect(file.write.mock.calls).toEqual([
      ['[', { append: true }],
      [']', { append: true }],
    ]);
    expect(shareAsync).toHaveBeenCalledWith(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('resolves to undefined when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileAccess.pickFile()).toBeUndefined();
  });
});

describe('createConnectivity', () => {
  it('turns off the reachability request to a third party', () => {
    createConnectivity();

    const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;

    expect(reachabilityShouldRun()).toBe(false);
  });
});

describe('backgroundScheduler', () => {
  it('registers the defined task with an interval in minutes', async () => {
    defineBackgroundTask(async () => undefined);

    await backgroundScheduler.registerPeriodicTask();

    const [[taskName]] = defineTask.mock.calls;
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
  });

  it('reports a rejected run as failed', async () => {
    defineBackgroundTask(() => Promise.reject(new Error('disk full')));

    const [[, runTask]] = defineTask.mock.calls;

    expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });
});

describe('createTimePicker', () => {
  it('resolves to the time chosen in Android’s dialog', async () => {
    Platform.OS = 'android';
    getLocales.mockReturnValue([{ languageTag: 'en-GB' }]);
    getCalendars.mockReturnValue([{ uses24hourClock: true }]);
    DateTimePickerAndroid.open.mockImplementation(({ value, onValueChange }) =>
      onValueChange({}, new Date(value.getTime() + 15 * 60_000)),
    );

    expect(await createTimePicker().pickTime('02:30')).toBe('02:45');
  });
});

describe('appLifecycle', () => {
  it('reports an unknown state as inactive', () => {
    const listener = jest.fn();
    appLifecycle.subscribe(listener);
    const [, handleChange] = AppState.addEventListener.mock.lastCall;

    handleChange('unknown');

    expect(listener).toHaveBeenCalledWith('inactive');
  });
});

describe('clipboard', () => {
  it('copies plain text', async () => {
    await clipboard.copyText('<b>Note</b>');

    expect(setStringAsync).toHaveBeenCalledWith('<b>Note</b>');
  });
});

describe('haptics', () => {
  it('plays success as notification feedback', () => {
    haptics.playSuccess();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
});
