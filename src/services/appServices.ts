import { createSessionManager, type SessionManager } from './account/sessionManager';
import { createCoreServices, type AppDependencies, type CoreServices } from './coreServices';
import { retryUnreadableRecords } from './sync/storePulledRecords';
import { createSyncEngine, type SyncEngine } from './sync/syncEngine';

export type AppServices = CoreServices & { session: SessionManager; sync: SyncEngine };

async function createAppServices(dependencies: AppDependencies): Promise<AppServices> {
  const services = await createCoreServices(dependencies);
  await services.database.runTransaction(retryUnreadableRecords);
  const session = await createSessionManager(services);
  return { ...services, session, sync: createSyncEngine(services, session) };
}

// The UI and the background task must share one mutex for each connection.
const servicesByAdapters = new WeakMap<object, Promise<AppServices>>();

/** Returns the one set of services for `dependencies.adapters`. A failure is not cached. */
export function getAppServices(dependencies: AppDependencies): Promise<AppServices> {
  const cachedServices = servicesByAdapters.get(dependencies.adapters);
  if (cachedServices) return cachedServices;

  const services = createAppServices(dependencies);
  servicesByAdapters.set(dependencies.adapters, services);
  services.catch(() => servicesByAdapters.delete(dependencies.adapters));
  return services;
}
