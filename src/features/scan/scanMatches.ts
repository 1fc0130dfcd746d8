import type { ApiClient } from '../../api/client';
import { ApiError, NetworkError } from '../../api/errors';
import { fetchBarcodeEditions } from '../../api/fetchBarcodeEditions';
import type { Edition } from '../../api/types';
import type { Database } from '../../database/database';
import { buildSaveEditions, findCatalogEditionsByBarcode } from '../../database/editions';
import { isSameEdition } from '../../database/itemQueries';
import { checkOwnership } from '../ownership/checkOwnership';
import type { OwnershipStatus } from '../ownership/getOwnershipStatus';

const LOOKUP_TIMEOUT_MS = 3000;

/** One thing that a scanned code can be. A code can belong to several editions. */
export type ScanMatch =
  | { kind: 'edition'; ean: string; edition: Edition; status: OwnershipStatus }
  | { kind: 'unknown' | 'unreachable'; ean: string };

export function isOwnedBarcode(match: ScanMatch): boolean {
  return match.kind === 'edition' && match.status === 'same_edition';
}

async function toMatches(
  database: Database,
  ean: string,
  editions: Edition[],
): Promise<ScanMatch[]> {
  const ownerships = await checkOwnership(
    database,
    editions.map((edition) => ({ kind: 'edition', edition })),
  );
  return editions.map((edition, index) => ({
    kind: 'edition',
    ean,
    edition,
    status: ownerships[index]?.status ?? 'catalog_unreachable',
  }));
}

/** Returns the editions with this barcode that the device holds, owned or not. Makes no request. */
export async function findStoredMatches(database: Database, ean: string): Promise<ScanMatch[]> {
  const [[ownership], catalogEditions] = await Promise.all([
    checkOwnership(database, [{ kind: 'barcode', ean }]),
    findCatalogEditionsByBarcode(database, ean),
  ]);
  const editions: Edition[] = [];
  for (const edition of [
    ...(ownership?.items ?? []).map((item) => item.edition),
    ...catalogEditions,
  ]) {
    if (!editions.some((other) => isSameEdition(other, edition))) editions.push(edition);
  }
  return toMatches(database, ean, editions);
}

export interface LookupContext {
  api: ApiClient;
  database: Database;
  signal: AbortSignal;
  onStoreError: (error: unknown) => void;
}

/** Asks the catalog. Its editions are stored, so that a later scan of the code finds them offline. */
export async function lookUpMatches(
  { api, database, signal, onStoreError }: LookupContext,
  ean: string,
): Promise<ScanMatch[]> {
  let editions: Edition[];
  try {
    editions = await fetchBarcodeEditions(api, ean, { signal, timeoutMs: LOOKUP_TIMEOUT_MS });
  } catch (error) {
    if (!(error instanceof ApiError || error instanceof NetworkError)) throw error;
    return [{ kind: 'unreachable', ean }];
  }
  if (editions.length === 0) return [{ kind: 'unknown', ean }];

  // A full disk must not keep the answer from showing.
  await database.write(buildSaveEditions(editions), 'download').catch(onStoreError);
  return toMatches(database, ean, editions);
}

/** Returns the only match, else the only owned one, else the only edition; null when the user must choose. */
export function selectMatch(matches: ScanMatch[]): ScanMatch | null {
  const groups = [
    matches,
    matches.filter(isOwnedBarcode),
    matches.filter((match) => match.kind === 'edition'),
  ];
  return groups.find((group) => group.length === 1)?.[0] ?? null;
}
