import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import { json } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { type Config, configProvider } from '../config/config.js';
import { MAX_COVER_BYTES } from '../domain/limits.js';
import { createAssetRouter } from '../pages/assets.js';
import { createPageHeaders } from '../pages/page-headers.js';
import { replyToClientError } from './client-error.js';
import { createRawBodyParser } from './raw-body.js';

const MAX_JSON_BODY_SIZE = '100kb';
const MAX_PUSH_BODY_SIZE = '4mb';
const MAX_BILLING_EVENT_BYTES = 16 * 1024;
const CORS_PREFLIGHT_MAX_AGE_SECONDS = 7200;
/** Longer than a proxy's usual 60 s, or the proxy can reuse a connection as the API closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** Installs the Express middleware, for the server and its tests alike. */
export function configureApp(app: NestExpressApplication): void {
  const config = app.get<Config>(configProvider.KEY);
  app.useLogger(app.get(Logger));
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.getHttpServer().on('clientError', replyToClientError);
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  // Images are embedded by pages of other origins.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  if (config.CORS_ORIGINS.length > 0) {
    app.enableCors({
      origin: config.CORS_ORIGINS,
      exposedHeaders: ['Retry-After'],
      maxAge: CORS_PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
  app.use(compression());
  app.use(cookieParser());
  app.use('/assets', createAssetRouter());
  app.use(['/auth/sign-in', '/auth/code', '/web'], createPageHeaders(config));
  app.use('/covers', createRawBodyParser(MAX_COVER_BYTES));
  app.use('/billing/events', createRawBodyParser(MAX_BILLING_EVENT_BYTES));
  // Parsing precedes the session check and the rate limit, and 4 kB of gzip can inflate to 4 MB.
  app.use('/sync/push', json({ limit: MAX_PUSH_BODY_SIZE, inflate: false }));
  app.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });
}
