import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useDeleteAccountData } from '@/components/account/useDeleteAccountData';
import { useExportBackup } from '@/components/data/useExportBackup';
import { useRegionalSettingRows } from '@/components/data/useRegionalSettingRows';
import {
  NotificationBanner,
  useAreNotificationsRefused,
} from '@/components/planner/NotificationBanner';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { AccountRow } from './AccountRow';
import { AppearanceSection } from './AppearanceSection';
import { AppLockRow } from './AppLockRow';
import { useDeleteLocalData } from './useDeleteLocalData';

export function SettingsScreen() {
  const { navigate } = useNavigation();
  const { weekStartRow, currencyRow } = useRegionalSettingRows(useSettings(), useUpdateSettings());
  const { startExport, isExporting } = useExportBackup();
  const deleteLocalData = useDeleteLocalData();
  const deleteAccountData = useDeleteAccountData();
  const areNotificationsRefused = useAreNotificationsRefused();

  return (
    <StackScreen title="Settings">
      <ScrollContent>
        {areNotificationsRefused && <NotificationBanner />}
        <AccountRow />
        <AppearanceSection />
        <Section title="Preferences">
          <RowGroup>
            <Row {...weekStartRow} />
            <Row {...currencyRow} />
            <Row
              icon={LayoutGrid}
              title="Default views"
              hasChevron
              onPress={() => navigate('DefaultViews')}
            />
            <Row
              icon={Bell}
              title="Notifications"
              hasChevron
              onPress={() => navigate('NotificationSettings')}
            />
          </RowGroup>
        </Section>
        <Section title="Privacy and data">
          <RowGroup>
            <AppLockRow />
            <Row
              icon={Share}
              title="Export to JSON"
              value={isExporting ? 'Preparing…' : undefined}
              hasChevron
              onPress={startExport}
            />
            <Row
              icon={ArchiveRestore}
              title="Restore from a backup"
              hasChevron
              onPress={() => navigate('RestoreBackup')}
            />
            <Row
              icon={History}
              title="Recently deleted"
              hasChevron
              onPress={() => navigate('RecentlyDeleted')}
            />
            <Row
              icon={Trash2}
              title="Delete all local data"
              titleColor="red"
              onPress={deleteLocalData}
            />
            <Row
              icon={CloudOff}
              title="Delete account data"
              titleColor="red"
              onPress={deleteAccountData}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <Row icon={Info} title="About Tessera" hasChevron onPress={() => navigate('About')} />
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
