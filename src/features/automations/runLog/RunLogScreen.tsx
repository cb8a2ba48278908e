import History from 'lucide-react-native/icons/history';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/Screen';
import { listRuns } from '@/database/repositories/automationRepository';
import { groupBy } from '@/domain/collections';
import { toLocalDate } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import type { ScreenProps } from '@/navigation/types';

import { RunRow } from './RunRow';

/** Without `automationId`, it lists the runs of every automation. */
export function RunLogScreen({ automationId }: { automationId?: string }) {
  const { formatDay } = useFormatters();
  const { limit, loadNextPage } = usePageLimit();
  const query = useDatabaseQuery({
    key: ['automationRuns', automationId, limit],
    topics: ['automation', 'automation_run'],
    keepsPreviousData: true,
    read: (db) => listRuns(db, { automationId, limit }),
  });

  return (
    <QueryView query={query}>
      {(runs) => (
        <GroupedList
          sections={[...groupBy(runs, ({ firedAt }) => toLocalDate(firedAt))].map(
            ([date, items]) => ({
              key: date,
              header: { title: formatDay(date, 'ddd D MMMM') },
              items,
            }),
          )}
          getKey={({ id }) => id}
          renderItem={(run) => <RunRow run={run} />}
          onEndReached={() => loadNextPage(runs.length)}
          empty={
            <EmptyState
              icon={History}
              color="green"
              title="No runs yet"
              hint="Each run and its outcome will show here."
            />
          }
        />
      )}
    </QueryView>
  );
}

export function AutomationRunsScreen({ route }: ScreenProps<'AutomationRuns'>) {
  return (
    <StackScreen title="Run log">
      <RunLogScreen automationId={route.params.automationId} />
    </StackScreen>
  );
}
