import { Inject } from '@nestjs/common';
import { registerAs } from '@nestjs/config';
import { z } from 'zod';

const EXAMPLE_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/cinerayon';
const EXAMPLE_SMTP_URL = 'smtp://127.0.0.1:2525';
const EXAMPLE_MAIL_FROM = 'Cinérayon <no-reply@cinerayon.test>';
const EXAMPLE_AUTH_SECRET = 'example-auth-secret-for-local-use-only';
const EXAMPLE_BILLING_WEBHOOK_SECRET = 'ExampleBillingSecretForLocalUse0';

const MIN_SECRET_LENGTH = 32;

const commaListSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const priceSchema = z.coerce.number().positive().multipleOf(0.01);

const originListSchema = commaListSchema.pipe(
  z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)),
);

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
    TMDB_TOKEN: z.string().trim().optional(),
    TMDB_API_URL: z.url({ protocol: /^https?$/ }).default('https://api.themoviedb.org/3'),
    TMDB_IMAGE_URL: z.url({ protocol: /^https?$/ }).default('https://image.tmdb.org/t/p/w780'),
    IMAGE_CACHE_DIRECTORY: z.string().default('.data/image-cache'),
    COVER_DIRECTORY: z.string().default('.data/covers'),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).default(EXAMPLE_SMTP_URL),
    MAIL_FROM: z.string().includes('@').default(EXAMPLE_MAIL_FROM),
    AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH).default(EXAMPLE_AUTH_SECRET),
    AUTH_REDIRECT_URIS: commaListSchema
      .pipe(z.array(z.url()))
      .default(['cinerayon://auth/callback']),
    SIGN_IN_CODES_PER_EMAIL_PER_HOUR: z.coerce.number().int().min(1).default(5),
    SIGN_IN_CODES_PER_CLIENT_PER_HOUR: z.coerce.number().int().min(1).default(60),
    BILLING_WEBHOOK_SECRET: z
      .base64()
      .min(MIN_SECRET_LENGTH)
      .default(EXAMPLE_BILLING_WEBHOOK_SECRET),
    MONTHLY_PRICE_EUR: priceSchema.default(1.99),
    YEARLY_PRICE_EUR: priceSchema.default(14.99),
    LIFETIME_PRICE_EUR: priceSchema.default(39.99),
    TRIAL_DAYS: z.coerce.number().int().min(0).default(7),
  })
  .superRefine((config, context) => {
    if (config.NODE_ENV !== 'production') return;
    const exampleSecrets = {
      DATABASE_URL: EXAMPLE_DATABASE_URL,
      SMTP_URL: EXAMPLE_SMTP_URL,
      MAIL_FROM: EXAMPLE_MAIL_FROM,
      AUTH_SECRET: EXAMPLE_AUTH_SECRET,
      BILLING_WEBHOOK_SECRET: EXAMPLE_BILLING_WEBHOOK_SECRET,
    };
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
