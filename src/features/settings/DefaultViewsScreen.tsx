import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Wallet from 'lucide-react-native/icons/wallet';
import Workflow from 'lucide-react-native/icons/workflow';

import { OptionPickerRow } from '@/components/forms/OptionPickerRow';
import { RowGroup } from '@/components/ui/Card';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { VIEWS_BY_MODULE } from '@/domain/settings';
import { useRunCommand } from '@/hooks/useCommand';
import { useSettings } from '@/hooks/useSettings';
import { updateSettingsGroup } from '@/services/settings';

const MODULES = [
  { key: 'productivity', title: 'Productivity', icon: CalendarCheck },
  { key: 'calendar', title: 'Calendar', icon: CalendarDays },
  { key: 'finance', title: 'Finance', icon: Wallet },
  { key: 'automation', title: 'Automation', icon: Workflow },
] as const;

/** Every other view is labelled with its own name. */
const VIEW_LABELS: Record<string, string> = {
  RunLog: 'Run log',
  day: 'Day',
  week: 'Week',
  month: 'Month',
  agenda: 'Agenda',
};

export function DefaultViewsScreen() {
  const { defaultViews } = useSettings();
  const runCommand = useRunCommand();
  return (
    <StackScreen title="Default views">
      <ScrollContent>
        <Text color="textSecondary">Choose what each part of Tessera opens on.</Text>
        <RowGroup>
          {MODULES.map(({ key, title, icon }) => (
            <OptionPickerRow
              key={key}
              icon={icon}
              title={title}
              options={VIEWS_BY_MODULE[key].map((value) => ({
                value,
                label: VIEW_LABELS[value] ?? value,
              }))}
              value={defaultViews[key]}
              onChange={(view) =>
                runCommand((tx) => updateSettingsGroup(tx, 'defaultViews', { [key]: view }))
              }
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
