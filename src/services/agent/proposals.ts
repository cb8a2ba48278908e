import { closeProposal } from '@/database/repositories/agentRepository';
import type { WriteTransaction } from '@/database/types';
import { hasExpired } from '@/domain/agent/proposalState';
import { DomainError } from '@/domain/errors';
import type { DomainEvent } from '@/domain/events';

import { applyProposal } from './applyProposal';
import { findMessage } from './messages';
import { validateReferences } from './validateReferences';

/**
 * Does nothing unless the proposal is pending. Its record and its status are written in one
 * transaction, so a proposal is applied at most once.
 */
export async function confirmProposal(
  tx: WriteTransaction,
  messageId: number,
): Promise<{ events: DomainEvent[] }> {
  const message = await findMessage(tx.db, messageId);
  if (!message?.proposal || message.proposalStatus !== 'pending') return { events: [] };
  if (hasExpired(message.createdAt, new Date(tx.now))) {
    throw new DomainError('This proposal has expired. Ask again.');
  }
  await validateReferences(tx.db, message.proposal);
  const { id, events = [] } = await applyProposal(tx, message.proposal);
  await closeProposal(tx, messageId, 'confirmed', id);
  return { events };
}

export async function cancelProposal(tx: WriteTransaction, messageId: number): Promise<void> {
  await closeProposal(tx, messageId, 'cancelled');
}
