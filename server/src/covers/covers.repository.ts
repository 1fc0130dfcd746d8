import { Injectable } from '@nestjs/common';
import { and, eq, lt } from 'drizzle-orm';
import { lockUser } from '../account/users.repository.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { runTransaction } from '../database/run-transaction.js';
import { type CoverId, covers } from './covers.tables.js';

@Injectable()
export class CoversRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /**
   * The row is committed before `writeFile` runs, so that housekeeping finds the file of an
   * interrupted upload. The lock keeps the write from following the account's purge. Returns
   * false when the account is deleted.
   */
  async insert(id: CoverId, writeFile: () => Promise<void>): Promise<boolean> {
    await runTransaction(this.database, async (transaction) => {
      if (await lockUser(transaction, id.userId)) await transaction.insert(covers).values(id);
    });
    return runTransaction(this.database, async (transaction) => {
      if (!(await lockUser(transaction, id.userId))) return false;
      await writeFile();
      return true;
    });
  }

  findUnreferenced(cutoff: Date): Promise<CoverId[]> {
    return this.database
      .select({ userId: covers.userId, key: covers.key })
      .from(covers)
      .where(lt(covers.unreferencedSince, cutoff));
  }

  /** Does nothing if a push has referenced the cover since it was found. */
  deleteUnreferenced(id: CoverId, cutoff: Date, deleteFile: () => Promise<void>): Promise<void> {
    return runTransaction(this.database, async (transaction) => {
      await lockUser(transaction, id.userId);
      const rows = await transaction
        .delete(covers)
        .where(
          and(
            eq(covers.userId, id.userId),
            eq(covers.key, id.key),
            lt(covers.unreferencedSince, cutoff),
          ),
        )
        .returning();
      if (rows.length > 0) await deleteFile();
    });
  }
}
