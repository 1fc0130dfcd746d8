import { Module } from '@nestjs/common';
import { DictionaryRepository } from './dictionary.repository.js';
import { QueryCorrector } from './query-corrector.js';
import { SearchController } from './search.controller.js';
import { SearchRepository } from './search.repository.js';
import { SearchService } from './search.service.js';

@Module({
  controllers: [SearchController],
  providers: [SearchService, QueryCorrector, SearchRepository, DictionaryRepository],
})
export class SearchModule {}
