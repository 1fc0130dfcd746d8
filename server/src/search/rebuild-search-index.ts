import type pg from 'pg';
import { getIndexEntries, getTitleKey, SHORT_PREFIX_MARKER } from './words.js';

type Connection = pg.ClientBase | pg.Pool;

const BATCH_SIZE = 2000;
const COPIED_COLUMNS = 'popularity, media_type, year, genres, title, original_title, poster_url';

/**
 * Brings the search tables in line with `titles`, writing only the rows that differ. Call it on a
 * job's connection, before COMMIT, after any change to titles. Searches keep running meanwhile.
 */
export async function rebuildSearchIndex(connection: Connection): Promise<void> {
  const deletedRowCount = await deleteOutdatedRows(connection);
  const missingIds = await findMissingIds(connection);
  if (deletedRowCount === 0 && missingIds.length === 0) return;

  for (let offset = 0; offset < missingIds.length; offset += BATCH_SIZE) {
    await insertRows(connection, missingIds.slice(offset, offset + BATCH_SIZE));
  }
  await updateDictionary(connection);
  // Until autovacuum runs, every search would scan the GIN pending list with outdated statistics.
  await connection.query("SELECT gin_clean_pending_list('search_titles_document_index')");
  await connection.query('ANALYZE search_titles, search_words');
}

async function deleteOutdatedRows(connection: Connection): Promise<number> {
  const { rowCount } = await connection.query(`
    DELETE FROM search_titles WHERE title_id IN (
      SELECT title_id FROM (
        SELECT title_id, ${COPIED_COLUMNS} FROM search_titles
        EXCEPT SELECT id, ${COPIED_COLUMNS} FROM titles
      ) AS outdated
    )`);
  return rowCount ?? 0;
}

/** Rows stored in order of popularity make the first page of a broad search a short read. */
async function findMissingIds(connection: Connection): Promise<string[]> {
  const { rows } = await connection.query<{ id: string }>(`
    SELECT id FROM titles
    WHERE NOT EXISTS (SELECT FROM search_titles WHERE title_id = id)
    ORDER BY popularity, id`);
  return rows.map((row) => row.id);
}

async function insertRows(connection: Connection, ids: string[]): Promise<void> {
  const { rows } = await connection.query<{
    id: string;
    title: string;
    original_title: string | null;
  }>('SELECT id, title, original_title FROM titles WHERE id = ANY($1)', [ids]);
  const entries = rows.map(({ id, title, original_title: originalTitle }) => ({
    id,
    title_key: getTitleKey(title),
    original_title_key: originalTitle === null ? null : getTitleKey(originalTitle),
    words: getIndexEntries(`${title} ${originalTitle ?? ''}`),
  }));
  await connection.query(
    `INSERT INTO search_titles (title_id, title_key, original_title_key, document, ${COPIED_COLUMNS})
     SELECT id, title_key, original_title_key, array_to_tsvector(words), ${COPIED_COLUMNS}
     FROM json_to_recordset($1)
       AS entries (id uuid, title_key text, original_title_key text, words text[])
     JOIN titles USING (id)
     ORDER BY popularity, id`,
    [JSON.stringify(entries)],
  );
}

async function updateDictionary(connection: Connection): Promise<void> {
  await connection.query(`
    WITH current_words AS (
      SELECT DISTINCT word COLLATE "C" FROM search_titles, unnest(tsvector_to_array(document)) AS word
      WHERE NOT starts_with(word, '${SHORT_PREFIX_MARKER}')
    ), deleted_words AS (
      DELETE FROM search_words
      WHERE word IN (SELECT word FROM search_words EXCEPT SELECT word FROM current_words)
    )
    INSERT INTO search_words SELECT word FROM current_words EXCEPT SELECT word FROM search_words`);
}
