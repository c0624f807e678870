/** For a failure that needs no handling, because the work is tried again or is optional. */
export const ignore = (): undefined => undefined;

export const pause = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

/** Gives up waiting. The work itself may still finish. */
export function withDeadline<Value>(
  work: Promise<Value>,
  ms: number,
  late: () => Error,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(late()), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Keeps the first success. After a failure the next call tries again. */
export function once<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let loading: Promise<Value> | undefined;
  return () =>
    (loading ??= load().catch(error => {
      loading = undefined;
      throw error;
    }));
}

/** Runs tasks one after another, in the order given. */
export function createLine() {
  let last: Promise<unknown> = Promise.resolve();
  return <Value>(task: () => Promise<Value>): Promise<Value> => {
    const result = last.then(task);
    last = result.catch(ignore);
    return result;
  };
}
