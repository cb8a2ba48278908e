import { StyleSheet } from 'react-native';

import { useConfirm } from '@/components/sheets/useConfirm';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { LocalDate } from '@/domain/time/localTime';
import { useRunCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { clearChat } from '@/services/agent/messages';
import { SIZES } from '@/theme';

export function DayHeader({ date, canClear }: { date: LocalDate; canClear: boolean }) {
  const { formatDay } = useFormatters();
  const confirm = useConfirm();
  const runCommand = useRunCommand();

  async function requestClearChat() {
    const isConfirmed = await confirm({
      title: 'Clear this chat?',
      message: 'Every message is deleted from this phone. Anything you confirmed is kept.',
      confirmLabel: 'Delete messages',
      isDestructive: true,
    });
    if (isConfirmed) await runCommand(clearChat);
  }

  return (
    <HStack justify="space-between" style={styles.header}>
      <Text variant="overline" color="textSecondary">
        {formatDay(date)}
      </Text>
      {canClear && (
        <TextButton label="Clear chat" color="textSecondary" onPress={requestClearChat} />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({ header: { minHeight: SIZES.touchTarget } });
