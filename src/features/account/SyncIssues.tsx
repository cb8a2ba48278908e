import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { RECORD_ICONS } from '@/components/records/recordIcons';
import { BadgeButton } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import { useRunAction } from '@/hooks/useRunAction';
import { retryRejectedRecord } from '@/services/sync/syncActions';
import { listSyncIssues } from '@/services/sync/syncIssues';
import { SPACING } from '@/theme';

/** Rejected records and conflicts. It renders nothing when there are none. */
export function SyncIssues() {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { limit, loadNextPage } = usePageLimit();
  const query = useDatabaseQuery({
    key: ['syncIssues', limit],
    topics: ['outbox', 'conflict'],
    read: (db) => listSyncIssues(db, limit),
    keepsPreviousData: true,
  });
  const { rejections = [], conflicts = [] } = query.data ?? {};
  const loadedCount = Math.max(rejections.length, conflicts.length);
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (loadedCount === 0) return null;

  return (
    <Section title="Needs a look">
      <RowGroup>
        {rejections.map(({ recordId, title, reason }) => (
          <Row
            key={`rejection/${recordId}`}
            leading={<IconTile icon={X} color="red" />}
            title={title}
            subtitle={
              <Text variant="caption" color="textSecondary">
                {reason}
              </Text>
            }
            style={styles.rejection}
            trailingControl={
              <BadgeButton
                label="Retry"
                accessibilityLabel={`Retry ${title}`}
                onPress={() => runAction(retryRejectedRecord, recordId)}
              />
            }
          />
        ))}
        {conflicts.map(({ conflictId, title }) => (
          <Row
            key={conflictId}
            leading={<IconTile {...RECORD_ICONS.conflict} />}
            title={title}
            subtitle="Edited on two devices"
            hasChevron
            onPress={() => navigation.navigate('SyncConflict', { conflictId })}
          />
        ))}
        {loadedCount >= limit && (
          <Row title="Show more" titleColor="accent" onPress={() => loadNextPage(loadedCount)} />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ rejection: { paddingRight: SPACING.sm } });
