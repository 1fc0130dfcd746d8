import type { TFunction } from 'i18next';

import type { Edition } from '../../api/types';
import { removeDuplicates } from '../../lib/arrays';
import { joinDetails } from '../../lib/text';
import { describeSeasons } from '../ownership/describeOwnership';

const TITLE_SEPARATOR_PATTERN = /^\s*[:–—,-]\s+/;

/** "Breaking Bad : Saison 2" gives "Saison 2". A name with no such prefix is returned whole. */
function removeTitlePrefix(caseName: string, titleName: string): string {
  if (caseName === titleName) return '';
  const suffix = caseName.slice(titleName.length);
  const hasPrefix = caseName.startsWith(titleName) && TITLE_SEPARATOR_PATTERN.test(suffix);
  return hasPrefix ? suffix.replace(TITLE_SEPARATOR_PATTERN, '') : caseName;
}

/** The two lines of an edition's row. On the page of `titleName`, the name does not repeat it. */
export function describeEdition(
  t: TFunction,
  edition: Edition,
  titleName: string | undefined,
): { name: string; details: string } {
  const caseName =
    titleName === undefined ? edition.title : removeTitlePrefix(edition.title, titleName);
  const seasonNumbers = edition.includedTitles[0]?.seasonNumbers ?? [];
  const seasons = seasonNumbers.length > 0 && describeSeasons(t, seasonNumbers);
  const editionName = edition.editionName === edition.title ? null : edition.editionName;
  return {
    name:
      joinDetails(removeDuplicates([caseName || seasons, editionName])) ||
      t('titleDetail.standardEdition'),
    details: joinDetails([edition.publisher, edition.releaseDate?.slice(0, 4)]),
  };
}
