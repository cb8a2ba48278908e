import { useRef, useState } from 'react';

import { useRunCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import { addUserMessage } from '@/services/agent/messages';
import { requestReply } from '@/services/agent/requestReply';
import { reportError } from '@/services/logError';

// Applies to a message that was left without a reply when the app last closed.
const INTERRUPTED_MESSAGE = 'This message was interrupted. Nothing was saved.';

export type MessageSender = {
  isSending: boolean;
  /** Why the user's latest message has no reply. Null while a request runs and after a success. */
  failureMessage: string | null;
  /** Resolves to true once `text` is stored, without waiting for the reply. */
  sendMessage(text: string): Promise<boolean>;
  retryMessage(): void;
};

/** Runs one request at a time. */
export function useMessageSender(): MessageSender {
  const services = useServices();
  const runCommand = useRunCommand();
  const [isSending, setIsSending] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(INTERRUPTED_MESSAGE);
  // The second tap of a double tap can arrive before `isSending` is rendered.
  const isSendingRef = useRef(false);

  function updateIsSending(value: boolean) {
    isSendingRef.current = value;
    setIsSending(value);
  }

  async function fetchReply() {
    updateIsSending(true);
    setFailureMessage(null);
    await requestReply(services).catch((error) =>
      setFailureMessage(reportError('Agent request', error)),
    );
    updateIsSending(false);
  }

  return {
    isSending,
    failureMessage,
    async sendMessage(text) {
      if (isSendingRef.current) return false;
      updateIsSending(true);
      const isStored = (await runCommand((tx) => addUserMessage(tx, text))) !== undefined;
      if (isStored) void fetchReply();
      else updateIsSending(false);
      return isStored;
    },
    retryMessage() {
      if (!isSendingRef.current) void fetchReply();
    },
  };
}
