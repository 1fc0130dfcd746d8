import type { ItemFields } from '../../src/database/collectionItem';

type SampleItem = Partial<ItemFields> & { ean: string; daysAgo: number };

/** Editions of the seed catalog, each added `daysAgo` days before the collection is filled. */
// prettier-ignore
export const SAMPLE_ITEMS: SampleItem[] = [
  { ean: '2000000100029', daysAgo: 2, purchasePriceCents: 999, favorite: true, watched: true, notes: 'Version longue. Trouvé en brocante, avec son livret.' }, // Le Grand Bleu
  { ean: '2000000200033', daysAgo: 5, purchasePriceCents: 2499, condition: 'new', favorite: true }, // Dune (2021)
  { ean: '2000000300023', daysAgo: 9, purchasePriceCents: 1250, quantity: 2, watched: true }, // Interstellar
  { ean: '2000000400044', daysAgo: 21, purchasePriceCents: 1999, favorite: true, watched: true }, // Shining
  { ean: '2000000500027', daysAgo: 35, purchasePriceCents: 800, watched: true }, // Alien
  { ean: '2000000600017', daysAgo: 41, purchasePriceCents: 300, condition: 'worn' }, // Psychose
  { ean: '2000000800028', daysAgo: 44, purchasePriceCents: 750, watched: true }, // Les Dents de la mer
  { ean: '2000000900018', daysAgo: 52, favorite: true, watched: true, notes: 'Cadeau d’anniversaire.' }, // Amélie Poulain
  { ean: '2000001000045', daysAgo: 58, purchasePriceCents: 2999, condition: 'new' }, // 2001
  { ean: '2000001200018', daysAgo: 70, purchasePriceCents: 450, condition: 'worn' }, // Metropolis
  { ean: '2000001300022', daysAgo: 83, purchasePriceCents: 1490 }, // Nosferatu
  { ean: '2000090100022', daysAgo: 101, purchasePriceCents: 2200, watched: true }, // Matrix box set
  { ean: '2000001800027', daysAgo: 108, purchasePriceCents: 1699, favorite: true, watched: true }, // Le Voyage de Chihiro
  { ean: '2000001900048', daysAgo: 115, purchasePriceCents: 2190, condition: 'new' }, // Blade Runner
  { ean: '2000002000013', daysAgo: 139, purchasePriceCents: 500 }, // Les Parapluies de Cherbourg
  { ean: '2000002100027', daysAgo: 166, purchasePriceCents: 990, watched: true }, // Il était une fois dans l’Ouest
  { ean: '2000002300021', daysAgo: 173, purchasePriceCents: 1299, watched: true }, // Parasite
  { ean: '2000002600015', daysAgo: 204, condition: 'damaged', watched: true, notes: 'Boîtier fendu.' }, // Mon voisin Totoro
  { ean: '2000002700029', daysAgo: 232, purchasePriceCents: 1500 }, // Le Samouraï
  { ean: '2000003000036', daysAgo: 240, purchasePriceCents: 1799, watched: true }, // Retour vers le futur
  { ean: '2000006501011', daysAgo: 268, purchasePriceCents: 600, watched: true }, // Breaking Bad, season 1
  { ean: '2000004300012', daysAgo: 301, purchasePriceCents: 200, condition: 'worn', watched: true }, // La Grande Vadrouille
  { ean: '2000005000027', daysAgo: 322, purchasePriceCents: 1100 }, // La Haine
  { ean: '2000002900023', daysAgo: 420, purchasePriceCents: 1390, watched: true }, // Apocalypse Now
];
