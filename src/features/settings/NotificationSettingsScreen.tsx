import AlarmClock from 'lucide-react-native/icons/alarm-clock';

import {
  NotificationBanner,
  useAreNotificationsRefused,
} from '@/components/planner/NotificationBanner';
import { RECORD_ICONS } from '@/components/records/recordIcons';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { Switch } from '@/components/ui/Switch';
import { NOTIFICATION_CHANNELS } from '@/domain/notifications/notification';
import { useRunCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { updateSettingsGroup } from '@/services/settings';

const CHANNEL_ROWS = [
  { channel: 'reminders', recordType: 'reminder', hint: 'At the time you set' },
  { channel: 'tasks', recordType: 'task', hint: 'Tasks with “Remind me”' },
  { channel: 'habits', recordType: 'habit', hint: 'Unless you’ve checked in' },
  { channel: 'timers', recordType: 'timer_session', hint: 'When a countdown ends' },
  { channel: 'automations', recordType: 'automation', hint: 'Sent by your automations' },
] as const;

export function NotificationSettingsScreen() {
  const { notify } = useSettings();
  const runCommand = useRunCommand();
  const { openExactAlarmSettings } = useAdapters().notifier;
  return (
    <StackScreen title="Notifications">
      <ScrollContent>
        {useAreNotificationsRefused() && <NotificationBanner />}
        <RowGroup>
          {CHANNEL_ROWS.map(({ channel, recordType, hint }) => (
            <Row
              key={channel}
              title={NOTIFICATION_CHANNELS[channel].name}
              subtitle={hint}
              leading={<IconTile {...RECORD_ICONS[recordType]} />}
              trailingControl={
                <Switch
                  label={NOTIFICATION_CHANNELS[channel].name}
                  value={notify[channel]}
                  onChange={(isEnabled) =>
                    runCommand((tx) => updateSettingsGroup(tx, 'notify', { [channel]: isEnabled }))
                  }
                />
              }
            />
          ))}
        </RowGroup>
        {openExactAlarmSettings && (
          <RowGroup>
            <Row
              icon={AlarmClock}
              title="Alarms & reminders"
              subtitle="Allow Tessera there, or Android may deliver reminders late."
              hasChevron
              onPress={openExactAlarmSettings}
            />
          </RowGroup>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
