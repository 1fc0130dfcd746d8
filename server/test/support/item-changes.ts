import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { itemChangeSchema, ManualEdition, SyncItem } from '../../src/sync/sync.dto.js';

export type ItemChange = z.input<typeof itemChangeSchema>;

/** Returns a time of day on a fixed past date, such as `10:00`. */
export function getPastTime(time: string) {
  return `2024-03-01T${time}:00.000Z`;
}

export function buildManualEdition(values: Partial<ManualEdition> = {}): ManualEdition {
  return {
    ean: null,
    title: 'Souvenirs de Bretagne',
    editionName: null,
    format: 'dvd',
    includedFormats: [values.format ?? 'dvd'],
    publisher: null,
    region: null,
    releaseDate: null,
    mediaType: 'movie',
    year: null,
    genres: [],
    includedTitles: [],
    ...values,
  };
}

/** A new item with its own manual edition, last updated at 09:00. */
export function buildChange(values: Partial<ItemChange> = {}): ItemChange {
  return {
    id: randomUUID(),
    mutationId: randomUUID(),
    editionId: randomUUID(),
    manualEdition: buildManualEdition(),
    quantity: 1,
    condition: 'good',
    purchasePrice: null,
    purchaseDate: null,
    notes: '',
    personalCoverKey: null,
    favorite: false,
    watched: false,
    addedAt: getPastTime('09:00'),
    updatedAt: getPastTime('09:00'),
    deletedAt: null,
    ...values,
  };
}

/** An edit of `item`, at 10:00 unless `values` gives another time. */
export function buildEdit(item: ItemChange, values: Partial<ItemChange>): ItemChange {
  return { ...item, mutationId: randomUUID(), updatedAt: getPastTime('10:00'), ...values };
}

export function buildDeletion(item: ItemChange, time = getPastTime('10:00')) {
  return buildEdit(item, { updatedAt: time, deletedAt: time });
}

export function getLiveItems({ items }: { items: SyncItem[] }) {
  return items.filter((item) => item.deletedAt === null);
}
