/** Returns a function that starts each `task` after the previous one has settled. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task);
    // The caller handles a rejection through `result`.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
