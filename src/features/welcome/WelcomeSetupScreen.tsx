import { useState } from 'react';

import { useRegionalSettingRows } from '@/components/data/useRegionalSettingRows';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Mark } from '@/components/ui/Mark';
import { Row } from '@/components/ui/Row';
import { ScreenFooter, ScrollContent, StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { RegionalSettings } from '@/domain/settings';
import { useRunCommand } from '@/hooks/useCommand';
import { useSettings } from '@/hooks/useSettings';
import { completeWelcome } from '@/services/firstLaunch';
import { setInitialSettings } from '@/services/settings';

export function WelcomeSetupScreen() {
  const runCommand = useRunCommand();
  const [choices, setChoices] = useState<RegionalSettings>(useSettings());
  const { currencyRow, weekStartRow } = useRegionalSettingRows(choices, (changes) =>
    setChoices({ ...choices, ...changes }),
  );
  const finishSetup = () =>
    runCommand(async (tx) => {
      await setInitialSettings(tx, choices);
      await completeWelcome(tx);
    });

  return (
    <StackScreen>
      <ScrollContent>
        <Mark size={56} />
        <Text role="heading" variant="title">
          Does this look right?
        </Text>
        <Text color="textSecondary">
          These come from your phone. You can change them later in Settings.
        </Text>
        <RowGroup>
          <Row {...currencyRow} />
          <Row {...weekStartRow} />
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        <Button label="Start planning" isFlexible onPress={finishSetup} />
      </ScreenFooter>
    </StackScreen>
  );
}
