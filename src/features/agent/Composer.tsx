import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { PlainInput } from '@/components/forms/PlainInput';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { messageTextSchema } from '@/domain/agent/messageText';
import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

type Props = { canSend: boolean; onSend(text: string): Promise<boolean> };

export function Composer({ canSend, onSend }: Props) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const issue = messageTextSchema.safeParse(text).error?.issues[0];
  const isReady = canSend && issue === undefined;

  async function submitText() {
    if (!isReady || !(await onSend(text))) return;
    // Keeps anything typed while the message was being stored.
    setText((currentText) => currentText.replace(text, ''));
  }

  return (
    <>
      {text.trim() !== '' && <FieldError message={issue?.message} />}
      <HStack style={styles.field}>
        <PlainInput
          label="Message"
          placeholder="Ask or add anything"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
          returnKeyType="send"
          submitBehavior="submit"
          enablesReturnKeyAutomatically
          style={styles.input}
        />
        <Touchable aria-label="Send" disabled={!isReady} onPress={submitText} style={styles.button}>
          <View style={[styles.buttonFill, isReady && styles.readyButtonFill]}>
            <Icon icon={ArrowUp} color={isReady ? 'onAccent' : 'text'} />
          </View>
        </Touchable>
      </HStack>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    paddingLeft: SPACING.lg + SPACING.xxs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minHeight: SIZES.row },
  button: { padding: SPACING.xs + SPACING.xxs },
  buttonFill: {
    padding: SPACING.sm + SPACING.xxs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.raised,
  },
  readyButtonFill: { backgroundColor: colors.accent },
}));
