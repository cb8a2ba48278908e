import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { RECORD_ICONS } from '@/components/records/recordIcons';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScreenFooter, ScrollContent, StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { DatabaseHandle } from '@/database/types';
import { getRecordTitle, RECORD_TYPE_NAMES } from '@/domain/records/describeRecord';
import { RECORD_TYPES } from '@/domain/records/recordTypes';
import { useRunCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters, type Formatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { dismissConflict, findConflictVersions, restoreConflict } from '@/services/sync/conflicts';

import { describeVersion } from './describeVersion';
import { VersionCard } from './VersionCard';

async function readComparison(db: DatabaseHandle, formatters: Formatters, conflictId: string) {
  const versions = await findConflictVersions(db, conflictId);
  if (!versions) return null;
  const { type, current, superseded } = versions;
  return {
    type,
    title: getRecordTitle(type, superseded),
    current: current && (await describeVersion(db, formatters, current, superseded)),
    superseded: await describeVersion(db, formatters, superseded, current),
  };
}

type ComparisonProps = NonNullable<Awaited<ReturnType<typeof readComparison>>>;

function Comparison({ type, title, current, superseded }: ComparisonProps) {
  return (
    <ScrollContent>
      <RowGroup>
        <Row
          leading={<IconTile {...RECORD_ICONS[type]} />}
          title={title}
          subtitle={RECORD_TYPE_NAMES[type].singular}
        />
      </RowGroup>
      {current && <VersionCard title="Current version" version={current} />}
      <VersionCard title="Other version" version={superseded} />
      <Text variant="caption" color="textSecondary" align="center">
        The latest edit was kept. Restore replaces it with the other version, and Dismiss leaves it
        as it is.
      </Text>
    </ScrollContent>
  );
}

export function ConflictScreen({
  route: {
    params: { conflictId },
  },
}: ScreenProps<'SyncConflict'>) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const runCommand = useRunCommand();
  const [isResolving, setIsResolving] = useState(false);
  const query = useDatabaseQuery({
    key: ['conflictComparison', conflictId],
    topics: RECORD_TYPES,
    read: (db) => readComparison(db, formatters, conflictId),
  });

  async function resolveConflict(resolution: typeof restoreConflict, undoMessage: string) {
    setIsResolving(true);
    if (await runCommand((tx) => resolution(tx, conflictId), { undoMessage })) navigation.goBack();
    else setIsResolving(false);
  }

  return (
    <StackScreen title="Edited on two devices">
      <QueryView query={query}>
        {(comparison) => (
          <>
            {comparison ? (
              <Comparison {...comparison} />
            ) : (
              <EmptyState
                {...RECORD_ICONS.conflict}
                title="Update Tessera to see this"
                hint="The other version was saved by a newer version of the app."
              />
            )}
            <ScreenFooter>
              <Button
                label="Dismiss"
                variant="secondary"
                isFlexible
                isDisabled={isResolving}
                onPress={() => resolveConflict(dismissConflict, 'Current version kept')}
              />
              <Button
                label="Restore"
                isFlexible
                isDisabled={isResolving || !comparison}
                onPress={() => resolveConflict(restoreConflict, 'Other version restored')}
              />
            </ScreenFooter>
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
