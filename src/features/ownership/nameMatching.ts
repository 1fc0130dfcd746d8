import type { ContentName } from '../../database/editionNames';

/** A film often reaches France in the year after its first release. */
const YEAR_TOLERANCE = 1;

/** A series goes on after its first year, so a later year on the other side can be a season's. */
function endsBefore(first: ContentName, second: ContentName): boolean {
  if (first.mediaType === 'tv' || first.year === null || second.year === null) return false;
  return first.year + YEAR_TOLERANCE < second.year;
}

function haveDifferentMediaTypes(first: ContentName, second: ContentName): boolean {
  return (
    first.mediaType !== null && second.mediaType !== null && first.mediaType !== second.mediaType
  );
}

function haveDifferentSeasons(first: ContentName, second: ContentName): boolean {
  if (first.seasonNumbers.length === 0 || second.seasonNumbers.length === 0) return false;
  return !first.seasonNumbers.some((seasonNumber) => second.seasonNumbers.includes(seasonNumber));
}

function isNameMatch(name: ContentName, ownedName: ContentName): boolean {
  return (
    !(name.isIdentified && ownedName.isIdentified) &&
    name.lookupKeys.some((key) => ownedName.storedKeys.includes(key)) &&
    !endsBefore(name, ownedName) &&
    !endsBefore(ownedName, name) &&
    !haveDifferentMediaTypes(name, ownedName) &&
    !haveDifferentSeasons(name, ownedName)
  );
}

/** Names decide only where title ids cannot: when one side is not an identified catalog title. */
export function hasNameMatch(names: ContentName[], ownedNames: ContentName[]): boolean {
  return names.some((name) => ownedNames.some((ownedName) => isNameMatch(name, ownedName)));
}
