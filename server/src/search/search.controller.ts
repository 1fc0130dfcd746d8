import { Controller, Get, HttpStatus, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiErrorResponse } from '../http/api-error.js';
import {
  type GenreList,
  genreListSchema,
  type SearchPage,
  searchPageSchema,
  type SearchQuery,
  searchQuerySchema,
} from './search.dto.js';
import { SearchService } from './search.service.js';

@Controller('catalog')
export class SearchController {
  constructor(private readonly service: SearchService) {}

  @Get('search')
  @ApiOkResponse({ standardSchema: searchPageSchema })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_request, invalid_cursor')
  searchTitles(@Query({ schema: searchQuerySchema }) query: SearchQuery): Promise<SearchPage> {
    return this.service.searchTitles(query);
  }

  @Get('genres')
  @ApiOkResponse({ standardSchema: genreListSchema })
  getGenres(): Promise<GenreList> {
    return this.service.getGenres();
  }
}
