import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { type Config, configProvider } from '../config/config.js';
import { createDatabase, DATABASE, type Database, InjectDatabase } from './database.js';

const STATEMENT_TIMEOUT_MS = 30_000;

@Global()
@Module({
  providers: [
    {
      provide: DATABASE,
      inject: [configProvider.KEY],
      useFactory: (config: Config): Database =>
        createDatabase(config.DATABASE_URL, {
          max: config.DATABASE_POOL_SIZE,
          statement_timeout: STATEMENT_TIMEOUT_MS,
          // Compiling takes longer than any of the API's queries.
          options: '-c jit=off',
        }),
    },
  ],
  exports: [DATABASE],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Runs after the HTTP server has drained its requests. */
  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}
