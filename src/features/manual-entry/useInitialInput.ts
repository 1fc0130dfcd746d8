import { skipToken, useQuery } from '@tanstack/react-query';

import type { Title } from '../../api/types';
import { findTitle } from '../../database/titles';
import { queryKeys } from '../../state/queryKeys';
import { useRuntime } from '../../state/RuntimeProvider';
import { downloadTitles } from '../ownership/titleCache';
import { type ManualEditionInput, toLinkedTitle } from './manualEntrySchema';

interface Prefill {
  barcode?: string;
  title?: string;
  titleId?: string;
}

/** Returns null while the title to link is loading. If that fails, the form opens unlinked. */
export function useInitialInput({
  barcode = '',
  title = '',
  titleId,
}: Prefill): ManualEditionInput | null {
  const { api, database, queryClient } = useRuntime();

  async function loadTitle(id: string): Promise<Title | null> {
    // Title Detail, which opens this form, has usually fetched it.
    const knownTitle =
      queryClient.getQueryData<Title>(queryKeys.remote('title', id)) ??
      (await findTitle(database, id));
    if (knownTitle) return knownTitle;
    await downloadTitles({ api, database }, [id]);
    return findTitle(database, id);
  }

  const { data: linkedTitle, isLoading } = useQuery({
    queryKey: queryKeys.remote('titleToLink', titleId),
    queryFn: titleId === undefined ? skipToken : () => loadTitle(titleId),
  });
  if (isLoading) return null;
  if (!linkedTitle) return { title, barcode, year: '', linkedTitles: [] };
  return {
    title: linkedTitle.title,
    barcode,
    year: String(linkedTitle.year ?? ''),
    linkedTitles: [toLinkedTitle(linkedTitle)],
  };
}
