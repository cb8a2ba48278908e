import { createContext, useContext, useState, type ReactNode } from 'react';
import { createStore, useStore, type StateCreator, type StoreApi } from 'zustand';

type StoreRegistry = Map<unknown, StoreApi<unknown>>;

const StoreRegistryContext = createContext<StoreRegistry | null>(null);

export function StoreProvider({ children }: { children: ReactNode }) {
  const [registry] = useState<StoreRegistry>(() => new Map());
  return <StoreRegistryContext value={registry}>{children}</StoreRegistryContext>;
}

/** Returns a selector hook for a zustand store that has one instance per StoreProvider. */
export function defineStore<State>(initializer: StateCreator<State>) {
  function getStore(registry: StoreRegistry | null): StoreApi<State> {
    if (registry === null) throw new Error('A store hook must be called inside StoreProvider');
    if (!registry.has(initializer)) registry.set(initializer, createStore(initializer));
    return registry.get(initializer) as StoreApi<State>;
  }

  return function useStoreSelector<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(getStore(useContext(StoreRegistryContext)), selector);
  };
}
