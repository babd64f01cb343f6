/** Returns a promise that never settles, like a native call that never answers. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}
