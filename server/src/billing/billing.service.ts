import { HttpStatus, Injectable } from '@nestjs/common';
import { type Config, InjectConfig } from '../config/config.js';
import { ApiError } from '../http/api-error.js';
import type { BillingEventRequest, EntitlementReply, OfferList } from './billing.dto.js';
import { EntitlementsRepository } from './entitlements.repository.js';

@Injectable()
export class BillingService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly repository: EntitlementsRepository,
  ) {}

  getOffers(): OfferList {
    const trialDays = this.config.TRIAL_DAYS;
    return {
      offers: [
        { plan: 'monthly', priceEur: this.config.MONTHLY_PRICE_EUR, trialDays },
        { plan: 'yearly', priceEur: this.config.YEARLY_PRICE_EUR, trialDays },
        { plan: 'lifetime', priceEur: this.config.LIFETIME_PRICE_EUR, trialDays: 0 },
      ],
    };
  }

  async getEntitlement(userId: string): Promise<EntitlementReply> {
    const entitlement = await this.repository.getEntitlement(userId);
    return { ...entitlement, expiresAt: entitlement.expiresAt?.toISOString() ?? null };
  }

  async recordEvent({ userId, ...event }: BillingEventRequest): Promise<void> {
    if (!(await this.repository.recordEvent(userId, event))) {
      throw new ApiError(HttpStatus.NOT_FOUND, 'account_not_found', `No account has id ${userId}`);
    }
  }
}
