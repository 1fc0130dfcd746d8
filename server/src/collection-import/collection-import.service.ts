import { HttpStatus, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { EditionsRepository } from '../catalog/editions.repository.js';
import { ApiError } from '../http/api-error.js';
import type { ImportPreview, ImportQuery, ImportRow } from './collection-import.dto.js';
import { CollectionImportRepository } from './collection-import.repository.js';
import { markDuplicates } from './mark-duplicates.js';
import { type CatalogLookup, findRowTitles, matchRow } from './match-rows.js';
import type { ParsedRow } from './parse-collection-row.js';
import { readCollectionFile } from './read-collection-file.js';
import { TimeSlicer } from './time-slicer.js';

// A preview holds its whole file in memory several times over, and needs no account.
export const MAX_RUNNING_PREVIEW_COUNT = 2;
export const MAX_QUEUED_PREVIEW_COUNT = 8;
const PREVIEW_TIMEOUT_MS = 45_000;

function listTitleIds(row: ImportRow): string[] {
  const links = row.manualEdition?.includedTitles ?? [];
  return [...links.map(({ titleId }) => titleId), ...row.candidateTitleIds];
}

@Injectable()
export class CollectionImportService {
  private readonly limitConcurrency = pLimit(MAX_RUNNING_PREVIEW_COUNT);

  constructor(
    private readonly repository: CollectionImportRepository,
    private readonly editionsRepository: EditionsRepository,
  ) {}

  async previewImport(bytes: Buffer, query: ImportQuery): Promise<ImportPreview> {
    if (this.limitConcurrency.pendingCount >= MAX_QUEUED_PREVIEW_COUNT) {
      const message = `${MAX_QUEUED_PREVIEW_COUNT} previews are already waiting: retry later`;
      throw new ApiError(HttpStatus.TOO_MANY_REQUESTS, 'too_many_requests', message);
    }
    return this.limitConcurrency(async () => {
      const signal = AbortSignal.timeout(PREVIEW_TIMEOUT_MS);
      try {
        return await this.buildPreview(bytes, query, new TimeSlicer(signal));
      } catch (error) {
        if (!signal.aborted) throw error;
        const message = `The file was not read within ${PREVIEW_TIMEOUT_MS} ms: split it`;
        throw new ApiError(HttpStatus.PAYLOAD_TOO_LARGE, 'payload_too_large', message);
      }
    });
  }

  private async buildPreview(
    bytes: Buffer,
    query: ImportQuery,
    slicer: TimeSlicer,
  ): Promise<ImportPreview> {
    const { parsedRows, excludedRows, ...columns } = await readCollectionFile(
      bytes,
      query.dateOrder,
      slicer,
    );
    const catalog = await this.loadCatalog(parsedRows, slicer);
    const matchedRows = await slicer.mapValues(parsedRows, (row) =>
      matchRow(row, catalog, query.fallbackFormat),
    );
    const rows = [...markDuplicates(matchedRows), ...excludedRows].sort((a, b) => a.line - b.line);

    const reasons = rows.flatMap((row) => row.reasons);
    return {
      ...columns,
      ambiguousDate: reasons.find(({ code }) => code === 'ambiguous_date')?.value ?? null,
      rows,
      editions: rows.flatMap((row) => catalog.editionsById.get(row.editionId ?? '') ?? []),
      titles: await this.repository.findTitleSummaries(rows.flatMap(listTitleIds)),
    };
  }

  /** Runs the same few queries whatever the number of rows. */
  private async loadCatalog(rows: ParsedRow[], slicer: TimeSlicer): Promise<CatalogLookup> {
    const barcodeEditionIds = await this.repository.findEditionIds(
      rows.flatMap((row) => row.ean ?? []),
    );
    const editions = await this.editionsRepository.findByIds([
      ...barcodeEditionIds,
      ...rows.flatMap((row) => row.exported.editionId ?? []),
    ]);

    const titleMatcher = await this.repository.loadTitleMatcher(rows.map((row) => row.reference));
    const rowTitles = await slicer.mapValues(
      rows.filter((row) => row.ean === null),
      (row) => findRowTitles(row, titleMatcher),
    );
    const titleEditions = await this.editionsRepository.findByTitleIds(
      rowTitles.flatMap((titles) => (titles.length === 1 ? titles.map(({ id }) => id) : [])),
    );
    const exportedTitles = await this.repository.findTitleSummaries(
      rows.flatMap((row) => row.exported.titleLinks.map(({ titleId }) => titleId)),
    );

    return {
      titleMatcher,
      titlesById: new Map(exportedTitles.map((title) => [title.id, title])),
      editionsById: new Map(
        [...editions, ...titleEditions].map((edition) => [edition.id, edition]),
      ),
      editionsByBarcode: Map.groupBy(editions, (edition) => edition.ean),
      editionsByTitleId: Map.groupBy(
        titleEditions.filter((edition) => edition.includedTitles.length === 1),
        (edition) => edition.includedTitles[0]?.titleId,
      ),
    };
  }
}
