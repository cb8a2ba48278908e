import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import {
  NotificationBanner,
  useAreNotificationsRefused,
} from '@/components/planner/NotificationBanner';
import { ReminderRow } from '@/components/planner/ReminderRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { GroupedList, type ListSection } from '@/components/ui/GroupedList';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/Screen';
import { useLocalNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import { listReminderItems, type ReminderListItem } from '@/services/planner/reminderQueries';

function buildSections(items: ReminderListItem[]): ListSection<ReminderListItem>[] {
  const filterByState = (state: ReminderListItem['state']) =>
    items.filter((item) => item.state === state);
  const sections: ListSection<ReminderListItem>[] = [
    { key: 'due', header: { title: 'Due now', titleColor: 'amber' }, items: filterByState('due') },
    { key: 'upcoming', header: { title: 'Upcoming' }, items: filterByState('upcoming') },
    { key: 'past', header: { title: 'Past' }, items: filterByState('past').reverse() },
  ];
  return sections.filter((section) => section.items.length > 0);
}

export function RemindersScreen() {
  const { navigate } = useNavigation();
  const now = useLocalNow();
  const areNotificationsRefused = useAreNotificationsRefused();
  const { limit, loadNextPage } = usePageLimit();
  const query = useDatabaseQuery({
    key: ['reminderItems', now, limit],
    topics: ['reminder'],
    keepsPreviousData: true,
    read: (db) => listReminderItems(db, { now, pastLimit: limit }),
  });
  const addReminder = () => navigate('ReminderEdit', {});

  return (
    <StackScreen title="Reminders">
      <QueryView query={query}>
        {(items) => (
          <GroupedList
            header={areNotificationsRefused ? <NotificationBanner /> : undefined}
            sections={buildSections(items)}
            getKey={({ reminder }) => reminder.id}
            renderItem={(item) => <ReminderRow {...item} />}
            onEndReached={() => loadNextPage(items.length)}
            empty={
              <EmptyState
                icon={Bell}
                color="amber"
                title="No reminders yet"
                hint="Get a nudge at just the right time."
                action={{ label: 'Add reminder', onPress: addReminder }}
              />
            }
          />
        )}
      </QueryView>
      <Fab label="New reminder" onPress={addReminder} />
    </StackScreen>
  );
}
