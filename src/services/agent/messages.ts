import type { AgentDraft, AgentQuery, Proposal } from '@/api/agentApi';
import {
  deleteAllMessages,
  findMessageRow,
  insertMessage,
  listMessageRows,
  type AgentMessageRow,
} from '@/database/repositories/agentRepository';
import type { DatabaseHandle, WriteTransaction } from '@/database/types';
import { messageTextSchema } from '@/domain/agent/messageText';
import { parseInput } from '@/domain/errors';

/** A row whose JSON columns have the API's types, which the database layer cannot import. */
export type AgentMessage = AgentMessageRow & {
  proposal: Proposal | null;
  query: AgentQuery | null;
  draft: AgentDraft | null;
};

export type MessageWithProposal = AgentMessage & { proposal: Proposal };

/** Returns the latest `limit` messages, newest first. */
export function listMessages(db: DatabaseHandle, limit: number) {
  return listMessageRows(db, limit) as Promise<AgentMessage[]>;
}

export function findMessage(db: DatabaseHandle, id: number) {
  return findMessageRow(db, id) as Promise<AgentMessage | null>;
}

export function addUserMessage(tx: WriteTransaction, text: string): Promise<void> {
  return insertMessage(tx, { role: 'user', text: parseInput(messageTextSchema, text) });
}

/** Keeps the records that confirmed proposals created. */
export function clearChat(tx: WriteTransaction): Promise<void> {
  return deleteAllMessages(tx);
}
