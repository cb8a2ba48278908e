import { useNavigation, usePreventRemove } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressRing } from '@/components/ui/Progress';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { RestorePreviewContent } from './RestorePreviewContent';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreBackupScreen() {
  const navigation = useNavigation();
  const { state, chooseFile, startRestore } = useRestoreFlow();
  // The transaction holds the database, so every other screen would wait without an explanation.
  usePreventRemove(state.step === 'restoring', () => undefined);

  return (
    <StackScreen title="Restore a backup">
      {(state.step === 'choose' || state.step === 'reading') && (
        <ScrollContent>
          {state.step === 'choose' && state.error !== undefined && (
            <Banner color="red" title="Nothing was restored" message={state.error} />
          )}
          <EmptyState
            icon={ArchiveRestore}
            title="Choose a backup file"
            hint="You’ll see what it holds before anything changes."
          >
            <Button
              label="Choose a file"
              icon={FolderOpen}
              isLoading={state.step === 'reading'}
              onPress={chooseFile}
            />
          </EmptyState>
        </ScrollContent>
      )}
      {state.step === 'preview' && (
        <RestorePreviewContent
          {...state.loaded}
          onChooseFile={chooseFile}
          onRestore={(revivesDeleted) => startRestore(state.loaded.backup, revivesDeleted)}
        />
      )}
      {state.step === 'restoring' && (
        <VStack gap="lg" align="center" justify="center" isFlexible>
          <ProgressRing label="Restoring" fraction={state.fraction} size={120} thickness={10}>
            <Text variant="subtitle" isTabular>
              {Math.round(state.fraction * 100)}%
            </Text>
          </ProgressRing>
          <Text color="textSecondary">Restoring. Keep Tessera open.</Text>
        </VStack>
      )}
      {state.step === 'finished' && (
        <EmptyState
          icon={Check}
          color="green"
          title="Backup restored"
          hint="Everything is back in its place."
        >
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
