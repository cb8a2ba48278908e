import Lock from 'lucide-react-native/icons/lock';

import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Switch } from '@/components/ui/Switch';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { useAdapters } from '@/hooks/useServices';
import { IS_LOCK_ENABLED, verifyDeviceOwner } from '@/services/appLock';
import { useShowSheet } from '@/stores/sheetStore';

export function AppLockRow() {
  const adapters = useAdapters();
  const showSheet = useShowSheet();
  const [isEnabled = false, setIsEnabled] = useDeviceValue(IS_LOCK_ENABLED);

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
      await setIsEnabled(shouldEnable);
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
