import type { OwnedItem } from '../../database/collectionItem';

function getEditionValue({ edition }: OwnedItem): string {
  if (edition.source === 'catalog') return edition.id;
  const { title, format, year, ean, mediaType, includedTitles } = edition;
  const links = includedTitles.map(({ titleId, seasonNumbers }) => [titleId, seasonNumbers]);
  return JSON.stringify([title, format, year, ean, mediaType, links]);
}

const VALUE_GETTERS = {
  edition: getEditionValue,
  quantity: (item) => item.quantity,
  condition: (item) => item.condition,
  purchasePrice: (item) => item.purchasePriceCents,
  purchaseDate: (item) => item.purchaseDate,
  notes: (item) => item.notes,
  photo: (item) => item.personalCoverKey ?? item.personalCoverPath,
  favorite: (item) => item.favorite,
  watched: (item) => item.watched,
} satisfies Record<string, (item: OwnedItem) => unknown>;

/** A value of an item that the user sets. */
export type ComparedField = keyof typeof VALUE_GETTERS;

export const COMPARED_FIELDS = Object.keys(VALUE_GETTERS) as ComparedField[];

export function getDifferingFields(first: OwnedItem, second: OwnedItem): ComparedField[] {
  return COMPARED_FIELDS.filter(
    (field) => VALUE_GETTERS[field](first) !== VALUE_GETTERS[field](second),
  );
}

export function hasSameValues(first: OwnedItem, second: OwnedItem): boolean {
  return getDifferingFields(first, second).length === 0;
}

/** Returns `target` with the edition and the fields of `source`. */
export function copyValues(source: OwnedItem, target: OwnedItem): OwnedItem {
  const { id, userId, addedAt, updatedAt, deletedAt, syncState, mutationId, isHidden } = target;
  return { ...source, id, userId, addedAt, updatedAt, deletedAt, syncState, mutationId, isHidden };
}
