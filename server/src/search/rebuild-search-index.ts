import type pg from 'pg';

/**
 * Brings the search tables in line with the catalog. Call it on a job's connection, before COMMIT,
 * after any change to titles or editions. Searches keep running meanwhile.
 */
export async function rebuildSearchIndex(client: pg.ClientBase | pg.Pool): Promise<void> {
  await client.query(`
    DELETE FROM search_titles;
    INSERT INTO search_titles
    SELECT id, popularity, replace(normalized_title, ' ', ''), replace(normalized_original_title, ' ', ''),
      array_to_tsvector(array_remove(string_to_array(concat_ws(' ', normalized_title, normalized_original_title), ' '), '')),
      media_type, year, genres,
      ARRAY(
        SELECT DISTINCT unnest(included_formats)
        FROM included_titles JOIN editions ON editions.id = edition_id WHERE title_id = titles.id
      )
    FROM titles`);
}
