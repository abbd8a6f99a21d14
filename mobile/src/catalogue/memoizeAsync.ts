/** Returns a function that calls `loadValue` once, and again only after a rejection. */
export function memoizeAsync<Value>(
  loadValue: () => Promise<Value>,
): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () =>
    (result ??= loadValue().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}
