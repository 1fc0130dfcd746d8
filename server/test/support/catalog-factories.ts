import { editions, includedTitles, titles } from '../../src/catalog/catalog.tables.js';
import type { Database } from '../../src/database/database.js';
import { normalizeText } from '../../src/domain/text.js';

type TitleValues = Partial<typeof titles.$inferInsert>;
type EditionValues = Partial<typeof editions.$inferInsert> & {
  includedTitles?: { titleId: string; seasonNumbers?: number[] }[];
};

export async function insertTitle(database: Database, values: TitleValues = {}) {
  const { title = 'Dune', originalTitle } = values;
  const [row] = await database
    .insert(titles)
    .values({
      mediaType: 'movie',
      title,
      normalizedTitle: normalizeText(title),
      normalizedOriginalTitle: originalTitle ? normalizeText(originalTitle) : null,
      ...values,
    })
    .returning();
  return row!;
}

export async function insertEdition(database: Database, values: EditionValues = {}) {
  const { includedTitles: links = [], format = 'bluray', ...columns } = values;
  const [row] = await database
    .insert(editions)
    .values({ title: 'Dune', mediaType: 'movie', format, includedFormats: [format], ...columns })
    .returning();
  for (const [position, link] of links.entries()) {
    await database.insert(includedTitles).values({ editionId: row!.id, position, ...link });
  }
  return row!;
}

export async function clearCatalog(database: Database) {
  await database.delete(editions);
  await database.delete(titles);
}
