import Libsql from 'libsql';

import type { SqlExecutor } from '@/database/types';

/** Real SQLite for tests and benchmarks. */
export function createNodeSqlExecutor(filePath = ':memory:'): SqlExecutor {
  const connection = new Libsql(filePath);
  // libsql cannot finalize a statement, and each live one slows every commit, so they are reused.
  const statementsBySource = new Map<string, Libsql.Statement>();
  return {
    async execute(source, parameters = []) {
      const statement = statementsBySource.get(source) ?? connection.prepare(source);
      statementsBySource.set(source, statement);
      if (statement.columns().length > 0) return statement.raw().all(parameters) as unknown[][];
      statement.run(parameters);
      return [];
    },
  };
}
