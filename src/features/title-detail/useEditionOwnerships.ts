import type { Edition } from '../../api/types';
import { useLocalQuery } from '../../state/useLocalQuery';
import { checkOwnership } from '../ownership/checkOwnership';
import type { Ownership } from '../ownership/getOwnershipStatus';

export type OwnershipsByEditionId = Map<string, Ownership | undefined>;

/** Returns undefined until SQLite has answered. */
export function useEditionOwnerships(editions: Edition[]): OwnershipsByEditionId | undefined {
  const ids = editions.map(({ id }) => id);
  return useLocalQuery(
    ['editionOwnerships', ids],
    async (database) => {
      const ownerships = await checkOwnership(
        database,
        editions.map((edition) => ({ kind: 'edition', edition })),
      );
      return new Map(ids.map((id, index) => [id, ownerships[index]]));
    },
    { keepsPreviousData: true },
  ).data;
}
