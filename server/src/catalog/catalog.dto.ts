import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../domain/limits.js';
import { FORMATS, GENRES, MEDIA_TYPES } from '../domain/vocabulary.js';

export const idSchema = z.guid();
export const formatSchema = z.enum(FORMATS).meta({ id: 'Format' });
export const mediaTypeSchema = z.enum(MEDIA_TYPES).meta({ id: 'MediaType' });
export const genreSchema = z.enum(GENRES).meta({ id: 'Genre' });

const imagePathSchema = z
  .string()
  .nullable()
  .describe('A path on this API, with a query string. Append `&width=` and 160, 360 or 720.');

export const includedTitleSchema = z
  .object({
    titleId: idSchema,
    seasonNumbers: z.array(z.int()).describe('Empty on a series means unknown.'),
    title: z.string(),
    originalTitle: z.string().nullable(),
    year: z.int().nullable(),
    mediaType: mediaTypeSchema,
  })
  .meta({ id: 'IncludedTitle' });
export type IncludedTitle = z.infer<typeof includedTitleSchema>;

export const editionSchema = z
  .object({
    id: idSchema,
    ean: z.string().nullable(),
    title: z.string().describe('The name on the case.'),
    editionName: z.string().nullable(),
    format: formatSchema,
    includedFormats: z.array(formatSchema),
    publisher: z.string().nullable(),
    region: z.string().nullable(),
    releaseDate: z.iso.date().nullable(),
    coverUrl: imagePathSchema,
    tmdbId: z.int().nullable(),
    mediaType: mediaTypeSchema,
    year: z.int().nullable().describe("The film's year, not the disc's."),
    genres: z.array(genreSchema),
    source: z.enum(['catalog', 'manual']),
    ownerId: z.string().nullable(),
    includedTitles: z.array(includedTitleSchema),
  })
  .meta({ id: 'Edition' });
export type Edition = z.infer<typeof editionSchema>;

export const titleSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    originalTitle: z.string().nullable(),
    year: z.int().nullable(),
    mediaType: mediaTypeSchema,
    posterUrl: imagePathSchema,
  })
  .meta({ id: 'TitleSummary' });
export type TitleSummary = z.infer<typeof titleSummarySchema>;

export const titleSchema = z
  .object({
    ...titleSummarySchema.shape,
    tmdbId: z.int().nullable(),
    overview: z.string().nullable(),
    runtime: z.int().nullable().describe('Minutes.'),
    seasons: z.int().nullable(),
    genres: z.array(genreSchema),
    cast: z.array(z.string()),
    editions: z.array(editionSchema),
  })
  .meta({ id: 'Title' });
export type Title = z.infer<typeof titleSchema>;

export const editionListSchema = z
  .object({ editions: z.array(editionSchema) })
  .meta({ id: 'EditionList' });
export type EditionList = z.infer<typeof editionListSchema>;

export const titleListSchema = z.object({ titles: z.array(titleSchema) }).meta({ id: 'TitleList' });
export type TitleList = z.infer<typeof titleListSchema>;

export const idParamsSchema = z.object({ id: idSchema });
export type IdParams = z.infer<typeof idParamsSchema>;

export const batchRequestSchema = z
  .object({ ids: z.array(idSchema).max(MAX_BATCH_SIZE) })
  .meta({ id: 'BatchRequest' });
export type BatchRequest = z.infer<typeof batchRequestSchema>;

export const barcodeParamsSchema = z.object({ code: z.string() });
export type BarcodeParams = z.infer<typeof barcodeParamsSchema>;

export const tmdbParamsSchema = z.object({ tmdbId: z.coerce.number().pipe(z.int32().min(1)) });
export type TmdbParams = z.infer<typeof tmdbParamsSchema>;

export const tmdbQuerySchema = z.object({ mediaType: mediaTypeSchema.optional() });
export type TmdbQuery = z.infer<typeof tmdbQuerySchema>;
