import { z } from 'zod';
import { idSchema } from '../catalog/catalog.dto.js';
import { MAX_PRICE_BATCH_SIZE } from '../domain/limits.js';

export const priceSchema = z
  .object({
    recommendedPrice: z.number().nullable().describe('Euros. Null with fewer than 3 samples.'),
    sampleCount: z.int().describe('Samples of the last 180 days.'),
  })
  .meta({ id: 'Price' });
export type Price = z.infer<typeof priceSchema>;

const editionPriceSchema = z
  .object({ editionId: idSchema, ...priceSchema.shape })
  .meta({ id: 'EditionPrice' });
export type EditionPrice = z.infer<typeof editionPriceSchema>;

export const priceListSchema = z
  .object({ prices: z.array(editionPriceSchema) })
  .meta({ id: 'PriceList' });
export type PriceList = z.infer<typeof priceListSchema>;

export const priceBatchRequestSchema = z
  .object({ ids: z.array(idSchema).max(MAX_PRICE_BATCH_SIZE) })
  .meta({ id: 'PriceBatchRequest' });
export type PriceBatchRequest = z.infer<typeof priceBatchRequestSchema>;
