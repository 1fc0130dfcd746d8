import { v4 as createUuid } from 'uuid';

import type { Edition } from '../../api/types';
import type { Database } from '../../database/database';
import { findEditionsOfTitles } from '../../database/titles';
import type { Format } from '../../lib/domain';
import { checkEditionOwnership } from '../ownership/checkOwnership';
import { hasSameContent } from '../ownership/contentParts';
import type { Ownership } from '../ownership/getOwnershipStatus';

export interface FormatOption {
  edition: Edition;
  ownership: Ownership;
}

/** A single disc comes before a pack, and a standard edition before a named one. */
function getPlainnessRank(edition: Edition): number {
  return edition.includedFormats.length * 2 + (edition.editionName === null ? 0 : 1);
}

/** Returns the catalog's edition of the same content in `format`, or else a new manual edition. */
export function selectEditionInFormat(
  edition: Edition,
  format: Format,
  catalogEditions: Edition[],
): Edition {
  if (format === edition.format) return edition;
  const [catalogEdition] = catalogEditions
    .filter((other) => other.format === format && hasSameContent(other, edition))
    .sort((first, second) => getPlainnessRank(first) - getPlainnessRank(second));
  return (
    catalogEdition ?? {
      ...edition,
      id: createUuid(),
      source: 'manual',
      format,
      includedFormats: [format],
      // These describe the disc in the other format.
      ean: null,
      editionName: null,
      publisher: null,
      region: null,
      releaseDate: null,
    }
  );
}

/** Checks all three formats at once, so that the form's banner never lags behind its format. */
export async function loadFormatOptions(
  database: Database,
  edition: Edition,
  ignoredItemId?: string,
): Promise<Record<Format, FormatOption>> {
  const titleIds = edition.includedTitles.map((title) => title.titleId);
  const catalogEditions = await findEditionsOfTitles(database, titleIds);
  async function loadOption(format: Format): Promise<FormatOption> {
    const selected = selectEditionInFormat(edition, format, catalogEditions);
    return {
      edition: selected,
      ownership: await checkEditionOwnership(database, selected, ignoredItemId),
    };
  }
  const [dvd, bluray, uhd4k] = await Promise.all([
    loadOption('dvd'),
    loadOption('bluray'),
    loadOption('uhd4k'),
  ]);
  return { dvd, bluray, uhd4k };
}
