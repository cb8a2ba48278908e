import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The chat history. It belongs to the device and is never synced. */
export const agentMessages = sqliteTable(
  'agent_messages',
  {
    id: text().primaryKey(),
    createdAt: text().notNull(),
    role: text().$type<'user' | 'agent'>().notNull(),
    text: text().notNull(),
    proposal: text({ mode: 'json' }),
    proposalStatus: text().$type<'pending' | 'confirmed' | 'cancelled'>(),
  },
  (table) => [index('agent_messages_created').on(table.createdAt)],
);
