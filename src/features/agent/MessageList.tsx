import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { toLocalDate } from '@/domain/time/localTime';
import type { AgentMessage } from '@/services/agent/messages';
import { SPACING } from '@/theme';

import { AnswerCard } from './answers/AnswerCard';
import { AgentBubble, UserBubble } from './Bubble';
import { DayHeader } from './DayHeader';
import { ProposalMessage } from './proposals/ProposalMessage';
import { ReplyStatus } from './ReplyStatus';
import type { MessageSender } from './useMessageSender';

type ContentProps = { message: AgentMessage; isSending: boolean };

const MessageContent = memo(function MessageContent({ message, isSending }: ContentProps) {
  const { role, text, proposal, query } = message;
  if (role === 'user') return <UserBubble text={text} />;
  // The request in progress may be a correction of this proposal.
  if (proposal)
    return <ProposalMessage message={{ ...message, proposal }} isDisabled={isSending} />;
  if (query) return <AnswerCard query={query} reply={text} />;
  return (
    <AgentBubble>
      <Text selectable>{text}</Text>
    </AgentBubble>
  );
});

type Props = {
  /** Newest first. */
  messages: AgentMessage[];
  sender: MessageSender;
  onLoadOlder(): void;
};

/** The list is inverted, so it opens at the newest message without measuring the older ones. */
export function MessageList({ messages, sender, onLoadOlder }: Props) {
  const listRef = useRef<FlatList<AgentMessage>>(null);
  const [latestMessage] = messages;
  const dates = messages.map(({ createdAt }) => toLocalDate(createdAt));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestMessage?.id]);

  function renderMessage({ item, index }: { item: AgentMessage; index: number }) {
    const date = toLocalDate(item.createdAt);
    return (
      <View style={styles.row}>
        {date !== dates[index + 1] && <DayHeader date={date} canClear={date === dates[0]} />}
        <MessageContent message={item} isSending={sender.isSending} />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={({ id }) => String(id)}
      renderItem={renderMessage}
      ListHeaderComponent={latestMessage && <ReplyStatus message={latestMessage} sender={sender} />}
      onEndReached={onLoadOlder}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  row: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
