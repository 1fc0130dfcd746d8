import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';

/** Returns the bytes of a file from its start. It is called twice. */
export type CsvSource = () => Iterable<Buffer> | AsyncIterable<Buffer>;

export const HEADER_SAMPLE_BYTES = 64 * 1024;
const SAMPLE_BYTES = 2 * 1024 * 1024;
/** Small, because a consumer can only pause or stop between chunks, and each line costs time. */
const CHUNK_BYTES = 1024;

export function createFileSource(path: string): CsvSource {
  return () => createReadStream(path);
}

export function createBufferSource(bytes: Buffer): CsvSource {
  return function* splitChunks() {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      yield bytes.subarray(start, start + CHUNK_BYTES);
    }
  };
}

/**
 * Returns the start of the file, which has the header, and then the chunks that are not plain
 * ASCII: only they tell encodings apart, and the first one can be anywhere in the file.
 */
export async function readSample(source: CsvSource): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of source()) {
    if (byteCount >= HEADER_SAMPLE_BYTES && isAscii(chunk)) continue;
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= SAMPLE_BYTES) break;
  }
  return Buffer.concat(chunks);
}
