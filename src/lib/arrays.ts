export function splitIntoChunks<Value>(values: readonly Value[], chunkSize: number): Value[][] {
  const chunks: Value[][] = [];
  for (let start = 0; start < values.length; start += chunkSize) {
    chunks.push(values.slice(start, start + chunkSize));
  }
  return chunks;
}

export function removeDuplicates<Value>(values: readonly Value[]): Value[] {
  return [...new Set(values)];
}
