import { HttpStatus, Injectable } from '@nestjs/common';
import { normalizeBarcode } from '../domain/barcode.js';
import type { MediaType } from '../domain/vocabulary.js';
import { ApiError } from '../http/api-error.js';
import type { Edition, EditionList, Title, TitleList } from './catalog.dto.js';
import { EditionsRepository } from './editions.repository.js';
import { type TitleDetails, TitlesRepository } from './titles.repository.js';

@Injectable()
export class CatalogService {
  constructor(
    private readonly editionsRepository: EditionsRepository,
    private readonly titlesRepository: TitlesRepository,
  ) {}

  async lookUpBarcode(code: string): Promise<EditionList> {
    const ean = normalizeBarcode(code);
    if (ean === null) {
      const message = 'code must have 8, 12 or 13 digits and a valid check digit';
      throw new ApiError(HttpStatus.BAD_REQUEST, 'invalid_barcode', message);
    }
    const editions = await this.editionsRepository.findByBarcode(ean);
    if (editions.length === 0) {
      throw new ApiError(HttpStatus.NOT_FOUND, 'edition_not_found', `No edition has ean ${ean}`);
    }
    return { editions };
  }

  async getEditions(ids: string[]): Promise<EditionList> {
    return { editions: await this.editionsRepository.findByIds(ids) };
  }

  async getTitles(ids: string[]): Promise<TitleList> {
    return { titles: await this.attachEditions(await this.titlesRepository.findByIds(ids)) };
  }

  async getTitle(id: string): Promise<Title> {
    const [title] = (await this.getTitles([id])).titles;
    if (!title) throw createTitleNotFoundError(`id ${id}`);
    return title;
  }

  async getTitleByTmdbId(tmdbId: number, mediaType?: MediaType): Promise<Title> {
    const matches = await this.titlesRepository.findByTmdbId(tmdbId, mediaType);
    if (matches.length > 1) {
      const message = `tmdbId ${tmdbId} names both a movie and a series: pass mediaType`;
      throw new ApiError(HttpStatus.BAD_REQUEST, 'ambiguous_tmdb_id', message);
    }
    const [title] = await this.attachEditions(matches);
    if (!title) throw createTitleNotFoundError(`tmdbId ${tmdbId}`);
    return title;
  }

  private async attachEditions(titles: TitleDetails[]): Promise<Title[]> {
    const editionsByTitleId = new Map<string, Edition[]>(titles.map(({ id }) => [id, []]));
    const editions = await this.editionsRepository.findByTitleIds([...editionsByTitleId.keys()]);
    for (const edition of editions) {
      for (const { titleId } of edition.includedTitles)
        editionsByTitleId.get(titleId)?.push(edition);
    }
    return titles.map((title) => ({ ...title, editions: editionsByTitleId.get(title.id) ?? [] }));
  }
}

function createTitleNotFoundError(identifier: string): ApiError {
  return new ApiError(HttpStatus.NOT_FOUND, 'title_not_found', `No title has ${identifier}`);
}
