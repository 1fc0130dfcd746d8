import { and, eq, getTableColumns, isNull, or, type SQL, sql } from 'drizzle-orm';
import { type User, users } from '../account/account.tables.js';
import { editions } from '../catalog/catalog.tables.js';
import { covers } from '../covers/covers.tables.js';
import type { Transaction } from '../database/database.js';
import { isAnyOf } from '../database/is-any-of.js';
import {
  appliedMutations,
  collectionItems,
  type ItemRow,
  type ItemState,
  manualBarcode,
} from './sync.tables.js';

/** Sends `rows` as one JSON parameter, where `values()` builds one parameter for each field. */
function buildItemInsert(rows: ItemRow[]): SQL {
  const columns = Object.entries(getTableColumns(collectionItems));
  const records = rows.map((row) =>
    Object.fromEntries(columns.map(([field, { name }]) => [name, row[field as keyof ItemRow]])),
  );
  return sql`
    INSERT INTO collection_items
    SELECT * FROM json_populate_recordset(NULL::collection_items, ${JSON.stringify(records)})
  `;
}

/** One account's rows, in a transaction that holds its lock. Each query is a set of index lookups. */
export class LockedCollection {
  constructor(
    private readonly transaction: Transaction,
    private readonly user: User,
  ) {}

  /** Returns the items that have the id of a change, or are undeleted and have its edition or barcode. */
  findAffectedItems(changes: ItemState[]): Promise<ItemRow[]> {
    const ids = changes.map((change) => change.id);
    const editionIds = changes.map((change) => change.editionId);
    const barcodes = changes.flatMap((change) => change.manualEdition?.ean ?? []);
    const { userId, id, editionId, deletedAt } = collectionItems;
    return this.transaction
      .select()
      .from(collectionItems)
      .where(
        and(
          eq(userId, this.user.id),
          or(
            isAnyOf(id, ids),
            and(isAnyOf(editionId, editionIds), isNull(deletedAt)),
            and(isAnyOf(manualBarcode, barcodes), isNull(deletedAt)),
          ),
        ),
      );
  }

  async findAppliedMutationIds(mutationIds: string[]): Promise<Set<string>> {
    const { userId, mutationId } = appliedMutations;
    const rows = await this.transaction
      .select({ mutationId })
      .from(appliedMutations)
      .where(and(eq(userId, this.user.id), isAnyOf(mutationId, mutationIds)));
    return new Set(rows.map((row) => row.mutationId));
  }

  async findCatalogEditionIds(ids: string[]): Promise<Set<string>> {
    const rows = await this.transaction
      .select({ id: editions.id })
      .from(editions)
      .where(isAnyOf(editions.id, ids));
    return new Set(rows.map((row) => row.id));
  }

  async findCoverKeys(keys: string[]): Promise<Set<string>> {
    if (keys.length === 0) return new Set();
    const rows = await this.transaction
      .select({ key: covers.key })
      .from(covers)
      .where(and(eq(covers.userId, this.user.id), isAnyOf(covers.key, keys)));
    return new Set(rows.map((row) => row.key));
  }

  /**
   * Gives each item the next version. The rows are deleted and inserted again, because an upsert
   * checks the unique edition index row by row and would refuse two items that swap editions.
   */
  async saveItems(items: ItemState[]): Promise<ItemRow[]> {
    if (items.length === 0) return [];
    const { id: userId, syncVersion } = this.user;
    const rows = items.map((item, index) => ({
      ...item,
      userId,
      version: syncVersion + index + 1,
    }));
    const ids = rows.map((row) => row.id);

    await this.transaction
      .delete(collectionItems)
      .where(and(eq(collectionItems.userId, userId), isAnyOf(collectionItems.id, ids)));
    await this.transaction.execute(buildItemInsert(rows));
    await this.transaction
      .update(users)
      .set({ syncVersion: syncVersion + rows.length })
      .where(eq(users.id, userId));
    return rows;
  }

  async recordMutations(mutationIds: string[]): Promise<void> {
    if (mutationIds.length === 0) return;
    await this.transaction
      .insert(appliedMutations)
      .values(mutationIds.map((mutationId) => ({ userId: this.user.id, mutationId })));
  }

  /** Starts or ends the retention period of each cover, by whether an undeleted item uses it. */
  async updateCoverReferences(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    const isReferenced = sql`EXISTS (
      SELECT FROM collection_items
      WHERE user_id = ${this.user.id} AND personal_cover_key = covers.key AND deleted_at IS NULL
    )`;
    await this.transaction
      .update(covers)
      .set({ unreferencedSince: sql`CASE WHEN ${isReferenced} THEN NULL ELSE now() END` })
      .where(and(eq(covers.userId, this.user.id), isAnyOf(covers.key, keys)));
  }
}
