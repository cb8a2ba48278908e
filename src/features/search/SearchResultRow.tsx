import { useNavigation } from '@react-navigation/native';

import { RECORD_ICONS } from '@/components/records/recordIcons';
import { useTransactionAmountLabel } from '@/components/records/useTransactionAmountLabel';
import { IconTile } from '@/components/ui/IconTile';
import { Row, type RowProps } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { describeHabitSchedule } from '@/domain/planner/habitSchedule';
import { getRecordTitle } from '@/domain/records/describeRecord';
import { getExcerpt } from '@/domain/text';
import { getDatePart } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import type { SearchResult } from '@/services/search';

const TASK_STATUS_LABELS = { open: '', done: 'Done', cancelled: 'Cancelled' };

export function SearchResultRow({
  result,
  searchText,
}: {
  result: SearchResult;
  searchText: string;
}) {
  const { navigate } = useNavigation();
  const { formatDay, formatDateTime } = useFormatters();
  const getAmountLabel = useTransactionAmountLabel();

  function getRowProps({ type, record }: SearchResult): Partial<RowProps> {
    switch (type) {
      case 'task': {
        const dueLabel = record.dueAt && formatDay(getDatePart(record.dueAt));
        const details = [
          TASK_STATUS_LABELS[record.status],
          dueLabel,
          getExcerpt(record.notes, searchText),
        ];
        return {
          subtitle: details.filter(Boolean).join(' · '),
          onPress: () => navigate('TaskEdit', { taskId: record.id }),
        };
      }
      case 'project':
        return {
          subtitle: getExcerpt(record.description, searchText),
          onPress: () => navigate('ProjectDetail', { projectId: record.id }),
        };
      case 'habit':
        return {
          subtitle: record.archived ? 'Archived' : describeHabitSchedule(record),
          onPress: () => navigate('HabitDetail', { habitId: record.id }),
        };
      case 'reminder':
        return {
          subtitle: formatDateTime(record.fireAt),
          onPress: () => navigate('ReminderEdit', { reminderId: record.id }),
        };
      case 'note':
        return {
          subtitle: getExcerpt(record.body, searchText),
          onPress: () => navigate('NoteEdit', { noteId: record.id }),
        };
      case 'diary_entry':
        return {
          subtitle: getExcerpt(record.text, searchText),
          onPress: () => navigate('Diary', { date: record.date }),
        };
      case 'transaction':
        return {
          subtitle: formatDay(getDatePart(record.occurredAt)),
          trailing: (
            <Text variant="rowTitle" isTabular>
              {getAmountLabel(record)}
            </Text>
          ),
          onPress: () => navigate('TransactionEdit', { transactionId: record.id }),
        };
    }
  }

  return (
    <Row
      title={getRecordTitle(result.type, result.record)}
      leading={<IconTile {...RECORD_ICONS[result.type]} />}
      {...getRowProps(result)}
    />
  );
}
