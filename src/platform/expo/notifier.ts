import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  NOTIFICATION_ACTION_LABELS,
  NOTIFICATION_CHANNELS,
  notificationTargetSchema,
  type LocalNotification,
  type NotificationPermission,
  type NotificationResponse,
} from '@/domain/notifications/notification';

import type { Notifier } from '../types';

const ANDROID_12_API_LEVEL = 31;

/** Android 13 shows the permission prompt only after a channel exists. */
async function registerChannels(): Promise<void> {
  for (const [channelId, { name, actions }] of Object.entries(NOTIFICATION_CHANNELS)) {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    if (actions.length === 0) continue;
    await Notifications.setNotificationCategoryAsync(
      channelId,
      actions.map((action) => ({
        identifier: action,
        buttonTitle: NOTIFICATION_ACTION_LABELS[action],
        // Without this option, iOS drops the action when the app is not running.
        options: { opensAppToForeground: true },
      })),
    );
  }
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function subscribeToResponses(listener: (response: NotificationResponse) => void) {
  function handleResponse({ actionIdentifier, notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the tray after one of its action buttons is pressed.
    void Notifications.dismissNotificationAsync(notification.request.identifier);
    const target = notificationTargetSchema.safeParse(notification.request.content.data);
    const isAction = actionIdentifier === 'done' || actionIdentifier === 'snooze';
    if (target.success) {
      listener({ action: isAction ? actionIdentifier : 'open', target: target.data });
    }
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  const channelRegistration = registerChannels();
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function submitRequest(
    { id, title, body, channel, target }: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    await channelRegistration;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true, categoryIdentifier: channel },
      trigger,
    });
  }

  const hasExactAlarmSwitch = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await channelRegistration;
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSwitch
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    scheduleNotification: (notification, fireAt) =>
      submitRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: notification.channel,
      }),
    presentNotification: (notification) =>
      submitRequest(notification, { channelId: notification.channel }),
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    subscribe: subscribeToResponses,
  };
}
