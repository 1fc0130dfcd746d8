import { Inject } from '@nestjs/common';
import { registerAs } from '@nestjs/config';
import { z } from 'zod';

const EXAMPLE_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/cinerayon';

const originListSchema = z
  .string()
  .transform((list) => list.split(',').map((origin) => origin.trim()))
  .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)));

/** Every variable is described in `.env.example`. */
const configSchema = z
  .object({
    NODE_ENV: z.enum(['development', 'test', 'production']).default('development'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).default(EXAMPLE_DATABASE_URL),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'silent']).default('info'),
    CORS_ORIGINS: originListSchema.default([]),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(3000),
    IMAGE_CACHE_DIRECTORY: z.string().default('.data/image-cache'),
  })
  .superRefine((config, context) => {
    if (config.NODE_ENV !== 'production') return;
    const exampleSecrets = { DATABASE_URL: EXAMPLE_DATABASE_URL };
    for (const [name, exampleValue] of Object.entries(exampleSecrets)) {
      if (config[name as keyof typeof exampleSecrets] !== exampleValue) continue;
      context.addIssue({
        code: 'custom',
        path: [name],
        message: 'must be set to a value other than the example when NODE_ENV is production',
      });
    }
  });

export type Config = z.infer<typeof configSchema>;

/** Validates `environment`, in which an empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export const configProvider = registerAs('config', () => parseConfig(process.env));

export function InjectConfig(): ParameterDecorator {
  return Inject(configProvider.KEY);
}
