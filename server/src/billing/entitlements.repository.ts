import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { lockUser } from '../account/users.repository.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { runTransaction } from '../database/run-transaction.js';
import { billingEvents, entitlements } from './billing.tables.js';
import {
  type BillingEvent,
  type Entitlement,
  evaluateEntitlement,
  NO_PURCHASE,
  replayEvents,
} from './entitlement.js';

@Injectable()
export class EntitlementsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async getEntitlement(userId: string): Promise<Entitlement> {
    const { plan, state, expiresAt } = entitlements;
    const [record = NO_PURCHASE] = await this.database
      .select({ plan, state, expiresAt })
      .from(entitlements)
      .where(eq(entitlements.userId, userId));
    return evaluateEntitlement(record, new Date());
  }

  /** A repeated event id changes nothing. Returns false when the account does not exist. */
  recordEvent(userId: string, event: BillingEvent): Promise<boolean> {
    return runTransaction(this.database, async (transaction) => {
      if (!(await lockUser(transaction, userId))) return false;

      await transaction
        .insert(billingEvents)
        .values({ ...event, userId })
        .onConflictDoNothing();
      const record = replayEvents(
        await transaction.select().from(billingEvents).where(eq(billingEvents.userId, userId)),
      );
      await transaction
        .insert(entitlements)
        .values({ ...record, userId })
        .onConflictDoUpdate({ target: entitlements.userId, set: record });
      return true;
    });
  }
}
