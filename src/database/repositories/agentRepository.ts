import { and, desc, eq } from 'drizzle-orm';

import type { ProposalStatus } from '@/domain/agent/proposalState';

import { agentMessages } from '../schema/agentTables';
import type { DatabaseHandle, WriteTransaction } from '../types';

export type AgentMessageRow = typeof agentMessages.$inferSelect;
export type AgentMessageFields = Omit<typeof agentMessages.$inferInsert, 'id' | 'createdAt'>;

/** Returns the latest `limit` rows, newest first. */
export function listMessageRows(db: DatabaseHandle, limit: number): Promise<AgentMessageRow[]> {
  return db.select().from(agentMessages).orderBy(desc(agentMessages.id)).limit(limit);
}

export async function findMessageRow(
  db: DatabaseHandle,
  id: number,
): Promise<AgentMessageRow | null> {
  const [row] = await db.select().from(agentMessages).where(eq(agentMessages.id, id));
  return row ?? null;
}

export async function insertMessage(
  tx: WriteTransaction,
  fields: AgentMessageFields,
): Promise<void> {
  await tx.db.insert(agentMessages).values({ ...fields, createdAt: tx.now });
  tx.changedTopics.add('agent_message');
}

/** Returns false, and changes nothing, unless message `id` has a pending proposal. */
export async function closeProposal(
  tx: WriteTransaction,
  id: number,
  proposalStatus: Exclude<ProposalStatus, 'pending'>,
  recordId: string | null = null,
): Promise<boolean> {
  const updatedRows = await tx.db
    .update(agentMessages)
    .set({ proposalStatus, recordId })
    .where(and(eq(agentMessages.id, id), eq(agentMessages.proposalStatus, 'pending')))
    .returning({ id: agentMessages.id });
  tx.changedTopics.add('agent_message');
  return updatedRows.length > 0;
}

export async function deleteAllMessages(tx: WriteTransaction): Promise<void> {
  await tx.db.delete(agentMessages);
  tx.changedTopics.add('agent_message');
}
