import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { BillingModule } from '../billing/billing.module.js';
import { CoversModule } from '../covers/covers.module.js';
import { PagesModule } from '../pages/pages.module.js';
import { SyncModule } from '../sync/sync.module.js';
import { WebController } from './web.controller.js';
import { WebRepository } from './web.repository.js';
import { WebService } from './web.service.js';

@Module({
  imports: [AuthModule, BillingModule, CoversModule, PagesModule, SyncModule],
  controllers: [WebController],
  providers: [WebService, WebRepository],
})
export class WebModule {}
