import 'dotenv/config';

import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/tessera';

function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${databaseName}` }).href;
}

async function runAdminQuery(statement: string, parameters: string[] = []) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

export async function ensureDevDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await runAdminQuery(`create database ${pg.escapeIdentifier(name)}`);
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase() {
  const name = `tessera_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminQuery(`create database ${name}`);
  return {
    databaseUrl: getDatabaseUrl(name),
    dropDatabase: () => runAdminQuery(`drop database if exists ${name} with (force)`),
  };
}
