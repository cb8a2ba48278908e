import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useActionMenu } from '@/components/sheets/useActionMenu';
import type { Automation } from '@/domain/automations/automation';
import { quoteTitle } from '@/domain/text';
import { useRunCommand } from '@/hooks/useCommand';
import { deleteAutomation, duplicateAutomation } from '@/services/automations/automations';

export function useAutomationMenu(onDeleted?: () => void) {
  const { navigate } = useNavigation();
  const showMenu = useActionMenu();
  const runCommand = useRunCommand();

  return ({ id, name }: Automation) =>
    showMenu(name, [
      {
        label: 'Run log',
        icon: History,
        onPress: () => navigate('AutomationRuns', { automationId: id }),
      },
      {
        label: 'Duplicate',
        icon: Copy,
        onPress: () =>
          runCommand((tx) => duplicateAutomation(tx, id), {
            undoMessage: 'Copy added, switched off',
          }),
      },
      {
        label: 'Delete',
        icon: Trash2,
        isDestructive: true,
        async onPress() {
          const undoMessage = `${quoteTitle(name)} deleted`;
          if (await runCommand((tx) => deleteAutomation(tx, id), { undoMessage })) onDeleted?.();
        },
      },
    ]);
}
