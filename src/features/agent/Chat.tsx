import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { QueryView } from '@/components/ui/QueryView';
import { VStack } from '@/components/ui/Stack';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import { listMessages } from '@/services/agent/messages';
import { SPACING } from '@/theme';

import { Composer } from './Composer';
import { ExamplePrompts } from './ExamplePrompts';
import { MessageList } from './MessageList';
import { useIsConnected } from './useIsConnected';
import { useMessageSender } from './useMessageSender';

export function Chat() {
  // A margin, unlike padding, is subtracted from the keyboard's overlap.
  const marginBottom = useBottomInset();
  const isConnected = useIsConnected();
  const sender = useMessageSender();
  const { limit, loadNextPage } = usePageLimit();
  const messagesQuery = useDatabaseQuery({
    key: ['agentMessages', limit],
    topics: ['agent_message'],
    read: (db) => listMessages(db, limit),
    keepsPreviousData: true,
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, { marginBottom }]}>
      <VStack isFlexible>
        <QueryView query={messagesQuery}>
          {(messages) =>
            messages.length === 0 ? (
              <ExamplePrompts onSelect={sender.sendMessage} />
            ) : (
              <MessageList
                messages={messages}
                sender={sender}
                onLoadOlder={() => loadNextPage(messages.length)}
              />
            )
          }
        </QueryView>
      </VStack>
      <VStack gap="sm" style={styles.footer}>
        {!isConnected && (
          <Banner
            icon={WifiOff}
            title="You’re offline"
            message="Connect to send messages. Everything else still works."
          />
        )}
        <Composer canSend={isConnected && !sender.isSending} onSend={sender.sendMessage} />
      </VStack>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
