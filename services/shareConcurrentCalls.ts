/**
 * Wraps `operation` so that calls with the same first argument share one promise while it is pending.
 * A double tap therefore runs the operation once.
 */
export function shareConcurrentCalls<Key extends string, Rest extends unknown[], Result>(
  operation: (key: Key, ...rest: Rest) => Promise<Result>,
): (key: Key, ...rest: Rest) => Promise<Result> {
  const pendingCalls = new Map<Key, Promise<Result>>();
  return (key, ...rest) => {
    const call =
      pendingCalls.get(key) ?? operation(key, ...rest).finally(() => pendingCalls.delete(key));
    pendingCalls.set(key, call);
    return call;
  };
}
