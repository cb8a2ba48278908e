import { createCoreServices, type AppDependencies, type CoreServices } from './coreServices';

export type AppServices = CoreServices;

// The UI and the background task must share one mutex for each connection.
const servicesByAdapters = new WeakMap<object, Promise<AppServices>>();

/** Returns the one set of services for `dependencies.adapters`. A failure is not cached. */
export function getAppServices(dependencies: AppDependencies): Promise<AppServices> {
  const cachedServices = servicesByAdapters.get(dependencies.adapters);
  if (cachedServices) return cachedServices;

  const services = createCoreServices(dependencies);
  servicesByAdapters.set(dependencies.adapters, services);
  services.catch(() => servicesByAdapters.delete(dependencies.adapters));
  return services;
}
