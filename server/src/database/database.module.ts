import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { type Config, configProvider } from '../config/config.js';
import { createDatabase, DATABASE, type Database, InjectDatabase } from './database.js';

const STATEMENT_TIMEOUT_MS = 30_000;
/** Measured by the client, for a database host that has vanished without closing its sockets. */
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 5000;
/** Frees the account locks of an API process that has vanished in the same way. */
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;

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
          query_timeout: QUERY_TIMEOUT_MS,
          idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
          // Compiling takes longer than any of the API's queries. In other time zones, old
          // timestamps have an offset with seconds (Paris: +00:09:21), which `Date` cannot parse.
          options: '-c jit=off -c TimeZone=UTC',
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
