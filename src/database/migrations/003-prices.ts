export const pricesSchema: string[] = [
  // `price_cents` is null when the edition has too few samples.
  `CREATE TABLE recommended_prices (
    edition_id TEXT PRIMARY KEY NOT NULL,
    price_cents INTEGER,
    sample_count INTEGER NOT NULL,
    fetched_at TEXT NOT NULL
  ) WITHOUT ROWID`,
];
