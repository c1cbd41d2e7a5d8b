export class TimeoutError extends Error {}

/** Rejects with `TimeoutError` unless `promise` settles within `timeoutMs`. */
export function applyTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(
      () => reject(new TimeoutError(`promise did not settle within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timerId)).then(resolve, reject);
  });
}
