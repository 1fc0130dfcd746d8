import { z } from 'zod';
import { idSchema } from '../catalog/catalog.dto.js';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const accountSchema = z
  .object({ id: idSchema, email: z.string(), createdAt: z.iso.datetime() })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;
