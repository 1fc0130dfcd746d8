import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import type { OwnedItem } from '../../database/collectionItem';
import { MAX_TITLE_LENGTH, normalizeBarcode } from '../../lib/domain';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { useLocalQuery } from '../../state/useLocalQuery';
import { checkEditionOwnership } from '../ownership/checkOwnership';
import { isOwned } from '../ownership/getOwnershipStatus';
import { OwnershipBanner } from '../ownership/OwnershipBanner';
import { buildManualEdition } from './buildManualEdition';
import { type ManualEntryInput, yearSchema } from './manualEntrySchema';

const DEBOUNCE_MS = 250;

/**
 * Runs the owned check on the form as it is typed. It shows matches only: half a title that
 * matches nothing does not mean "not owned".
 */
export function DraftOwnership({
  onViewItem,
}: {
  onViewItem: (item: OwnedItem) => void;
}): ReactElement | null {
  const [title, format, barcode, year, linkedTitles] = useWatch<
    ManualEntryInput,
    ['title', 'format', 'barcode', 'year', 'linkedTitles']
  >({ name: ['title', 'format', 'barcode', 'year', 'linkedTitles'] });
  const typedDraft = useMemo(
    () => ({
      title: title.slice(0, MAX_TITLE_LENGTH),
      format,
      barcode: normalizeBarcode(barcode),
      year: yearSchema.safeParse(year).data ?? null,
      linkedTitles,
    }),
    [title, format, barcode, year, linkedTitles],
  );
  const draft = useDebouncedValue(typedDraft, DEBOUNCE_MS);
  const { data } = useLocalQuery(
    ['draftOwnership', draft],
    async (database) => {
      const edition = await buildManualEdition(database, {
        ...draft,
        format: draft.format ?? 'dvd',
      });
      const ownership = await checkEditionOwnership(database, edition);
      // Until a format is chosen, the title is owned but this disc only may be.
      const isUncertain =
        draft.format === null && isOwned(ownership) && ownership.status !== 'same_edition';
      return {
        edition,
        ownership: isUncertain ? { ...ownership, status: 'possible_match' as const } : ownership,
      };
    },
    { isCached: false, keepsPreviousData: true },
  );
  if (data === undefined || data.ownership.status === 'not_owned') return null;
  return <OwnershipBanner {...data} onViewItem={onViewItem} />;
}
