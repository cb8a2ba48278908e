import { integer, text } from 'drizzle-orm/sqlite-core';

export function createRecordColumns() {
  return {
    id: text().primaryKey(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    deletedAt: text(),
    userId: text(),
    unknownFields: text({ mode: 'json' }).$type<Record<string, unknown>>(),
  };
}

export function createBooleanColumn() {
  return integer({ mode: 'boolean' }).notNull();
}

export function createJsonColumn<Value>() {
  return text({ mode: 'json' }).$type<Value>().notNull();
}
