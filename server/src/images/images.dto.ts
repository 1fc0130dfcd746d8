import { z } from 'zod';
import { idSchema } from '../catalog/catalog.dto.js';

export const IMAGE_WIDTHS = [160, 360, 720] as const;
export type ImageWidth = (typeof IMAGE_WIDTHS)[number];

export const imageParamsSchema = z.object({ owner: z.enum(['titles', 'editions']), id: idSchema });
export type ImageParams = z.infer<typeof imageParamsSchema>;

export const imageQuerySchema = z.object({
  v: z.string().optional().describe('The version given by `coverUrl` or `posterUrl`.'),
  width: z.coerce.number().pipe(z.literal(IMAGE_WIDTHS)).default(360).describe('160, 360 or 720.'),
});
export type ImageQuery = z.infer<typeof imageQuerySchema>;
