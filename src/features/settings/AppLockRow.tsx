import Lock from 'lucide-react-native/icons/lock';

import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Switch } from '@/components/ui/Switch';
import { setDeviceValue } from '@/database/deviceValues';
import { useRunCommand } from '@/hooks/useCommand';
import { useRootState } from '@/hooks/useRootState';
import { useAdapters } from '@/hooks/useServices';
import { IS_LOCK_ENABLED, verifyDeviceOwner } from '@/services/appLock';
import { useShowSheet } from '@/stores/sheetStore';

export function AppLockRow() {
  const adapters = useAdapters();
  const showSheet = useShowSheet();
  const runCommand = useRunCommand();
  const isEnabled = useRootState().data?.isLockEnabled ?? false;

  async function changeLock(shouldEnable: boolean) {
    if (shouldEnable && !(await adapters.deviceAuthenticator.isAvailable())) {
      await showSheet((close) => (
        <Sheet
          title="Set a passcode first"
          message="App lock uses your phone’s passcode, face or fingerprint. This phone has none yet, so add one in its settings."
          footer={<Button label="OK" isFlexible onPress={close} />}
        />
      ));
    } else if (await verifyDeviceOwner(adapters, `Turn app lock ${shouldEnable ? 'on' : 'off'}`)) {
      await runCommand((tx) => setDeviceValue(tx, IS_LOCK_ENABLED, shouldEnable));
    }
  }

  return (
    <Row
      icon={Lock}
      title="App lock"
      trailingControl={<Switch label="App lock" value={isEnabled} onChange={changeLock} />}
    />
  );
}
