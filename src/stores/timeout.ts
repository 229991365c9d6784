/** Settles as `promise` does, or rejects if that takes longer than `timeoutMs`. */
export function rejectOnTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`The call did not settle within timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
