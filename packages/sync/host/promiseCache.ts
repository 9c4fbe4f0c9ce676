/** Shares one load per key. A load that fails or finds nothing is forgotten, and so is retried. */
type PromiseCache<TValue> = {
  get(key: string): Promise<TValue>;
  /** Forgets `key`, and returns its load if there was one. */
  remove(key: string): Promise<TValue> | undefined;
};

export function createPromiseCache<TValue>(
  load: (key: string) => Promise<TValue>,
): PromiseCache<TValue> {
  const promisesByKey = new Map<string, Promise<TValue>>();

  function remove(key: string): Promise<TValue> | undefined {
    const promise = promisesByKey.get(key);
    promisesByKey.delete(key);
    return promise;
  }

  return {
    remove,
    get(key) {
      const cachedPromise = promisesByKey.get(key);
      if (cachedPromise) return cachedPromise;
      const promise = load(key);
      promisesByKey.set(key, promise);
      promise.then(
        (value) => {
          if (value === null) promisesByKey.delete(key);
        },
        () => promisesByKey.delete(key),
      );
      return promise;
    },
  };
}
