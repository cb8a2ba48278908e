import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';

import { BadgeButton } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { RunListItem } from '@/database/repositories/automationRepository';
import { getTimePart, toLocalDateTime } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunAction } from '@/hooks/useRunAction';
import { retryRun } from '@/services/automations/runOccurrence';
import { useShowSheet } from '@/stores/sheetStore';

import { RunSheet } from './RunSheet';

const STATUS_STYLES = {
  success: { icon: Check, color: 'green', label: 'Succeeded' },
  skipped: { icon: SkipForward, color: 'textSecondary', label: 'Skipped' },
  failed: { icon: X, color: 'red', label: 'Failed' },
} as const;

export function RunRow({ run }: { run: RunListItem }) {
  const runAction = useRunAction();
  const showSheet = useShowSheet();
  const { formatTime } = useFormatters();
  const { icon, color, label } = STATUS_STYLES[run.status];
  const title = run.automationName ?? 'Deleted automation';
  const isResolved = run.status === 'failed' && run.hasSucceeded;
  const canRetry = run.status === 'failed' && !isResolved && run.automationName !== null;

  return (
    <Row
      aria-label={`${title}, ${label}: ${run.message}`}
      title={title}
      subtitle={isResolved ? `Retried since: ${run.message}` : run.message}
      leading={<IconTile icon={icon} color={isResolved ? 'textSecondary' : color} />}
      trailing={
        !canRetry && (
          <Text variant="caption" color="textSecondary" isTabular>
            {formatTime(getTimePart(toLocalDateTime(run.firedAt)))}
          </Text>
        )
      }
      trailingControl={
        canRetry ? (
          <BadgeButton
            label="Retry"
            accessibilityLabel={`Retry ${title}`}
            onPress={() => runAction(retryRun, run)}
          />
        ) : undefined
      }
      onPress={() => showSheet(() => <RunSheet run={run} title={title} statusLabel={label} />)}
    />
  );
}
