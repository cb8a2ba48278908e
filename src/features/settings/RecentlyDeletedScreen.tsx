import Trash2 from 'lucide-react-native/icons/trash-2';

import { RECORD_ICONS } from '@/components/records/recordIcons';
import { useTransactionAmountLabel } from '@/components/records/useTransactionAmountLabel';
import { BadgeButton } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import { groupBy } from '@/domain/collections';
import { RECORD_TYPE_NAMES } from '@/domain/records/describeRecord';
import { formatCount, quoteTitle } from '@/domain/text';
import { countDaysBetween, toLocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useRunCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import {
  listRecentlyDeleted,
  RESTORABLE_TYPES,
  restoreDeletedItem,
  RETENTION_DAY_COUNT,
  type DeletedItem,
} from '@/services/recentlyDeleted';

function DeletedItemRow({ item }: { item: DeletedItem }) {
  const runCommand = useRunCommand();
  const getAmountLabel = useTransactionAmountLabel();
  const amountLabel = item.type === 'transaction' && getAmountLabel(item.record);
  return (
    <Row
      title={item.title}
      subtitle={[RECORD_TYPE_NAMES[item.type].singular, amountLabel].filter(Boolean).join(' · ')}
      leading={<IconTile {...RECORD_ICONS[item.type]} />}
      trailingControl={
        <BadgeButton
          label="Restore"
          accessibilityLabel={`Restore ${item.title}`}
          onPress={() =>
            runCommand((tx) => restoreDeletedItem(tx, item), {
              undoMessage: `${quoteTitle(item.title)} restored`,
            })
          }
        />
      }
    />
  );
}

export function RecentlyDeletedScreen() {
  const today = useToday();
  const { formatDay } = useFormatters();
  const { limit, loadNextPage } = usePageLimit();
  const query = useDatabaseQuery({
    key: ['recentlyDeleted', today, limit],
    topics: [...RESTORABLE_TYPES, 'category'],
    keepsPreviousData: true,
    read: (db) => listRecentlyDeleted(db, { today, limit }),
  });

  function buildSections(deletedItems: DeletedItem[]) {
    return [...groupBy(deletedItems, ({ deletedAt }) => toLocalDate(deletedAt))].map(
      ([date, items]) => {
        const remainingDayCount = RETENTION_DAY_COUNT - countDaysBetween(date, today);
        const detail =
          remainingDayCount > 0 ? `${formatCount(remainingDayCount, 'day')} left` : 'Last day';
        return { key: date, items, header: { title: formatDay(date), detail } };
      },
    );
  }

  return (
    <StackScreen title="Recently deleted">
      <QueryView query={query}>
        {(items) => (
          <GroupedList
            sections={buildSections(items)}
            getKey={({ record }) => record.id}
            renderItem={(item) => <DeletedItemRow item={item} />}
            onEndReached={() => loadNextPage(items.length)}
            empty={
              <EmptyState
                icon={Trash2}
                color="red"
                title="Nothing deleted lately"
                hint={`What you delete can be restored for ${RETENTION_DAY_COUNT} days.`}
              />
            }
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
