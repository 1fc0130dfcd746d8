import { useEffect } from 'react';

import { findItemsByBarcode } from '../../database/itemQueries';
import { useLocalQuery } from '../../state/useLocalQuery';

export interface BarcodeParam {
  barcode: string | undefined;
  set: (barcode: string) => void;
  remove: () => void;
}

/**
 * The route's `barcode`: a code that the catalog lacks, on its way to Manual Entry. It is removed
 * once an item has it, so that it cannot reach a second disc.
 */
export function useBarcodeParam(
  navigation: { setParams: (params: { barcode?: string }) => void },
  barcode: string | undefined,
): BarcodeParam {
  const { data: items, isStale } = useLocalQuery(
    ['barcodeItems', barcode],
    (database) => findItemsByBarcode(database, barcode ?? ''),
    { isEnabled: barcode !== undefined },
  );
  // Stale data can still hold an item that has since been deleted.
  const isUsed = items !== undefined && items.length > 0 && !isStale;
  useEffect(() => {
    if (isUsed) navigation.setParams({ barcode: undefined });
  }, [isUsed, navigation]);

  return {
    barcode,
    set: (newBarcode) => navigation.setParams({ barcode: newBarcode }),
    remove: () => navigation.setParams({ barcode: undefined }),
  };
}
