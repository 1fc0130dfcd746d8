import { Body, Controller, Get, HttpCode, HttpStatus, Param, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiErrorResponse } from '../http/api-error.js';
import {
  type BarcodeParams,
  barcodeParamsSchema,
  type BatchRequest,
  batchRequestSchema,
  type EditionList,
  editionListSchema,
  type IdParams,
  idParamsSchema,
  type Title,
  type TitleList,
  titleListSchema,
  titleSchema,
  type TmdbParams,
  tmdbParamsSchema,
  type TmdbQuery,
  tmdbQuerySchema,
} from './catalog.dto.js';
import { CatalogService } from './catalog.service.js';

@Controller()
@ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_request')
export class CatalogController {
  constructor(private readonly service: CatalogService) {}

  @Get('catalog/ean/:code')
  @ApiOkResponse({ standardSchema: editionListSchema })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_barcode')
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'edition_not_found')
  lookUpBarcode(
    @Param({ schema: barcodeParamsSchema }) params: BarcodeParams,
  ): Promise<EditionList> {
    return this.service.lookUpBarcode(params.code);
  }

  @Post('catalog/editions/batch')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: editionListSchema })
  getEditions(@Body({ schema: batchRequestSchema }) body: BatchRequest): Promise<EditionList> {
    return this.service.getEditions(body.ids);
  }

  @Post('catalog/titles/batch')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: titleListSchema })
  getTitles(@Body({ schema: batchRequestSchema }) body: BatchRequest): Promise<TitleList> {
    return this.service.getTitles(body.ids);
  }

  @Get('catalog/titles/:id')
  @ApiOkResponse({ standardSchema: titleSchema })
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'title_not_found')
  getTitle(@Param({ schema: idParamsSchema }) params: IdParams): Promise<Title> {
    return this.service.getTitle(params.id);
  }

  @Get('titles/:tmdbId')
  @ApiOkResponse({ standardSchema: titleSchema })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_request, ambiguous_tmdb_id')
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'title_not_found')
  getTitleByTmdbId(
    @Param({ schema: tmdbParamsSchema }) params: TmdbParams,
    @Query({ schema: tmdbQuerySchema }) query: TmdbQuery,
  ): Promise<Title> {
    return this.service.getTitleByTmdbId(params.tmdbId, query.mediaType);
  }
}
