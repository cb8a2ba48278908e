import type { AppApi } from '@/api/createApi';
import type { WriteTransaction } from '@/database/types';
import { undoChanges } from '@/database/write/undoChanges';
import { insertRecord } from '@/database/write/writeRecords';
import type { InputOf, RecordType } from '@/domain/records/recordTypes';
import type { LocalDateTime } from '@/domain/time/localTime';
import { registerUser } from '@/services/account/accountActions';
import { getAppServices } from '@/services/appServices';
import { executeCommand } from '@/services/executeCommand';

import { createNodeSqlExecutor } from './nodeSqlExecutor';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createFakeApi, TEST_CREDENTIALS } from '../fakes/fakeApi';

type UseCase<Args extends unknown[], Result> = (
  tx: WriteTransaction,
  ...args: Args
) => Promise<Result>;

type TestContextOptions = {
  /** Defaults to Wed 2027-03-17 10:20. */
  now?: LocalDateTime;
  /** Registers TEST_CREDENTIALS and completes the first sync. */
  isSignedIn?: boolean;
  api?: AppApi;
  adapters?: ReturnType<typeof createFakeAdapters>;
};

/** The app's services, by default on a new in-memory database with a fake API. */
export async function createTestContext({
  now,
  isSignedIn = false,
  api = createFakeApi(),
  adapters = createFakeAdapters(createNodeSqlExecutor()),
}: TestContextOptions = {}) {
  if (now) adapters.clock.setLocalTime(now);
  const services = await getAppServices({ adapters, api });
  if (isSignedIn) {
    await registerUser(services, TEST_CREDENTIALS);
    await services.sync.syncNow();
  }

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

/** Returns new services on the same database and token store, as after a restart of the app. */
export function restartTestContext({ adapters, api }: TestContext): Promise<TestContext> {
  return createTestContext({ adapters: { ...adapters }, api });
}
