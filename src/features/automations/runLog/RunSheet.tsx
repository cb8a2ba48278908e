import { useNavigation } from '@react-navigation/native';

import { RECORD_ICONS } from '@/components/records/recordIcons';
import { Sheet } from '@/components/sheets/Sheet';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { RunListItem } from '@/database/repositories/automationRepository';
import type { RunOutput } from '@/domain/automations/automationRun';
import { getRecordTitle, RECORD_TYPE_NAMES } from '@/domain/records/describeRecord';
import { toLocalDateTime } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecords';

function OutputRow({ type, id }: RunOutput) {
  const { navigate } = useNavigation();
  const record = useRecord(type, id).data;
  const typeName = RECORD_TYPE_NAMES[type].singular;
  const openers = {
    transaction: () => navigate('TransactionEdit', { transactionId: id }),
    task: () => navigate('TaskEdit', { taskId: id }),
    note: () => navigate('NoteEdit', { noteId: id }),
  };
  return (
    <Row
      title={record ? getRecordTitle(type, record) : typeName}
      subtitle={record === null ? 'Deleted since' : typeName}
      leading={<IconTile {...RECORD_ICONS[type]} />}
      hasChevron={Boolean(record)}
      onPress={record ? openers[type] : undefined}
    />
  );
}

/** Its rows navigate, which also dismisses the sheet. */
export function RunSheet({
  run,
  title,
  statusLabel,
}: {
  run: RunListItem;
  title: string;
  statusLabel: string;
}) {
  const { navigate } = useNavigation();
  const { formatDateTime } = useFormatters();
  return (
    <Sheet
      title={title}
      message={`${statusLabel} · ${formatDateTime(toLocalDateTime(run.firedAt))}`}
    >
      <Text>{run.message}</Text>
      <RowGroup>
        {run.outputs.map((output) => (
          <OutputRow key={output.id} {...output} />
        ))}
        {run.automationName !== null && (
          <Row
            title="Edit automation"
            leading={<IconTile {...RECORD_ICONS.automation} />}
            hasChevron
            onPress={() => navigate('AutomationEdit', { automationId: run.automationId })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
