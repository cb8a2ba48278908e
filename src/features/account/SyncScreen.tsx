import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { Switch } from '@/components/ui/Switch';
import { toLocalDateTime } from '@/domain/time/localTime';
import { useRunCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunAction } from '@/hooks/useRunAction';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useSyncStatusQuery } from '@/hooks/useSyncStatus';
import { dismissSessionExpiry, setSyncEnabled } from '@/services/sync/syncActions';
import { needsOwnershipDecision } from '@/services/sync/syncState';
import type { SyncStatus } from '@/services/sync/syncStatus';

import { AccountSection } from './AccountSection';
import { NoServerState } from './NoServerState';
import { OwnershipChoices } from './OwnershipChoices';
import { SyncIssues } from './SyncIssues';
import { SyncStatusCard } from './SyncStatusCard';

function SyncControls({ status: { phase, isEnabled, lastSyncedAt } }: { status: SyncStatus }) {
  const { formatDateTime } = useFormatters();
  const runAction = useRunAction();
  return (
    <RowGroup>
      <Row
        icon={RefreshCw}
        title="Sync"
        trailingControl={
          <Switch
            label="Sync"
            value={isEnabled}
            isDisabled={phase === 'deletion_pending'}
            onChange={(value) => runAction(setSyncEnabled, value)}
          />
        }
      />
      <Row
        icon={Clock}
        title="Last synced"
        value={lastSyncedAt ? formatDateTime(toLocalDateTime(lastSyncedAt)) : 'Never'}
      />
    </RowGroup>
  );
}

function SignedOutControls({ status }: { status: SyncStatus }) {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  return (
    <>
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      {status.phase === 'session_expired' && (
        <Button
          label="Stay signed out"
          variant="secondary"
          onPress={() => runCommand(dismissSessionExpiry)}
        />
      )}
    </>
  );
}

function SyncContent({ status }: { status: SyncStatus }) {
  const user = useSession();

  function renderControls() {
    if (!user) return <SignedOutControls status={status} />;
    if (needsOwnershipDecision(status.blocker)) return <OwnershipChoices email={user.email} />;
    return <SyncControls status={status} />;
  }

  return (
    <ScrollContent>
      <SyncStatusCard status={status} />
      {renderControls()}
      <SyncIssues />
      {user && <AccountSection email={user.email} status={status} />}
    </ScrollContent>
  );
}

export function SyncScreen() {
  const { api, sync } = useServices();
  const query = useSyncStatusQuery();
  const canSync = query.data?.blocker === null;
  return (
    <StackScreen
      title="Account and sync"
      headerActions={
        canSync && <IconButton icon={RefreshCw} label="Sync now" onPress={sync.syncNow} />
      }
    >
      {api.hasServer ? (
        <QueryView query={query}>{(status) => <SyncContent status={status} />}</QueryView>
      ) : (
        <NoServerState />
      )}
    </StackScreen>
  );
}
