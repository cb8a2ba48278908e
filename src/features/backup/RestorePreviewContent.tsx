import Check from 'lucide-react-native/icons/check';
import FileBraces from 'lucide-react-native/icons/file-braces';
import { useState } from 'react';

import { RECORD_ICONS } from '@/components/records/recordIcons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { CheckboxMark } from '@/components/ui/Checkbox';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { ScreenFooter, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { sumBy } from '@/domain/collections';
import { RECORD_TYPE_NAMES } from '@/domain/records/describeRecord';
import { formatCount } from '@/domain/text';
import { toLocalDateTime } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import type { RestoreCounts } from '@/services/backup/restoreBackup';

import type { LoadedBackup } from './useRestoreFlow';

function describeCounts({ added, updated, removed }: RestoreCounts): string {
  return [added && `${added} new`, updated && `${updated} updated`, removed && `${removed} deleted`]
    .filter(Boolean)
    .join(', ');
}

type Props = LoadedBackup & { onChooseFile(): void; onRestore(revivesDeleted: boolean): void };

export function RestorePreviewContent({
  fileName,
  backup,
  preview,
  onChooseFile,
  onRestore,
}: Props) {
  const { formatDateTime } = useFormatters();
  const [revivesDeleted, setRevivesDeleted] = useState(false);
  const changedTypes = [...preview].filter(([, counts]) => describeCounts(counts) !== '');
  const deletedSinceCount = sumBy([...preview.values()], ({ deletedSince }) => deletedSince);

  return (
    <>
      <ScrollContent>
        <RowGroup>
          <Row
            title={fileName}
            subtitle={`Exported: ${formatDateTime(toLocalDateTime(backup.exportedAt))}`}
            leading={<IconTile icon={FileBraces} />}
          />
          {deletedSinceCount > 0 && (
            <Row
              role="checkbox"
              aria-checked={revivesDeleted}
              title={`Bring back ${formatCount(deletedSinceCount, 'deleted item')}`}
              subtitle="Deleted since this backup was made"
              trailing={<CheckboxMark isChecked={revivesDeleted} />}
              onPress={() => setRevivesDeleted(!revivesDeleted)}
            />
          )}
        </RowGroup>
        {changedTypes.length === 0 ? (
          <Banner
            icon={Check}
            color="green"
            title="Nothing new"
            message="This phone is up to date with this backup."
          />
        ) : (
          <Section title="What will change" detail="Later edits stay">
            <RowGroup>
              {changedTypes.map(([type, counts]) => (
                <Row
                  key={type}
                  title={RECORD_TYPE_NAMES[type].plural}
                  value={describeCounts(counts)}
                  leading={<IconTile {...RECORD_ICONS[type]} size={30} />}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
      <ScreenFooter>
        <Button label="Other file" variant="secondary" onPress={onChooseFile} />
        <Button
          label="Restore"
          isFlexible
          isDisabled={changedTypes.length === 0 && !revivesDeleted}
          onPress={() => onRestore(revivesDeleted)}
        />
      </ScreenFooter>
    </>
  );
}
