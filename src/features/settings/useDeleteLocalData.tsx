import Share from 'lucide-react-native/icons/share';

import { useExportBackup } from '@/components/data/useExportBackup';
import { Sheet } from '@/components/sheets/Sheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/text';
import { useRunAction } from '@/hooks/useRunAction';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { eraseLocalData } from '@/services/account/eraseLocalData';
import { useShowSheet } from '@/stores/sheetStore';

function DeleteLocalDataSheet({ onClose }: { onClose(isConfirmed?: boolean): void }) {
  const { startExport, isExporting } = useExportBackup();
  const isSignedIn = useSession() !== null;
  const { pendingCount = 0, isDeletionPending = false } = useSyncStatus() ?? {};
  const accountNote = isSignedIn
    ? ' You’ll be signed out, and what has synced stays in your account.'
    : '';
  return (
    <Sheet
      title="Delete all local data?"
      message={`Everything in Tessera is removed from this phone for good.${accountNote}`}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button
            label="Delete everything"
            variant="danger"
            isFlexible
            onPress={() => onClose(true)}
          />
        </>
      }
    >
      {isSignedIn && pendingCount > 0 && (
        <Banner
          title={`${formatCount(pendingCount, 'change hasn’t', 'changes haven’t')} synced yet`}
        />
      )}
      {isDeletionPending && (
        <Banner
          title="Your account data isn’t deleted yet"
          message="That request hasn’t reached the server, and this cancels it."
        />
      )}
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

export function useDeleteLocalData() {
  const showSheet = useShowSheet();
  const runAction = useRunAction();
  return async () => {
    const isConfirmed = await showSheet<boolean>((close) => (
      <DeleteLocalDataSheet onClose={close} />
    ));
    if (isConfirmed) await runAction(eraseLocalData);
  };
}
