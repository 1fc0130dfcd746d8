import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test, type TestingModuleBuilder } from '@nestjs/testing';
import supertest from 'supertest';
import { beforeAll } from 'vitest';
import { AppModule } from '../../src/app.module.js';
import { configProvider, parseConfig } from '../../src/config/config.js';
import { DATABASE, type Database } from '../../src/database/database.js';
import { configureApp } from '../../src/http/configure-app.js';
import { createTestDatabase } from './test-database.js';

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Starts the whole API on a free port, on its own database unless `environment` names one. */
export async function createTestApp(
  environment: Record<string, string> = {},
  overrideProviders = (builder: TestingModuleBuilder) => builder,
) {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'cinerayon-test-'));
  const config = parseConfig({
    NODE_ENV: 'test',
    LOG_LEVEL: 'silent',
    DATABASE_URL: environment.DATABASE_URL ?? (await createTestDatabase()),
    IMAGE_CACHE_DIRECTORY: join(dataDirectory, 'image-cache'),
    COVER_DIRECTORY: join(dataDirectory, 'covers'),
    ...environment,
  });
  const builder = Test.createTestingModule({ imports: [AppModule] })
    .overrideProvider(configProvider.KEY)
    .useValue(config);
  const module = await overrideProviders(builder).compile();
  const app = module.createNestApplication<NestExpressApplication>();
  configureApp(app);
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();

  return {
    app,
    config,
    url,
    database: app.get<Database>(DATABASE),
    request: supertest(url),
    async close() {
      await app.close();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

/** Starts one API for the tests of the calling file. The returned object is filled before they run. */
export function useTestApp(environment: Record<string, string> = {}) {
  const api = {} as TestApp;
  beforeAll(async () => {
    Object.assign(api, await createTestApp(environment));
    return api.close;
  });
  return api;
}
