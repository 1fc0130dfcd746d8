import type { UseQueryResult } from '@tanstack/react-query';

import type { OwnedItem } from '../../database/collectionItem';
import { findItem } from '../../database/itemQueries';
import { useLocalQuery } from '../../state/useLocalQuery';

/** The data is null when there is no such item, or when it has been deleted. */
export function useItem(itemId: string | null): UseQueryResult<OwnedItem | null> {
  return useLocalQuery(
    ['item', itemId],
    async (database) => (itemId === null ? null : findItem(database, itemId)),
    { keepsPreviousData: true },
  );
}
