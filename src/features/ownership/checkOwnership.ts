import type { Edition } from '../../api/types';
import type { Database } from '../../database/database';
import { findOwnershipCandidates, type OwnershipSubject } from '../../database/ownershipCandidates';
import { getOwnershipStatus, type Ownership } from './getOwnershipStatus';

/** Returns the ownership of each subject, in order, from SQLite alone. */
export async function checkOwnership(
  database: Database,
  subjects: OwnershipSubject[],
): Promise<Ownership[]> {
  const candidateLists = await findOwnershipCandidates(database, subjects);
  return subjects.map((subject, index) => getOwnershipStatus(subject, candidateLists[index] ?? []));
}

/** `ignoredItemId` is the item being edited, which must not match itself. */
export async function checkEditionOwnership(
  database: Database,
  edition: Edition,
  ignoredItemId?: string,
): Promise<Ownership> {
  const subject = { kind: 'edition', edition } as const;
  const [candidates = []] = await findOwnershipCandidates(database, [subject]);
  return getOwnershipStatus(
    subject,
    candidates.filter((item) => item.id !== ignoredItemId),
  );
}
