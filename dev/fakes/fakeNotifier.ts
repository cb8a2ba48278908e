import { createEmitter } from '@/domain/emitter';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
} from '@/domain/notifications/notification';
import type { Notifier } from '@/platform/types';

type Options = {
  permission?: NotificationPermission;
  onDeliver?(notification: LocalNotification): void;
};

export function createFakeNotifier({ permission = 'undetermined', onDeliver }: Options = {}) {
  const pendingById = new Map<string, LocalNotification & { fireAt: Date }>();
  const deliveredNotifications: LocalNotification[] = [];
  const responseEmitter = createEmitter<NotificationResponse>();
  let currentPermission = permission;

  function deliverNotification(notification: LocalNotification) {
    pendingById.delete(notification.id);
    if (currentPermission !== 'granted') return;
    deliveredNotifications.push(notification);
    onDeliver?.(notification);
  }

  function listPendingNotifications() {
    return [...pendingById.values()].sort((first, second) => +first.fireAt - +second.fireAt);
  }

  const notifier: Notifier = {
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = 'granted';
      return currentPermission;
    },
    openSettings: async () => undefined,
    listPendingIds: async () => [...pendingById.keys()],
    async scheduleNotification(notification, fireAt) {
      pendingById.set(notification.id, { ...notification, fireAt });
    },
    presentNotification: async (notification) => deliverNotification(notification),
    cancelNotification: async (id) => void pendingById.delete(id),
    subscribe: responseEmitter.subscribe,
  };

  return {
    ...notifier,
    deliveredNotifications,
    listPendingNotifications,
    emitResponse: responseEmitter.emit,
    setPermission(nextPermission: NotificationPermission) {
      currentPermission = nextPermission;
    },
    deliverDueNotifications(now: Date) {
      listPendingNotifications()
        .filter(({ fireAt }) => fireAt <= now)
        .forEach(deliverNotification);
    },
  };
}
