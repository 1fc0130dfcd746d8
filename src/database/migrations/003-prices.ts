export const pricesSchema: string[] = [
  // `price_cents` is null when the edition has too few samples.
  `CREATE TABLE recommended_prices (
    edition_id TEXT PRIMARY KEY NOT NULL,
    price_cents INTEGER,
    sample_count INTEGER NOT NULL,
    fetched_at TEXT NOT NULL
  ) WITHOUT ROWID`,

  // With these, Stats reads three narrow tables in one order, and no edition document.
  `CREATE INDEX collection_items_totals
    ON collection_items (edition_id, deleted_at, is_hidden, quantity, purchase_price_cents)`,
  'CREATE INDEX editions_totals ON editions (id, format, source)',
];
