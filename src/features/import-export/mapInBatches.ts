import { splitIntoChunks } from '../../lib/arrays';

const BATCH_SIZE = 250;

export interface BatchOptions {
  signal?: AbortSignal;
  /** Receives a value from 0 to 1 after each batch. */
  onProgress?: (fraction: number) => void;
}

/** Yields to the event loop after each batch, so that the screen renders and Cancel responds. */
export async function mapInBatches<Value, Result>(
  values: Value[],
  mapBatch: (batch: Value[]) => Result[] | Promise<Result[]>,
  { signal, onProgress }: BatchOptions = {},
): Promise<Result[]> {
  const batches = splitIntoChunks(values, BATCH_SIZE);
  const results: Result[] = [];
  for (const [index, batch] of batches.entries()) {
    results.push(...(await mapBatch(batch)));
    onProgress?.((index + 1) / batches.length);
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new Error(`signal was aborted after batch ${index}`);
  }
  return results;
}
