import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';

import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { SIZES, SPACING } from '@/theme';

export function AccountRow() {
  const { navigate } = useNavigation();
  const status = useSyncStatus();
  const isSynced = status?.phase === 'synced';
  return (
    <RowGroup>
      <Row
        title="Account and sync"
        subtitle={status?.summary}
        leading={
          <IconTile
            icon={isSynced ? CloudCheck : Cloud}
            color={isSynced ? 'green' : 'accent'}
            size={SIZES.touchTarget}
          />
        }
        hasChevron
        onPress={() => navigate('Sync')}
        style={{ paddingVertical: SPACING.xs }}
      />
    </RowGroup>
  );
}
