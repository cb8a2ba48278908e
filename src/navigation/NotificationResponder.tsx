import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { NotificationTarget } from '@/domain/notifications/notification';
import { getDatePart } from '@/domain/time/localTime';
import { useRunCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useServices';
import {
  completeNotificationTarget,
  NOTIFICATION_SNOOZE_MIN,
  snoozeNotificationTarget,
} from '@/services/notifications/notificationActions';

import type { RootStackParams } from './types';

type Route = {
  [Name in keyof RootStackParams]: [Name, RootStackParams[Name]];
}[keyof RootStackParams];

function getTargetRoute({ type, id, occurrenceAt }: NotificationTarget): Route {
  const occurrenceDate = getDatePart(occurrenceAt);
  switch (type) {
    case 'task':
      return ['TaskEdit', { taskId: id, occurrenceDate }];
    case 'reminder':
      return ['ReminderEdit', { reminderId: id, occurrenceDate }];
    case 'habit':
      return ['HabitDetail', { habitId: id }];
    case 'timer_session':
      return ['Timers', undefined];
    case 'automation':
      return ['AutomationEdit', { automationId: id }];
  }
}

/** Acts on notification taps and buttons. Mount it once the navigator is ready. */
export function NotificationResponder() {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const { notifier } = useAdapters();

  useEffect(
    () =>
      notifier.subscribe(({ action, target }) => {
        if (action === 'done') {
          void runCommand((tx) => completeNotificationTarget(tx, target), {
            undoMessage: 'Marked as done',
          });
        } else if (action === 'snooze') {
          void runCommand((tx) => snoozeNotificationTarget(tx, target), {
            undoMessage: `Snoozed for ${NOTIFICATION_SNOOZE_MIN} minutes`,
          });
        } else {
          // `navigate` would reuse an open editor of the same route and discard its input.
          navigation.dispatch(StackActions.push(...(getTargetRoute(target) as [string, object])));
        }
      }),
    [notifier, navigation, runCommand],
  );
  return null;
}
