import { z } from 'zod';

import type { NotificationChannel } from '../settings';

/** What a notification opens. The system stores it with the notification. */
export const notificationTargetSchema = z.object({
  type: z.enum(['task', 'reminder', 'habit', 'timer_session', 'automation']),
  id: z.string(),
  /** The local time of the occurrence that the notification announces. */
  occurrenceAt: z.string(),
});

export type NotificationTarget = z.output<typeof notificationTargetSchema>;

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  channel: NotificationChannel;
  target: NotificationTarget;
};

export type NotificationAction = 'done' | 'snooze';
export type NotificationResponse = {
  action: NotificationAction | 'open';
  target: NotificationTarget;
};
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export const NOTIFICATION_ACTION_LABELS: Record<NotificationAction, string> = {
  done: 'Done',
  snooze: 'Snooze',
};

export const NOTIFICATION_CHANNELS: Record<
  NotificationChannel,
  { name: string; actions: NotificationAction[] }
> = {
  reminders: { name: 'Reminders', actions: ['done', 'snooze'] },
  tasks: { name: 'Tasks', actions: ['done', 'snooze'] },
  habits: { name: 'Habits', actions: ['done'] },
  timers: { name: 'Timers', actions: [] },
  automations: { name: 'Automations', actions: [] },
};
