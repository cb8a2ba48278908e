export type Unsubscribe = () => void;

export type Emitter<Value> = {
  subscribe(listener: (value: Value) => unknown): Unsubscribe;
  /** Calls every listener synchronously, and resolves when their results have resolved. */
  emit(value: Value): Promise<void>;
};

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(value) {
      await Promise.all([...listeners].map((listener) => listener(value)));
    },
  };
}
