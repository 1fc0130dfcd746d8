import type { Edition, TitleSummary } from '../api/types';
import { groupBy, removeDuplicates } from '../lib/arrays';
import type { OwnedItem } from './collectionItem';
import type { Database } from './database';
import { getEditionNames, getTitleNames } from './editionNames';
import { SELECT_LIVE_ITEMS } from './itemQueries';
import { type OwnedItemRow, parseItemRow } from './itemRows';
import { queryIn } from './statements';

/** What the owned check is asked about. `barcode` is a code whose catalog lookup failed. */
export type OwnershipSubject =
  | { kind: 'edition'; edition: Edition }
  | { kind: 'title'; title: TitleSummary }
  | { kind: 'barcode'; ean: string };

const EDITION_LOOKUPS = {
  id: 'SELECT id AS value, id AS editionId FROM editions WHERE id IN',
  ean: 'SELECT ean AS value, id AS editionId FROM editions WHERE ean IN',
  titleId:
    'SELECT title_id AS value, edition_id AS editionId FROM edition_titles WHERE title_id IN',
  name: 'SELECT name AS value, edition_id AS editionId FROM edition_names WHERE name IN',
};

type LookupField = keyof typeof EDITION_LOOKUPS;
type LookupValues = Partial<Record<LookupField, string[]>>;

function getLookupValues(subject: OwnershipSubject): LookupValues {
  if (subject.kind === 'barcode') return { ean: [subject.ean] };
  if (subject.kind === 'title') {
    const name = getTitleNames(subject.title).flatMap(({ lookupKeys }) => lookupKeys);
    return { titleId: [subject.title.id], name };
  }
  const { edition } = subject;
  return {
    id: [edition.id],
    ean: edition.ean === null ? [] : [edition.ean],
    titleId: edition.includedTitles.map((title) => title.titleId),
    name: getEditionNames(edition).flatMap(({ lookupKeys }) => lookupKeys),
  };
}

/** Returns, for each entry of `lookups`, the ids of the stored editions that its values find. */
async function findEditionIds(database: Database, lookups: LookupValues[]): Promise<string[][]> {
  const fields = Object.keys(EDITION_LOOKUPS) as LookupField[];
  const indexes = await Promise.all(
    fields.map(async (field) => {
      const rows = await queryIn<{ value: string; editionId: string }>(
        database,
        EDITION_LOOKUPS[field],
        removeDuplicates(lookups.flatMap((lookup) => lookup[field] ?? [])),
      );
      return { field, rowsByValue: groupBy(rows, (row) => row.value) };
    }),
  );
  return lookups.map((lookup) => {
    const rows = indexes.flatMap(({ field, rowsByValue }) =>
      (lookup[field] ?? []).flatMap((value) => rowsByValue.get(value) ?? []),
    );
    return removeDuplicates(rows.map((row) => row.editionId));
  });
}

/**
 * Returns, for each subject, every item that can affect its status, hidden items included. All
 * the reads are index lookups, shared between the subjects.
 */
export async function findOwnershipCandidates(
  database: Database,
  subjects: OwnershipSubject[],
): Promise<OwnedItem[][]> {
  const editionIdLists = await findEditionIds(database, subjects.map(getLookupValues));
  const rows = await queryIn<OwnedItemRow>(
    database,
    `${SELECT_LIVE_ITEMS} AND item.edition_id IN`,
    removeDuplicates(editionIdLists.flat()),
  );
  const itemsByEditionId = groupBy(rows.map(parseItemRow), (item) => item.editionId);
  return editionIdLists.map((ids) => ids.flatMap((id) => itemsByEditionId.get(id) ?? []));
}
