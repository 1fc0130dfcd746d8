import type { Edition, Schemas, TitleSummary } from '../../api/types';
import { normalizeText } from '../../lib/domain';

/** A row of the file, with the edition that it would add. */
export interface DraftRow {
  source: Schemas['ImportRow'];
  /** Null when the server left the row out. A manual edition gets its final id when it is saved. */
  edition: Edition | null;
  /** The catalog titles that an unlinked row may be. */
  candidates: TitleSummary[];
}

function buildDraftEdition(
  line: number,
  { exportedId, ...fields }: Schemas['ImportedEdition'],
  coverUrl: string | null,
): Edition {
  return {
    ...fields,
    id: exportedId ?? `line-${line}`,
    source: 'manual',
    ownerId: null,
    releaseDate: null,
    coverUrl,
    tmdbId: null,
    genres: [],
  };
}

export function buildDraftRows({ rows, editions, titles }: Schemas['ImportPreview']): DraftRow[] {
  const editionsById = new Map(editions.map((edition) => [edition.id, edition]));
  const titlesById = new Map(titles.map((title) => [title.id, title]));

  function getEdition({ line, editionId, manualEdition }: Schemas['ImportRow']): Edition | null {
    if (manualEdition === null) return editionsById.get(editionId ?? '') ?? null;
    const firstTitle = titlesById.get(manualEdition.includedTitles[0]?.titleId ?? '');
    return buildDraftEdition(line, manualEdition, firstTitle?.posterUrl ?? null);
  }

  return rows.map((source) => ({
    source,
    edition: getEdition(source),
    candidates: source.candidateTitleIds.flatMap((id) => titlesById.get(id) ?? []),
  }));
}

/** Returns the manual row linked to the candidate `title`, or unlinked for null. */
export function linkCandidate(
  { source, candidates }: DraftRow,
  title: TitleSummary | null,
): DraftRow {
  const { line, manualEdition, seasonNumbers } = source;
  if (manualEdition === null) throw new Error(`line ${line} must be a manual row`);
  if (title === null) {
    return { source, candidates, edition: buildDraftEdition(line, manualEdition, null) };
  }

  const { id: titleId, posterUrl, ...facts } = title;
  const linkedEdition = {
    ...manualEdition,
    year: manualEdition.year ?? title.year,
    mediaType: title.mediaType,
    includedTitles: [
      { ...facts, titleId, seasonNumbers: title.mediaType === 'tv' ? seasonNumbers : [] },
    ],
  };
  return { source, candidates, edition: buildDraftEdition(line, linkedEdition, posterUrl) };
}

export function hasExportedId({ source }: DraftRow): boolean {
  return source.matchedBy === 'id' || Boolean(source.manualEdition?.exportedId);
}

/** False when the row gives only a title and a format, which several editions can share. */
export function identifiesEdition(row: DraftRow): boolean {
  const { matchedBy, manualEdition } = row.source;
  return hasExportedId(row) || matchedBy === 'barcode' || Boolean(manualEdition?.ean);
}

/** Equal for two editions whose cases read the same, the year aside. */
export function getCaseKey({ title, editionName, includedFormats }: Edition): string {
  const names = [title, editionName ?? ''].map((name) => normalizeText(name) || name);
  return JSON.stringify([names, includedFormats]);
}
