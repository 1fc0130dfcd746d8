import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';

const SAMPLE_WINDOW_DAYS = 180;

export type RecentSamples = { editionId: string; pricesInCents: number[] };

@Injectable()
export class PricesRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns one row per known edition, with its samples from day 180 to today, in French time. */
  async findRecentSamples(editionIds: string[]): Promise<RecentSamples[]> {
    const today = sql`(now() AT TIME ZONE 'Europe/Paris')::date`;
    const { rows } = await this.database.execute<RecentSamples>(sql`
      SELECT id AS "editionId", ARRAY(
        SELECT (price_eur * 100)::integer FROM price_samples
        WHERE edition_id = editions.id
          AND observed_at BETWEEN ${today} - ${SAMPLE_WINDOW_DAYS}::integer AND ${today}
      ) AS "pricesInCents"
      FROM editions WHERE id = ANY(${sql.param(editionIds)})`);
    return rows;
  }
}
