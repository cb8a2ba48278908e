import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';

import { useDeleteAccountData } from '@/components/account/useDeleteAccountData';
import { useConfirm } from '@/components/sheets/useConfirm';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { formatCount } from '@/domain/text';
import { useRunAction } from '@/hooks/useRunAction';
import { signOut } from '@/services/account/accountActions';
import type { SyncStatus } from '@/services/sync/syncStatus';
import { useShowSheet } from '@/stores/sheetStore';

import { DeleteUserSheet } from './DeleteUserSheet';

function describeSignOut({ isDeletionPending, pendingCount }: SyncStatus): string {
  if (isDeletionPending) {
    return 'Your account data hasn’t been deleted yet. It stays on the server until you sign in again on this phone.';
  }
  return pendingCount > 0
    ? `Your data stays on this phone, including ${formatCount(pendingCount, 'change')} that will sync when you sign in again.`
    : 'Your data stays on this phone, and stops syncing until you sign in again.';
}

export function AccountSection({ email, status }: { email: string; status: SyncStatus }) {
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showSheet = useShowSheet();
  const deleteAccountData = useDeleteAccountData();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: describeSignOut(status),
      confirmLabel: 'Sign out',
      isDestructive: status.isDeletionPending,
    });
    if (isConfirmed) await runAction(signOut);
  }

  return (
    <Section title="Account">
      <RowGroup>
        <Row icon={LogOut} title="Sign out" subtitle={email} onPress={confirmSignOut} />
        <Row
          icon={CloudOff}
          title="Delete account data"
          titleColor="red"
          disabled={status.phase === 'deletion_pending'}
          onPress={deleteAccountData}
        />
        <Row
          icon={UserX}
          title="Delete account"
          titleColor="red"
          onPress={() => showSheet((close) => <DeleteUserSheet onClose={close} />)}
        />
      </RowGroup>
    </Section>
  );
}
