import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ProposalStatus } from '@/domain/agent/proposalState';

/** The chat history. It belongs to the device and is never synced. */
export const agentMessages = sqliteTable('agent_messages', {
  // Orders the history, because the device clock can move backwards.
  id: integer().primaryKey({ autoIncrement: true }),
  createdAt: text().notNull(),
  role: text().$type<'user' | 'agent'>().notNull(),
  text: text().notNull(),
  proposal: text({ mode: 'json' }),
  proposalStatus: text().$type<ProposalStatus>(),
  /** The record that a confirmed proposal created or changed. */
  recordId: text(),
  query: text({ mode: 'json' }),
  draft: text({ mode: 'json' }),
  suggestions: text({ mode: 'json' }).$type<string[]>(),
});
