import { Injectable } from '@nestjs/common';
import type { Edition } from '../catalog/catalog.dto.js';
import { EditionsRepository } from '../catalog/editions.repository.js';
import { type TitleDetails, TitlesRepository } from '../catalog/titles.repository.js';
import type { ManualEdition } from './sync.dto.js';
import type { ItemRow } from './sync.tables.js';

function buildManualEdition(
  { editionId, userId }: ItemRow,
  manualEdition: ManualEdition,
  titlesById: Map<string, TitleDetails>,
): Edition {
  const links = manualEdition.includedTitles.flatMap((link) => {
    const details = titlesById.get(link.titleId);
    return details ? [{ link, details }] : [];
  });
  const firstTitle = links[0]?.details;
  const titleGenres = links.flatMap(({ details }) => details.genres);
  return {
    ...manualEdition,
    id: editionId,
    source: 'manual',
    ownerId: userId,
    coverUrl: firstTitle?.posterUrl ?? null,
    tmdbId: firstTitle?.tmdbId ?? null,
    year: manualEdition.year ?? firstTitle?.year ?? null,
    includedFormats: [...new Set([...manualEdition.includedFormats, manualEdition.format])],
    genres: [...new Set([...manualEdition.genres, ...titleGenres])],
    includedTitles: links.map(({ link, details: { title, originalTitle, year, mediaType } }) => ({
      ...link,
      title,
      originalTitle,
      year,
      mediaType,
    })),
  };
}

@Injectable()
export class ItemEditionsService {
  constructor(
    private readonly editionsRepository: EditionsRepository,
    private readonly titlesRepository: TitlesRepository,
  ) {}

  /** Returns the catalog or manual edition of each undeleted item, in at most two queries. */
  async getEditions(items: ItemRow[]): Promise<Edition[]> {
    const liveItems = items.filter((item) => item.deletedAt === null);
    const catalogIds = liveItems.flatMap((item) => (item.manualEdition ? [] : [item.editionId]));
    const links = liveItems.flatMap((item) => item.manualEdition?.includedTitles ?? []);
    const titleIds = [...new Set(links.map((link) => link.titleId))];

    const [catalogEditions, titles] = await Promise.all([
      catalogIds.length > 0 ? this.editionsRepository.findByIds(catalogIds) : [],
      titleIds.length > 0 ? this.titlesRepository.findByIds(titleIds) : [],
    ]);
    const titlesById = new Map(titles.map((title) => [title.id, title]));
    const manualEditions = liveItems.flatMap((item) =>
      item.manualEdition ? [buildManualEdition(item, item.manualEdition, titlesById)] : [],
    );
    return [...catalogEditions, ...manualEditions];
  }
}
