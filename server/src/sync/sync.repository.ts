import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { users } from '../account/account.tables.js';
import { lockUser } from '../account/users.repository.js';
import { createUnauthorizedError } from '../auth/sessions.service.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { runTransaction } from '../database/run-transaction.js';
import type { Cursor } from './cursor.js';
import { LockedCollection } from './locked-collection.js';
import { collectionItems, type ItemRow } from './sync.tables.js';

@Injectable()
export class SyncRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /**
   * Pushes of one account commit one at a time, so versions become visible in order and a pull
   * cannot pass a version that is still uncommitted.
   */
  updateCollection<Result>(
    userId: string,
    update: (collection: LockedCollection) => Promise<Result>,
  ): Promise<Result> {
    return runTransaction(this.database, async (transaction) => {
      const user = await lockUser(transaction, userId);
      if (!user) throw createUnauthorizedError();
      return update(new LockedCollection(transaction, user));
    });
  }

  async getCurrentCursor(userId: string): Promise<Cursor> {
    const [cursor] = await this.database
      .select({ epoch: users.syncEpoch, version: users.syncVersion })
      .from(users)
      .where(eq(users.id, userId));
    if (!cursor) throw createUnauthorizedError();
    return cursor;
  }

  findChangedItems(userId: string, afterVersion: number, limit: number): Promise<ItemRow[]> {
    return this.database
      .select()
      .from(collectionItems)
      .where(and(eq(collectionItems.userId, userId), gt(collectionItems.version, afterVersion)))
      .orderBy(collectionItems.version)
      .limit(limit);
  }

  /** Makes every issued cursor stale, and returns the number of accounts. */
  async rotateEpochs(): Promise<number> {
    const result = await this.database.update(users).set({ syncEpoch: sql`gen_random_uuid()` });
    return result.rowCount ?? 0;
  }
}
