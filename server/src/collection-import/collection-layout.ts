import type { CsvLayout } from '../csv/csv-header.js';
import { EXPORT_COLUMNS } from '../domain/collection-csv.js';

function listAliases(column: keyof typeof EXPORT_COLUMNS, ...otherNames: string[]): string[] {
  return [...Object.values(EXPORT_COLUMNS[column].header), ...otherNames];
}

/**
 * The header names of our own export, then those of CLZ Movies, Libib, My Movies, Blu-ray.com,
 * iCollect and French spreadsheets. To read another app's export, add its names here.
 */
const ALIASES = {
  title: listAliases('title', 'Titre français', 'Titre du film', 'Film', 'Movie', 'Nom', 'Name'),
  originalTitle: ['Original Title', 'Titre original', 'Titre VO'],
  editionName: listAliases('editionName'),
  publisher: listAliases('publisher'),
  region: listAliases('region'),
  format: listAliases('format', 'Disc Type', 'Type de support', 'Média'),
  blurayDiscCount: ['Blu-ray discs'],
  dvdDiscCount: ['DVD discs'],
  barcode: listAliases('barcode', 'EAN', 'EAN13', 'EAN-13', 'ean_isbn13', 'Code-barre', 'Code EAN'),
  upc: ['UPC', 'upc_isbn10'],
  year: [
    'Movie Release Year',
    'Production Year',
    ...listAliases('year', 'Release Year', 'Année de sortie', 'Année de production'),
  ],
  /** The disc's date, which only bounds the film's year. */
  releaseDate: ['Release date', 'publish_date', 'Date de sortie'],
  mediaType: listAliases('mediaType', 'Media Type', 'Catégorie'),
  /** Libib files series under "movie", so this one tells videos from books and nothing more. */
  itemType: ['item_type'],
  seasonNumbers: ['Saison', 'Saisons', 'Season'],
  collectionStatus: ['Collection Status', 'Collection/Wishlist'],
  status: ['status', 'Statut'],
  quantity: listAliases('quantity', 'copies', 'Qty', 'Qté', 'Exemplaires'),
  condition: listAliases('condition'),
  purchasePrice: listAliases('purchasePrice', 'price', 'Prix', 'Prix payé', 'Prix (EUR)'),
  purchaseDate: listAliases('purchaseDate', 'Date purchased', 'Acheté le', 'Date achat'),
  favorite: listAliases('favorite', 'Favoris', 'Favourite'),
  watched: listAliases('watched', 'Seen It', 'Seen', 'Visionné'),
  notes: listAliases('notes', 'Commentaire', 'Commentaires', 'Comment', 'Comments', 'Remarques'),
  addedAt: listAliases('addedAt', 'Added Date', 'added', 'Ajouté le'),
  source: listAliases('source'),
  editionId: listAliases('editionId'),
  titleLinks: listAliases('titleLinks'),
  /** My Movies declares this column, and writes its value into the previous one. */
  subtitles: ['Subtitles'],
};
export type CollectionColumn = keyof typeof ALIASES;

export const COLLECTION_LAYOUT: CsvLayout<CollectionColumn> = {
  aliases: ALIASES,
  requiredColumnGroups: [['title', 'originalTitle', 'barcode', 'upc']],
};
