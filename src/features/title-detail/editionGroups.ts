import type { Edition } from '../../api/types';
import type { Format } from '../../lib/domain';

export const FORMAT_ORDER: Format[] = ['uhd4k', 'bluray', 'dvd'];

export interface EditionGroups {
  /** The editions that hold this title alone. A format with none is left out. */
  formats: { format: Format; editions: Edition[] }[];
  boxSets: Edition[];
}

function getSeasonNumbers(edition: Edition): number[] {
  return edition.includedTitles[0]?.seasonNumbers ?? [];
}

/** Single seasons in order, then sets of seasons by size, then unknown seasons; newest first. */
function compareEditions(first: Edition, second: Edition): number {
  const firstSeasons = getSeasonNumbers(first);
  const secondSeasons = getSeasonNumbers(second);
  return (
    Number(firstSeasons.length === 0) - Number(secondSeasons.length === 0) ||
    firstSeasons.length - secondSeasons.length ||
    (firstSeasons[0] ?? 0) - (secondSeasons[0] ?? 0) ||
    (second.releaseDate ?? '').localeCompare(first.releaseDate ?? '')
  );
}

export function groupEditions(editions: Edition[]): EditionGroups {
  const singles = editions.filter((edition) => edition.includedTitles.length <= 1);
  const boxSets = editions.filter((edition) => edition.includedTitles.length > 1);
  return {
    formats: FORMAT_ORDER.map((format) => ({
      format,
      editions: singles.filter((edition) => edition.format === format).sort(compareEditions),
    })).filter((group) => group.editions.length > 0),
    boxSets: FORMAT_ORDER.flatMap((format) =>
      boxSets.filter((edition) => edition.format === format),
    ),
  };
}
