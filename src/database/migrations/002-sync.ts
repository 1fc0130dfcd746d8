export const syncSchema: string[] = [
  // One row for each account whose items are on this device, signed in or not.
  `CREATE TABLE accounts (
    user_id TEXT PRIMARY KEY NOT NULL,
    email TEXT NOT NULL,
    cursor TEXT,
    last_synced_at TEXT
  )`,
  'ALTER TABLE signed_in_account ADD COLUMN is_merge_declined INTEGER NOT NULL DEFAULT 0',

  // 1 on a synced item that is pending again only because the server was restored from a backup.
  // Saving the item inserts its row again, which sets the flag back to 0.
  'ALTER TABLE collection_items ADD COLUMN is_resent INTEGER NOT NULL DEFAULT 0',

  // Each sync looks for these rows, and almost always finds none.
  'CREATE INDEX collection_items_hidden ON collection_items (user_id) WHERE is_hidden = 1',
  `CREATE INDEX collection_items_missing_cover ON collection_items (personal_cover_key)
    WHERE personal_cover_key IS NOT NULL AND personal_cover_path IS NULL`,

  // Offline mode lists the covers to store without parsing every document.
  'ALTER TABLE editions ADD COLUMN cover_url TEXT',

  // `document` is the losing OwnedItem as JSON, and `item_id` the item that it lost to.
  `CREATE TABLE item_conflicts (
    id TEXT PRIMARY KEY NOT NULL,
    user_id TEXT NOT NULL,
    item_id TEXT NOT NULL,
    reason TEXT NOT NULL,
    personal_cover_path TEXT,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX item_conflicts_item ON item_conflicts (item_id)',

  // Items from the server that cannot be stored yet, because a pending item has their edition.
  `CREATE TABLE deferred_items (
    user_id TEXT NOT NULL,
    item_id TEXT NOT NULL,
    document TEXT NOT NULL,
    PRIMARY KEY (user_id, item_id)
  )`,
];
