import { Module } from '@nestjs/common';
import { CatalogController } from './catalog.controller.js';
import { CatalogService } from './catalog.service.js';
import { EditionsRepository } from './editions.repository.js';
import { TitlesRepository } from './titles.repository.js';

@Module({
  controllers: [CatalogController],
  providers: [CatalogService, EditionsRepository, TitlesRepository],
  exports: [EditionsRepository, TitlesRepository],
})
export class CatalogModule {}
