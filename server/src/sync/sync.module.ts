import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { ItemEditionsService } from './item-editions.service.js';
import { SyncController } from './sync.controller.js';
import { SyncRepository } from './sync.repository.js';
import { SyncService } from './sync.service.js';

@Module({
  imports: [AuthModule, CatalogModule],
  controllers: [SyncController],
  providers: [SyncService, SyncRepository, ItemEditionsService],
  exports: [ItemEditionsService],
})
export class SyncModule {}
