import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { BillingController } from './billing.controller.js';
import { BillingService } from './billing.service.js';
import { EntitlementsRepository } from './entitlements.repository.js';

@Module({
  imports: [AuthModule],
  controllers: [BillingController],
  providers: [BillingService, EntitlementsRepository],
  exports: [EntitlementsRepository],
})
export class BillingModule {}
