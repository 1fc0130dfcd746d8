import { Body, Controller, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type IdParams, idParamsSchema } from '../catalog/catalog.dto.js';
import { ApiErrorResponse } from '../http/api-error.js';
import {
  type Price,
  type PriceBatchRequest,
  priceBatchRequestSchema,
  type PriceList,
  priceListSchema,
  priceSchema,
} from './prices.dto.js';
import { PricesService } from './prices.service.js';

@Controller('editions')
@ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_request')
export class PricesController {
  constructor(private readonly service: PricesService) {}

  @Get(':id/price')
  @ApiOkResponse({ standardSchema: priceSchema })
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'edition_not_found')
  getPrice(@Param({ schema: idParamsSchema }) params: IdParams): Promise<Price> {
    return this.service.getPrice(params.id);
  }

  @Post('prices')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: priceListSchema })
  getPrices(
    @Body({ schema: priceBatchRequestSchema }) body: PriceBatchRequest,
  ): Promise<PriceList> {
    return this.service.getPrices(body.ids);
  }
}
