const COPY_TO_LISTING = 'INSERT OR REPLACE INTO collection_listing SELECT * FROM listed_items';

export const collectionSchema: string[] = [
  // `document` is the whole Edition as JSON. The other columns are derived from it for queries.
  `CREATE TABLE editions (
    id TEXT PRIMARY KEY NOT NULL,
    ean TEXT,
    source TEXT NOT NULL,
    format TEXT NOT NULL,
    year INTEGER,
    formats TEXT NOT NULL,
    genres TEXT NOT NULL,
    sort_title TEXT NOT NULL,
    search_text TEXT NOT NULL,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX editions_ean ON editions (ean)',

  `CREATE TABLE edition_titles (
    title_id TEXT NOT NULL,
    edition_id TEXT NOT NULL,
    PRIMARY KEY (title_id, edition_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX edition_titles_edition ON edition_titles (edition_id)',

  `CREATE TABLE edition_names (
    name TEXT NOT NULL,
    edition_id TEXT NOT NULL,
    PRIMARY KEY (name, edition_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX edition_names_edition ON edition_names (edition_id)',

  `CREATE TABLE titles (
    id TEXT PRIMARY KEY NOT NULL,
    fetched_at TEXT NOT NULL,
    document TEXT NOT NULL
  )`,

  `CREATE TABLE collection_items (
    id TEXT PRIMARY KEY NOT NULL,
    user_id TEXT,
    edition_id TEXT NOT NULL,
    quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 99),
    condition TEXT NOT NULL,
    purchase_price_cents INTEGER CHECK (purchase_price_cents BETWEEN 0 AND 999999),
    purchase_date TEXT,
    notes TEXT NOT NULL,
    personal_cover_key TEXT,
    personal_cover_path TEXT,
    favorite INTEGER NOT NULL,
    watched INTEGER NOT NULL,
    added_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    sync_state TEXT NOT NULL,
    mutation_id TEXT NOT NULL,
    is_hidden INTEGER NOT NULL
  )`,
  `CREATE UNIQUE INDEX collection_items_owner_edition
    ON collection_items (edition_id, ifnull(user_id, '')) WHERE deleted_at IS NULL`,
  'CREATE INDEX collection_items_sync_state ON collection_items (sync_state, user_id)',

  // One row while an account is signed in. New items belong to that account.
  `CREATE TABLE signed_in_account (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    user_id TEXT NOT NULL
  )`,

  // The grid sorts, filters and finds on this narrow copy of the visible items, so that a page
  // is one index range. Only the triggers below write to it.
  `CREATE TABLE collection_listing (
    revision INTEGER PRIMARY KEY AUTOINCREMENT,
    item_id TEXT UNIQUE NOT NULL,
    edition_id TEXT NOT NULL,
    sort_title TEXT NOT NULL,
    added_at TEXT NOT NULL,
    year INTEGER,
    format_rank INTEGER NOT NULL,
    formats TEXT NOT NULL,
    genres TEXT NOT NULL,
    favorite INTEGER NOT NULL,
    watched INTEGER NOT NULL,
    search_text TEXT NOT NULL
  )`,
  'CREATE INDEX listing_title ON collection_listing (sort_title, year, item_id)',
  'CREATE INDEX listing_added ON collection_listing (added_at, item_id)',
  'CREATE INDEX listing_year_asc ON collection_listing (ifnull(year, 9999), sort_title, item_id)',
  'CREATE INDEX listing_year_desc ON collection_listing (year DESC, sort_title, item_id)',
  'CREATE INDEX listing_format_asc ON collection_listing (format_rank, sort_title, item_id)',
  'CREATE INDEX listing_format_desc ON collection_listing (format_rank DESC, sort_title, item_id)',
  'CREATE INDEX listing_filters ON collection_listing (genres, formats, favorite, watched)',

  `CREATE VIEW listed_items AS
    SELECT NULL AS revision, item.id AS item_id, item.edition_id AS edition_id,
      edition.sort_title, item.added_at, edition.year,
      CASE edition.format WHEN 'dvd' THEN 1 WHEN 'bluray' THEN 2 ELSE 3 END,
      edition.formats, edition.genres, item.favorite, item.watched, edition.search_text
    FROM collection_items AS item
    JOIN editions AS edition ON edition.id = item.edition_id
    WHERE item.deleted_at IS NULL AND item.is_hidden = 0`,
  `CREATE TRIGGER list_inserted_item AFTER INSERT ON collection_items BEGIN
    ${COPY_TO_LISTING} WHERE item_id = NEW.id;
  END`,
  `CREATE TRIGGER list_updated_item
  AFTER UPDATE OF id, edition_id, favorite, watched, added_at, deleted_at, is_hidden
  ON collection_items BEGIN
    DELETE FROM collection_listing WHERE item_id = OLD.id;
    ${COPY_TO_LISTING} WHERE item_id = NEW.id;
  END`,
  `CREATE TRIGGER unlist_deleted_item AFTER DELETE ON collection_items BEGIN
    DELETE FROM collection_listing WHERE item_id = OLD.id;
  END`,
  `CREATE TRIGGER list_replaced_edition AFTER INSERT ON editions BEGIN
    ${COPY_TO_LISTING} WHERE edition_id = NEW.id;
  END`,
];
