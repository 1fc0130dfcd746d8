import { useLocalQuery } from '../../state/useLocalQuery';
import { checkOwnership } from '../ownership/checkOwnership';
import type { Ownership } from '../ownership/getOwnershipStatus';
import type { SearchResult } from './useTitleSearch';

/** The tiles of one page share one query, which runs again after every write. */
export function useResultOwnership({ title, page }: SearchResult): Ownership | undefined {
  const { data: ownerships } = useLocalQuery(
    ['resultOwnership', page.map(({ id }) => id)],
    (database) =>
      checkOwnership(
        database,
        page.map((pageTitle) => ({ kind: 'title', title: pageTitle })),
      ),
  );
  return ownerships?.[page.indexOf(title)];
}
