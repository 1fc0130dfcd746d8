import { z } from 'zod';
import { idSchema } from '../catalog/catalog.dto.js';

export const coverSchema = z.object({ key: idSchema }).meta({ id: 'Cover' });
export type Cover = z.infer<typeof coverSchema>;

export const coverParamsSchema = z.object({ key: idSchema.toLowerCase() });
