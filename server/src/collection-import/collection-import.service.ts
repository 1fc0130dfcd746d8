import { Injectable } from '@nestjs/common';
import { EditionsRepository } from '../catalog/editions.repository.js';
import type { ImportPreview, ImportQuery, ImportRow } from './collection-import.dto.js';
import { CollectionImportRepository } from './collection-import.repository.js';
import { markDuplicates } from './mark-duplicates.js';
import { type CatalogLookup, findRowTitles, matchRow } from './match-rows.js';
import type { ParsedRow } from './parse-collection-row.js';
import { readCollectionFile } from './read-collection-file.js';

function listTitleIds(row: ImportRow): string[] {
  const links = row.manualEdition?.includedTitles ?? [];
  return [...links.map(({ titleId }) => titleId), ...row.candidateTitleIds];
}

@Injectable()
export class CollectionImportService {
  constructor(
    private readonly repository: CollectionImportRepository,
    private readonly editionsRepository: EditionsRepository,
  ) {}

  async previewImport(bytes: Buffer, query: ImportQuery): Promise<ImportPreview> {
    const { parsedRows, excludedRows, ...columns } = await readCollectionFile(
      bytes,
      query.dateOrder,
    );
    const catalog = await this.loadCatalog(parsedRows);
    const matchedRows = parsedRows.map((row) => matchRow(row, catalog, query.fallbackFormat));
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
  private async loadCatalog(rows: ParsedRow[]): Promise<CatalogLookup> {
    const barcodeEditionIds = await this.repository.findEditionIds(
      rows.flatMap((row) => row.ean ?? []),
    );
    const editions = await this.editionsRepository.findByIds([
      ...barcodeEditionIds,
      ...rows.flatMap((row) => row.exported.editionId ?? []),
    ]);

    const titleMatcher = await this.repository.loadTitleMatcher(rows.map((row) => row.reference));
    const titleEditions = await this.editionsRepository.findByTitleIds(
      rows
        .filter((row) => row.ean === null)
        .map((row) => findRowTitles(row, titleMatcher))
        .flatMap((titles) => (titles.length === 1 ? titles.map(({ id }) => id) : [])),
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
