import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { CollectionImportController } from './collection-import.controller.js';
import { CollectionImportRepository } from './collection-import.repository.js';
import { CollectionImportService } from './collection-import.service.js';

@Module({
  imports: [CatalogModule],
  controllers: [CollectionImportController],
  providers: [CollectionImportService, CollectionImportRepository],
})
export class CollectionImportModule {}
