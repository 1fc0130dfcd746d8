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

export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Keeps the last value of each key, at the position of the first. */
export function removeDuplicatesBy<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
): Value[] {
  return [...new Map(values.map((value) => [getKey(value), value])).values()];
}
