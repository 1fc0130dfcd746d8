import { HttpStatus, Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import type { Price, PriceList } from './prices.dto.js';
import { PricesRepository } from './prices.repository.js';
import { computeRecommendedPrice } from './recommended-price.js';

@Injectable()
export class PricesService {
  constructor(private readonly repository: PricesRepository) {}

  async getPrices(editionIds: string[]): Promise<PriceList> {
    const rows = await this.repository.findRecentSamples(editionIds);
    return {
      prices: rows.map((row) => ({ editionId: row.editionId, ...toPrice(row.pricesInCents) })),
    };
  }

  async getPrice(editionId: string): Promise<Price> {
    const [row] = await this.repository.findRecentSamples([editionId]);
    if (!row) {
      const message = `No edition has id ${editionId}`;
      throw new ApiError(HttpStatus.NOT_FOUND, 'edition_not_found', message);
    }
    return toPrice(row.pricesInCents);
  }
}

function toPrice(pricesInCents: number[]): Price {
  return {
    recommendedPrice: computeRecommendedPrice(pricesInCents),
    sampleCount: pricesInCents.length,
  };
}
