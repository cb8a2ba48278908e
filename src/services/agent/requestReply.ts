import type { AgentResponse } from '@/api/agentApi';
import { TimeoutError } from '@/api/apiErrors';
import { closeProposal, insertMessage } from '@/database/repositories/agentRepository';
import type { WriteTransaction } from '@/database/types';
import { isJsonEqual } from '@/domain/agent/isJsonEqual';
import { hasExpired } from '@/domain/agent/proposalState';
import { DomainError } from '@/domain/errors';

import { buildAgentContext } from './buildAgentContext';
import { listMessages, type AgentMessage } from './messages';
import { toMessageFields } from './toMessageFields';
import { rethrowRequestError } from '../account/requestErrors';
import type { AppServices } from '../appServices';

const RECENT_MESSAGE_COUNT = 50;

/**
 * Returns the message whose draft the next request continues. A question is open until the next
 * agent message, and a proposal while it is pending. `messages` is ordered newest first.
 */
function findDraftMessage(messages: readonly AgentMessage[], now: Date): AgentMessage | null {
  const message = messages.find(({ draft }) => draft !== null);
  if (!message || hasExpired(message.createdAt, now)) return null;
  const isOpen = message.proposal
    ? message.proposalStatus === 'pending'
    : message === messages.find(({ role }) => role === 'agent');
  return isOpen ? message : null;
}

function cancelsEchoedDraft(response: AgentResponse): boolean {
  if ('proposal' in response) return response.isCorrection;
  return 'isCancellation' in response && response.isCancellation === true;
}

async function storeResponse(
  tx: WriteTransaction,
  response: AgentResponse,
  draftMessage: AgentMessage | null,
): Promise<void> {
  const fields = toMessageFields(response);
  if (draftMessage?.proposal) {
    if (cancelsEchoedDraft(response)) await closeProposal(tx, draftMessage.id, 'cancelled');
    // An unchanged draft stays with its proposal, so that a later correction cancels that proposal.
    else if (!fields.proposal && isJsonEqual(fields.draft, draftMessage.draft)) fields.draft = null;
  }
  await insertMessage(tx, fields);
}

function rethrowAgentError(error: unknown): never {
  if (error instanceof TimeoutError) throw new DomainError('The server took too long to answer.');
  return rethrowRequestError(error);
}

/** Sends the latest message, if it is the user's, and stores the response. It writes no record. */
export async function requestReply(services: AppServices): Promise<void> {
  const { adapters, api, database, session } = services;
  const messages = await listMessages(database.reader, RECENT_MESSAGE_COUNT);
  const [userMessage] = messages;
  if (userMessage?.role !== 'user') return;

  const draftMessage = findDraftMessage(messages, adapters.clock.getNow());
  const context = {
    ...(await buildAgentContext(services)),
    draft: draftMessage?.draft ?? undefined,
  };
  const response = await session
    .sendAuthenticated((token) => api.agent.sendMessage(token, { text: userMessage.text, context }))
    .catch(rethrowAgentError);

  await database.runTransaction(async (tx) => {
    const [latestMessage] = await listMessages(tx.db, 1);
    // The history may have been cleared during the request.
    if (latestMessage?.id !== userMessage.id) return;
    await storeResponse(tx, response, draftMessage);
  });
}
