export interface Deferred<Value = void> {
  promise: Promise<Value>;
  resolve(value: Value): void;
  reject(error: Error): void;
}

/** A promise that is settled from outside. It may be rejected before anything awaits it. */
export function createDeferred<Value = void>(): Deferred<Value> {
  const deferred = {} as Deferred<Value>;
  deferred.promise = new Promise<Value>((resolve, reject) =>
    Object.assign(deferred, { resolve, reject }),
  );
  deferred.promise.catch(() => {});
  return deferred;
}
