export type Mutex = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order. It is not reentrant. */
export function createMutex(): Mutex {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
