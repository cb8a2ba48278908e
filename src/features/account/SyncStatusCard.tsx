import CirclePause from 'lucide-react-native/icons/circle-pause';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconComponent } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/Progress';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/text';
import { useFormatters } from '@/hooks/useFormatters';
import type { SyncStatus } from '@/services/sync/syncStatus';
import { SPACING, type ColorName } from '@/theme';

const ICON_TILE_SIZE = 60;

type Appearance = { icon: IconComponent; color: ColorName; title: string; message: string };

function describeProgress(progress: SyncStatus['progress'], locale: string): string {
  if (!progress) return 'You can keep using Tessera.';
  const count = progress.recordCount.toLocaleString(locale);
  return progress.direction === 'push'
    ? `Sent ${count} of ${progress.totalCount.toLocaleString(locale)} changes`
    : `Received ${count} items so far`;
}

function getAppearance(
  { phase, pendingCount, rejectedCount, progress }: SyncStatus,
  locale: string,
): Appearance {
  const describeSaved = (count: number) =>
    `${count > 0 ? formatCount(count, 'change is', 'changes are') : 'Changes are'} saved on this phone`;
  const describeQueue = (condition: string) =>
    `${describeSaved(pendingCount)} and will sync ${condition}.`;

  const appearances: Record<SyncStatus['phase'], Appearance> = {
    synced: {
      icon: CloudCheck,
      color: 'green',
      title: 'Up to date',
      message: 'Everything on this phone has synced.',
    },
    syncing: {
      icon: RefreshCw,
      color: 'accent',
      title: 'Syncing…',
      message: describeProgress(progress, locale),
    },
    pending: {
      icon: CloudUpload,
      color: 'accent',
      title: 'Waiting to sync',
      message: describeQueue('in a moment'),
    },
    offline: {
      icon: CloudOff,
      color: 'amber',
      title: 'You’re offline',
      message: describeQueue('when you’re back online'),
    },
    unreachable: {
      icon: CloudAlert,
      color: 'amber',
      title: 'Can’t reach the server',
      message: describeQueue('as soon as it answers'),
    },
    server_error: {
      icon: CloudAlert,
      color: 'amber',
      title: 'The server is having trouble',
      message: describeQueue('when it recovers'),
    },
    storage_error: {
      icon: CloudAlert,
      color: 'red',
      title: 'Couldn’t sync',
      message: 'Check that this phone has free space. Tessera will keep trying.',
    },
    rejected: {
      icon: CloudAlert,
      color: 'red',
      title: 'Some changes didn’t sync',
      message: `${describeSaved(rejectedCount)} only. Everything else is up to date.`,
    },
    off: {
      icon: CloudOff,
      color: 'textSecondary',
      title: 'Sync is off',
      message: describeQueue('when you turn it on'),
    },
    signed_out: {
      icon: Cloud,
      color: 'accent',
      title: 'Your data is on this phone',
      message:
        'Sign in to sync it with your other devices and use AI Center. Everything else works without an account.',
    },
    session_expired: {
      icon: LogIn,
      color: 'amber',
      title: 'Sign in again',
      message: describeQueue('once you’re signed in'),
    },
    deletion_pending: {
      icon: Hourglass,
      color: 'amber',
      title: 'Deletion pending',
      message:
        'Your account data will be deleted as soon as the server can be reached. Stay signed in until then.',
    },
    other_owner: {
      icon: CirclePause,
      color: 'amber',
      title: 'This data is from another account',
      message: 'Sync is paused until you choose what happens to the data on this phone.',
    },
    stale_dataset: {
      icon: CirclePause,
      color: 'amber',
      title: 'Your account data was reset',
      message:
        'It was deleted, or the server was restored from a backup. Choose what happens to the data on this phone.',
    },
  };
  return appearances[phase];
}

export function SyncStatusCard({ status }: { status: SyncStatus }) {
  const { icon, color, title, message } = getAppearance(status, useFormatters().locale);
  const { phase, progress } = status;
  return (
    <Card style={styles.card}>
      <VStack align="center">
        <IconTile icon={icon} color={color} size={ICON_TILE_SIZE} />
      </VStack>
      <VStack accessible aria-live="polite" gap="xs">
        <Text variant="subtitle" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {message}
        </Text>
      </VStack>
      {phase === 'syncing' && progress?.direction === 'push' && (
        <ProgressBar label="Sync progress" fraction={progress.recordCount / progress.totalCount} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.xxl, gap: SPACING.md },
});
