import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { minutes, ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { LoggerModule } from 'nestjs-pino';
import { AccountModule } from './account/account.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BillingModule } from './billing/billing.module.js';
import { CatalogModule } from './catalog/catalog.module.js';
import { CollectionImportModule } from './collection-import/collection-import.module.js';
import { type Config, configProvider } from './config/config.js';
import { CoversModule } from './covers/covers.module.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { HousekeepingModule } from './housekeeping/housekeeping.module.js';
import { ConnectionDrainer } from './http/connection-drainer.js';
import { ErrorFilter } from './http/error.filter.js';
import { createLoggerOptions } from './http/logger-options.js';
import { ValidationPipe } from './http/validation.pipe.js';
import { ImagesModule } from './images/images.module.js';
import { PricesModule } from './prices/prices.module.js';
import { SearchModule } from './search/search.module.js';
import { SyncModule } from './sync/sync.module.js';
import { WebModule } from './web/web.module.js';

@Module({
  imports: [
    // The npm scripts load .env, so that the server and the CLI read it in the same way.
    ConfigModule.forRoot({ isGlobal: true, ignoreEnvFile: true, load: [configProvider] }),
    LoggerModule.forRootAsync({ inject: [configProvider.KEY], useFactory: createLoggerOptions }),
    ThrottlerModule.forRootAsync({
      inject: [configProvider.KEY],
      useFactory: (config: Config) => ({
        throttlers: [{ ttl: minutes(1), limit: config.RATE_LIMIT_PER_MINUTE }],
        errorMessage: 'Too many requests: retry after the delay in the Retry-After header',
      }),
    }),
    DatabaseModule,
    HealthModule,
    CatalogModule,
    SearchModule,
    PricesModule,
    CollectionImportModule,
    ImagesModule,
    AuthModule,
    AccountModule,
    SyncModule,
    CoversModule,
    BillingModule,
    WebModule,
    HousekeepingModule,
  ],
  providers: [
    ConnectionDrainer,
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_PIPE, useClass: ValidationPipe },
  ],
})
export class AppModule {}
