import type { Database, TransactionResult, WriteTransaction } from '@/database/types';
import type { Emitter } from '@/domain/emitter';
import type { DomainEvent } from '@/domain/events';

import { logError } from './logError';

/** A use case with its arguments bound. To raise events, it returns an object with `events`. */
export type Command<Result> = (tx: WriteTransaction) => Promise<Result>;

type CommandServices = { database: Database; eventBus: Emitter<DomainEvent> };

function getEvents(result: unknown): DomainEvent[] {
  return (result as { events?: DomainEvent[] } | null | undefined)?.events ?? [];
}

/** Runs `command` in one transaction, then delivers its events to the registered handlers. */
export async function executeCommand<Result>(
  { database, eventBus }: CommandServices,
  command: Command<Result>,
): Promise<TransactionResult<Result>> {
  const outcome = await database.runTransaction(command);
  for (const event of getEvents(outcome.result)) {
    // The command has committed, so a handler's failure must not be reported as the command's.
    await eventBus.emit(event).catch((error) => logError(`Handling ${event.type}`, error));
  }
  return outcome;
}
