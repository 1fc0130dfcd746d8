/** Shares one run of `initialize` between all callers. After a failure, the next call retries. */
export function runOnce<Result>(initialize: () => Promise<Result>): () => Promise<Result> {
  let resultPromise: Promise<Result> | null = null;
  return () => {
    resultPromise ??= initialize().catch((error: unknown) => {
      resultPromise = null;
      throw error;
    });
    return resultPromise;
  };
}
