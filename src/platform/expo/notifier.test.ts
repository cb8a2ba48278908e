import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { type: 'reminder', id: 'reminder-id', occurrenceAt: '2027-03-18T10:00' };
const NOTIFICATION = {
  id: 'request-id',
  title: 'Call',
  body: 'Reminder',
  channel: 'reminders',
  target: TARGET,
};

function buildResponse(actionIdentifier) {
  return {
    actionIdentifier,
    notification: { request: { identifier: 'request-id', content: { data: TARGET } } },
  };
}

beforeEach(() => jest.clearAllMocks());

describe('createNotifier', () => {
  it('schedules with a date trigger, the channel and the action category', async () => {
    const fireAt = new Date('2027-03-18T09:00:00Z');

    await createNotifier().scheduleNotification(NOTIFICATION, fireAt);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'request-id',
      content: {
        title: 'Call',
        body: 'Reminder',
        data: TARGET,
        sound: true,
        categoryIdentifier: 'reminders',
      },
      trigger: { type: 'date', date: fireAt, channelId: 'reminders' },
    });
  });

  it('registers Done and Snooze as actions that open the app', async () => {
    await createNotifier().presentNotification(NOTIFICATION);

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('reminders', [
      { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
      { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
    ]);
  });

  it('creates one channel per notification type on Android', async () => {
    const platformMock = jest.replaceProperty(Platform, 'OS', 'android');

    await createNotifier().presentNotification(NOTIFICATION);

    platformMock.restore();
    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([channelId]) => channelId,
    );
    expect(channelIds).toEqual(['reminders', 'tasks', 'habits', 'timers', 'automations']);
  });

  it('shows a banner while the app is in the foreground', async () => {
    createNotifier();

    const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %j to %s', async (status, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(status);

    expect(await createNotifier().getPermission()).toBe(expectedPermission);
  });

  it('delivers the tap that launched the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      buildResponse('expo.modules.notifications.actions.DEFAULT'),
    );

    createNotifier().subscribe(listener);

    expect(listener.mock.calls).toEqual([[{ action: 'open', target: TARGET }]]);
  });

  it('delivers an action button that is pressed while the app runs', () => {
    const listener = jest.fn();
    createNotifier().subscribe(listener);
    const [[handleResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

    handleResponse(buildResponse('snooze'));

    expect(listener.mock.calls).toEqual([[{ action: 'snooze', target: TARGET }]]);
  });
});
