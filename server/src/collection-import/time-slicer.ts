import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 20;

/** Splits a long computation, so that the process answers other requests meanwhile. */
export class TimeSlicer {
  private sliceStartMs = performance.now();

  constructor(private readonly signal: AbortSignal) {}

  /** Yields each of `values`, and lets the event loop run between slices. Throws once aborted. */
  async *iterate<Value>(values: Iterable<Value> | AsyncIterable<Value>): AsyncGenerator<Value> {
    for await (const value of values) {
      if (performance.now() - this.sliceStartMs > SLICE_MS) {
        await setImmediate();
        this.sliceStartMs = performance.now();
      }
      this.signal.throwIfAborted();
      yield value;
    }
  }

  async mapValues<Value, Result>(
    values: Value[],
    convert: (value: Value) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for await (const value of this.iterate(values)) results.push(convert(value));
    return results;
  }
}
