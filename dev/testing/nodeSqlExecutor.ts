import Libsql from 'libsql';

import type { SqlExecutor } from '@/database/types';

/** Real SQLite for tests and benchmarks. */
export function createNodeSqlExecutor(filePath = ':memory:'): SqlExecutor {
  const connection = new Libsql(filePath);
  return {
    async execute(source, parameters = []) {
      const statement = connection.prepare(source);
      if (statement.columns().length > 0) return statement.raw().all(parameters) as unknown[][];
      statement.run(parameters);
      return [];
    },
  };
}
