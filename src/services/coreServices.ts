import type { AppApi } from '@/api/createApi';
import { openDatabase } from '@/database/openDatabase';
import type { Database } from '@/database/types';
import { createEmitter, type Emitter } from '@/domain/emitter';
import type { DomainEvent } from '@/domain/events';
import { createAmountFormatter, type AmountFormatter } from '@/domain/money/formatAmount';
import type { PlatformAdapters } from '@/platform/types';

import { executeCommand } from './executeCommand';
import { ensureSettings } from './settings';

/** What an entry point provides. */
export type AppDependencies = { adapters: PlatformAdapters; api: AppApi };

export type CoreServices = AppDependencies & {
  database: Database;
  eventBus: Emitter<DomainEvent>;
  formatAmount: AmountFormatter;
};

export async function createCoreServices({
  adapters,
  api,
}: AppDependencies): Promise<CoreServices> {
  const database = await openDatabase({
    executor: adapters.sqlExecutor,
    getNow: () => adapters.clock.getNow(),
    generateId: () => adapters.idGenerator.generateId(),
  });
  const preferences = adapters.localization.getPreferences();
  const services = {
    adapters,
    api,
    database,
    eventBus: createEmitter<DomainEvent>(),
    formatAmount: createAmountFormatter(preferences.locale),
  };
  await executeCommand(services, (tx) => ensureSettings(tx, preferences));
  return services;
}
