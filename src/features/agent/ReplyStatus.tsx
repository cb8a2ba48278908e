import { Banner } from '@/components/ui/Banner';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AgentMessage } from '@/services/agent/messages';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

import { TypingIndicator } from './TypingIndicator';
import type { MessageSender } from './useMessageSender';
import { useRemainingSec } from './useRemainingSec';

type Props = { message: AgentMessage; sender: MessageSender };

/** A suggestion can be a whole sentence, which Chip would truncate. */
function SuggestionChips({ message, sender }: Props) {
  const styles = useStyles();
  const remainingSec = useRemainingSec(message.createdAt);
  if (remainingSec === 0) return null;
  return (
    <HStack gap="sm" isWrapping>
      {message.suggestions?.map((text, index) => (
        <Touchable key={index} onPress={() => sender.sendMessage(text)} style={styles.chip}>
          <Text variant="tab" weight="semibold" color="accent" numberOfLines={2}>
            {text}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}

/** What follows the latest `message`: the typing state, a failure with Retry, or suggestions. */
export function ReplyStatus({ message, sender }: Props) {
  if (message.role === 'agent') {
    return message.suggestions && <SuggestionChips message={message} sender={sender} />;
  }
  if (sender.failureMessage === null) return <TypingIndicator />;
  return (
    <Banner
      color="red"
      title="No answer"
      message={sender.failureMessage}
      action={{ label: 'Retry', onPress: sender.retryMessage }}
    />
  );
}

const useStyles = createStyles(({ getTint }) => ({
  chip: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: getTint('accent'),
  },
}));
