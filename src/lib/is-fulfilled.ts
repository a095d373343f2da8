/** Resolves with whether `promise` was fulfilled, for callers that need no failure reason. */
export function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}
