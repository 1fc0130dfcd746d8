import { randomUUID } from 'node:crypto';
import { days } from '@nestjs/throttler';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { UsersRepository } from '../account/users.repository.js';
import { withDatabase } from '../database/with-database.js';
import { dateInputSchema } from '../http/field-schemas.js';
import { type Plan, PLANS } from './entitlement.js';
import { EntitlementsRepository } from './entitlements.repository.js';

interface GrantOptions {
  plan: Plan;
  until?: Date;
}

const DEFAULT_DURATION_DAYS = { monthly: 31, yearly: 366 };

function parseLastDay(value: string): Date {
  if (!dateInputSchema.safeParse(value).success) {
    throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  }
  return new Date(`${value}T23:59:59Z`);
}

function getExpiry({ plan, until }: GrantOptions): Date | null {
  if (plan !== 'lifetime') return until ?? new Date(Date.now() + days(DEFAULT_DURATION_DAYS[plan]));
  if (until) throw new Error('--until cannot be used with --plan lifetime, which never expires');
  return null;
}

function grantEntitlement(email: string, options: GrantOptions): Promise<void> {
  const expiresAt = getExpiry(options);
  return withDatabase(async (database) => {
    const userId = await new UsersRepository(database).getIdByEmail(email.toLowerCase());
    const repository = new EntitlementsRepository(database);
    await repository.recordEvent(userId, {
      id: `grant:${randomUUID()}`,
      type: 'charged',
      plan: options.plan,
      occurredAt: new Date(),
      expiresAt,
    });
    console.log(JSON.stringify({ userId, ...(await repository.getEntitlement(userId)) }));
  });
}

export function registerGrantEntitlementCommand(program: Command): void {
  program
    .command('grant-entitlement')
    .description('give an account a plan with no payment, and print the resulting entitlement')
    .argument('<email>')
    .addOption(new Option('--plan <plan>').choices(PLANS).makeOptionMandatory())
    .option('--until <date>', 'last day of access, in UTC (default: one period)', parseLastDay)
    .action(grantEntitlement);
}
