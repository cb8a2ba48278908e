import {
  NOTIFICATION_ACTION_LABELS,
  NOTIFICATION_CHANNELS,
} from '@/domain/notifications/notification';
import type { Notifier } from '@/platform/types';

import { showSystemPanel } from './systemPanel';
import { createFakeNotifier } from '../fakes/fakeNotifier';

const DELIVERY_INTERVAL_MS = 1000;

/** Shows each due notification as a banner over the app. */
export function createPreviewNotifier(isDenied: boolean, onSettingsClosed: () => void): Notifier {
  const notifier = createFakeNotifier({
    permission: isDenied ? 'denied' : 'undetermined',
    onDeliver({ title, body, channel, target }) {
      const actionButtons = NOTIFICATION_CHANNELS[channel].actions.map((action) => [
        NOTIFICATION_ACTION_LABELS[action],
        () => notifier.emitResponse({ action, target }),
      ]);
      const buttons = {
        Open: () => notifier.emitResponse({ action: 'open', target }),
        ...Object.fromEntries(actionButtons),
        Clear: () => undefined,
      };
      showSystemPanel({ label: 'Notification', title, body, buttons });
    },
  });
  setInterval(() => {
    notifier.deliverDueNotifications(new Date());
    // End-to-end tests wait on this attribute before they advance the clock.
    document.body.dataset.pendingNotificationCount = String(
      notifier.listPendingNotifications().length,
    );
  }, DELIVERY_INTERVAL_MS);

  function grantPermission() {
    notifier.setPermission('granted');
    onSettingsClosed();
  }

  return {
    ...notifier,
    openSettings: async () =>
      showSystemPanel({
        label: 'System settings',
        title: 'System settings',
        body: 'Allow notifications from Tessera?',
        buttons: { Allow: grantPermission, 'Not now': onSettingsClosed },
      }),
  };
}
