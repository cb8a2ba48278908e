import type { WriteTransaction } from '@/database/types';
import { undoChanges } from '@/database/write/undoChanges';
import { insertRecord } from '@/database/write/writeRecords';
import type { InputOf, RecordType } from '@/domain/records/recordTypes';
import type { LocalDateTime } from '@/domain/time/localTime';
import { getAppServices } from '@/services/appServices';
import { executeCommand } from '@/services/executeCommand';

import { createNodeSqlExecutor } from './nodeSqlExecutor';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createFakeApi } from '../fakes/fakeApi';

type UseCase<Args extends unknown[], Result> = (
  tx: WriteTransaction,
  ...args: Args
) => Promise<Result>;

/** The app's services on a new in-memory database. `now` defaults to Wed 2027-03-17 10:20. */
export async function createTestContext({ now }: { now?: LocalDateTime } = {}) {
  const adapters = createFakeAdapters(createNodeSqlExecutor());
  if (now) adapters.clock.setLocalTime(now);
  const api = createFakeApi();
  const services = await getAppServices({ adapters, api });

  /** Executes a use case and returns its result with the function that undoes it. */
  async function executeUndoable<Args extends unknown[], Result>(
    useCase: UseCase<Args, Result>,
    ...args: Args
  ) {
    const { result, changes } = await executeCommand(services, (tx) => useCase(tx, ...args));
    return { result, undo: () => executeCommand(services, (tx) => undoChanges(tx, changes)) };
  }

  async function execute<Args extends unknown[], Result>(
    useCase: UseCase<Args, Result>,
    ...args: Args
  ): Promise<Result> {
    return (await executeUndoable(useCase, ...args)).result;
  }

  return {
    ...services,
    adapters,
    api,
    db: services.database.reader,
    execute,
    executeUndoable,
    /** Inserts a record without its use case's rules or events. */
    seedRecord: <Type extends RecordType>(type: Type, input: InputOf<Type>) =>
      execute((tx) => insertRecord(tx, type, input)),
  };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
