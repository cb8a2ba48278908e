import type { SqlExecutor } from '@/database/types';
import { createSqlExecutor } from '@/platform/expo/sqlExecutor';

/** Real SQLite. The `storage` entry of sessionStorage can make it `failing` or `stalled`. */
export function createPreviewSqlExecutor(): SqlExecutor {
  const executor = createSqlExecutor();
  return {
    execute(statement, parameters) {
      const mode = sessionStorage.getItem('storage');
      if (mode === 'failing') return Promise.reject(new Error('Simulated storage failure'));
      if (mode === 'stalled') return new Promise(() => undefined);
      return executor.execute(statement, parameters);
    },
  };
}
