import type { Title } from '../../api/types';
import { useLocalQuery } from '../../state/useLocalQuery';
import { checkOwnership } from '../ownership/checkOwnership';
import type { Ownership } from '../ownership/getOwnershipStatus';

export function useTitleOwnership(title: Title): Ownership | undefined {
  return useLocalQuery(['titleOwnership', title.id], (database) =>
    checkOwnership(database, [{ kind: 'title', title }]),
  ).data?.[0];
}
