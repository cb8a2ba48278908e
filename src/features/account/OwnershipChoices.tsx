import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useExportBackup } from '@/components/data/useExportBackup';
import { Sheet } from '@/components/sheets/Sheet';
import { useConfirm } from '@/components/sheets/useConfirm';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useRunAction } from '@/hooks/useRunAction';
import { replaceLocalData } from '@/services/account/eraseLocalData';
import { setSyncEnabled, uploadLocalData } from '@/services/sync/syncActions';
import { useShowSheet } from '@/stores/sheetStore';

function EraseSheet({ onClose }: { onClose(isConfirmed?: boolean): void }) {
  const { startExport, isExporting } = useExportBackup();
  return (
    <Sheet
      title="Erase the data on this phone?"
      message="Anything that isn’t in your account is gone for good, unless you export it first."
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Erase" variant="danger" isFlexible onPress={() => onClose(true)} />
        </>
      }
    >
      <Button
        label="Export a backup first"
        icon={Share}
        variant="secondary"
        isLoading={isExporting}
        onPress={startExport}
      />
    </Sheet>
  );
}

/** What can happen to local data that does not belong to the signed-in user's dataset. */
export function OwnershipChoices({ email }: { email: string }) {
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showSheet = useShowSheet();

  async function confirmUpload() {
    const isConfirmed = await confirm({
      title: 'Upload this phone’s data?',
      message: `Everything on this phone is added to ${email} and appears on its other devices.`,
      confirmLabel: 'Upload',
    });
    if (isConfirmed) await runAction(uploadLocalData);
  }

  async function confirmErase() {
    const isConfirmed = await showSheet<boolean>((close) => <EraseSheet onClose={close} />);
    if (isConfirmed) await runAction(replaceLocalData);
  }

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={Smartphone} color="blue" />}
        title="Keep it on this phone only"
        subtitle="Turns sync off"
        onPress={() => runAction(setSyncEnabled, false)}
      />
      <Row
        leading={<IconTile icon={CloudUpload} color="green" />}
        title="Upload it"
        subtitle="Adds it to your account"
        onPress={confirmUpload}
      />
      <Row
        leading={<IconTile icon={Trash2} color="red" />}
        title="Erase it"
        subtitle="Replaces it with what’s in your account"
        onPress={confirmErase}
      />
    </RowGroup>
  );
}
