import {
  findStoredMatches,
  isOwnedBarcode,
  type LookupContext,
  lookUpMatches,
  type ScanMatch,
} from './scanMatches';

interface ResolveContext extends LookupContext {
  isOnline: boolean;
}

/**
 * A stored edition that is not owned is looked up too: the catalog may have linked it since, or
 * hold another edition with the same barcode. If the catalog gives nothing, the stored one stands.
 */
async function completeMatches(
  context: ResolveContext,
  ean: string,
  stored: ScanMatch[],
): Promise<ScanMatch[]> {
  if (stored.some(isOwnedBarcode)) return stored;
  const matches: ScanMatch[] = context.isOnline
    ? await lookUpMatches(context, ean)
    : [{ kind: 'unreachable', ean }];
  return matches[0]?.kind === 'edition' || stored.length === 0 ? matches : stored;
}

/** Returns at least one match for each barcode. `onStored` gets SQLite's before any request. */
export async function resolveBarcodes(
  context: ResolveContext,
  eans: string[],
  onStored: (matches: ScanMatch[]) => void,
): Promise<ScanMatch[]> {
  const storedLists = await Promise.all(
    eans.map((ean) => findStoredMatches(context.database, ean)),
  );
  onStored(storedLists.flat());
  const lists = await Promise.all(
    eans.map((ean, index) => completeMatches(context, ean, storedLists[index] ?? [])),
  );
  return lists.flat();
}
