import Archive from 'lucide-react-native/icons/archive';
import FolderInput from 'lucide-react-native/icons/folder-input';
import History from 'lucide-react-native/icons/history';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import {
  listCategoryChanges,
  MAX_CATEGORY_CHANGE_COUNT,
  type CategoryChange,
} from '@/database/repositories/categoryChangeRepository';
import { toLocalDateTime } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme';

import { useCategoryCommand } from './useCategoryCommand';

const ACTION_ICONS = {
  edit: { icon: Pencil, color: 'blue' },
  move: { icon: FolderInput, color: 'cyan' },
  archive: { icon: Archive, color: 'amber' },
  merge: { icon: Merge, color: 'violet' },
  delete: { icon: Trash2, color: 'red' },
} as const;

function ChangeRow({ change }: { change: CategoryChange }) {
  const { formatDateTime } = useFormatters();
  const { undoChange } = useCategoryCommand();
  const { action, summary, createdAt, undoneAt } = change;
  const { icon, color } = ACTION_ICONS[action];
  const timeText = formatDateTime(toLocalDateTime(undoneAt ?? createdAt));
  if (undoneAt !== null) {
    return (
      <Row
        title={summary}
        titleColor="textSecondary"
        subtitle={`Undone · ${timeText}`}
        leading={<IconTile icon={icon} color="textSecondary" />}
      />
    );
  }
  return (
    <Row
      title={summary}
      subtitle={timeText}
      leading={<IconTile icon={icon} color={color} />}
      trailingControl={
        <View style={styles.undo}>
          <TextButton
            label="Undo"
            accessibilityLabel={`Undo: ${summary}`}
            onPress={() => undoChange(change)}
          />
        </View>
      }
    />
  );
}

export function CategoryChangesScreen() {
  const query = useDatabaseQuery({
    key: ['categoryChanges'],
    topics: ['category_change'],
    read: listCategoryChanges,
  });
  return (
    <StackScreen title="Recent changes">
      <QueryView query={query}>
        {(changes) =>
          changes.length === 0 ? (
            <EmptyState
              icon={History}
              title="No changes yet"
              hint="Merge, move, edit or delete a category, and you can undo it here later."
            />
          ) : (
            <ScrollContent>
              <RowGroup>
                {changes.map((change) => (
                  <ChangeRow key={change.id} change={change} />
                ))}
              </RowGroup>
              <Text variant="caption" color="textSecondary" align="center">
                The last {MAX_CATEGORY_CHANGE_COUNT} category changes on this device. If two touch
                the same category, undo the newer one first.
              </Text>
            </ScrollContent>
          )
        }
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ undo: { paddingHorizontal: SPACING.sm } });
