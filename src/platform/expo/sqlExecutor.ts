import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlExecutor } from '@/database/types';

const DATABASE_NAME = 'tessera.db';

/** Opens the file on the first statement, so a failed open is tried again by the next one. */
export function createSqlExecutor(): SqlExecutor {
  let connection: SQLiteDatabase | undefined;
  return {
    async execute(source, parameters = []) {
      connection ??= await openDatabaseAsync(DATABASE_NAME);
      const statement = await connection.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
