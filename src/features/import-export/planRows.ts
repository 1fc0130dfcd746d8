import type { Edition } from '../../api/types';
import { normalizeText } from '../../lib/domain';
import { describeContent } from '../ownership/contentParts';
import type { CheckedRow } from './checkRows';
import { identifiesEdition } from './draftRows';

export const ROW_GROUPS = [
  'matched',
  'manual',
  'owned',
  'duplicate',
  'skipped',
  'rejected',
] as const;
export type RowGroup = (typeof ROW_GROUPS)[number];

export interface PlannedRow extends CheckedRow {
  group: RowGroup;
  /** The earlier line of the file that adds the same disc. */
  repeatedLine: number | null;
  /** True when it is uncertain whether the disc is already there, so the user can add or omit it. */
  isOptional: boolean;
}

/** Null when the content is unknown: an unlinked edition, or a series with no recorded season. */
function getContentKey(edition: Edition): string | null {
  const { includedTitles, includedFormats, editionName } = edition;
  const hasUnknownSeasons = includedTitles.some(
    (title) => title.mediaType === 'tv' && title.seasonNumbers.length === 0,
  );
  if (includedTitles.length === 0 || hasUnknownSeasons) return null;
  return [describeContent(edition), includedFormats, normalizeText(editionName ?? '')].join(' ');
}

/**
 * Decides what happens to each row. `inclusionsByLine` holds the user's choices on optional rows.
 * The server finds the repeats of one spelling; those of one title under two names are found here.
 */
export function planRows(
  rows: CheckedRow[],
  inclusionsByLine: ReadonlyMap<number, boolean> = new Map(),
): PlannedRow[] {
  const linesByContentKey = new Map<string, number>();
  return rows.map((row): PlannedRow => {
    const { source, edition, match } = row;
    if (edition === null || match?.kind === 'certain') {
      const group = match ? 'owned' : source.outcome;
      return { ...row, group, repeatedLine: source.duplicateOfLine, isOptional: false };
    }

    const contentKey = getContentKey(edition);
    const earlierLine = contentKey === null ? undefined : linesByContentKey.get(contentKey);
    const repeatedLine = identifiesEdition(row) ? null : (earlierLine ?? null);
    const isOptional = match !== null || repeatedLine !== null;
    const choice = isOptional ? inclusionsByLine.get(source.line) : undefined;
    const isIncluded = choice ?? (match?.kind !== 'likely' && repeatedLine === null);
    if (isIncluded && contentKey !== null && earlierLine === undefined) {
      linesByContentKey.set(contentKey, source.line);
    }
    const excludedGroup = match ? 'owned' : 'duplicate';
    return { ...row, group: isIncluded ? source.outcome : excludedGroup, repeatedLine, isOptional };
  });
}

export function isAdded({ group }: PlannedRow): boolean {
  return group === 'matched' || group === 'manual';
}

/** True when the row has a choice to make, or a cell whose value was not kept. */
export function needsReview(row: PlannedRow): boolean {
  const hasCellWarning = row.source.reasons.some((reason) => reason.column !== null);
  return row.isOptional || (isAdded(row) && (row.candidates.length > 0 || hasCellWarning));
}
