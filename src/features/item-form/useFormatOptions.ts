import type { UseQueryResult } from '@tanstack/react-query';

import type { Edition } from '../../api/types';
import type { Format } from '../../lib/domain';
import { useLocalQuery } from '../../state/useLocalQuery';
import { type FormatOption, loadFormatOptions } from './formatOptions';

/** Never cached: a result from before a save would say "not owned" for a moment. */
export function useFormatOptions(
  edition: Edition,
  ignoredItemId?: string,
): UseQueryResult<Record<Format, FormatOption>> {
  return useLocalQuery(
    ['formatOptions', edition, ignoredItemId],
    (database) => loadFormatOptions(database, edition, ignoredItemId),
    { isCached: false, keepsPreviousData: true },
  );
}
