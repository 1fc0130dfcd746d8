import { Controller, Get, HttpStatus, Param, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import type { Response } from 'express';
import { ApiErrorResponse } from '../http/api-error.js';
import {
  type ImageParams,
  imageParamsSchema,
  type ImageQuery,
  imageQuerySchema,
} from './images.dto.js';
import { ImagesService } from './images.service.js';

const CLIENT_CACHE_SECONDS = 30 * 24 * 60 * 60;
// Scrolling through a large collection on a tablet asks for more than 100 covers a second.
const REQUESTS_PER_MINUTE = 10_000;

@Controller('images')
export class ImagesController {
  constructor(private readonly service: ImagesService) {}

  @Get(':owner/:id')
  @Throttle({ default: { limit: REQUESTS_PER_MINUTE } })
  @ApiOkResponse({ content: { 'image/webp': { schema: { type: 'string', format: 'binary' } } } })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_request')
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'image_not_found')
  @ApiErrorResponse(HttpStatus.BAD_GATEWAY, 'image_unavailable')
  async getImage(
    @Param({ schema: imageParamsSchema }) params: ImageParams,
    @Query({ schema: imageQuerySchema }) query: ImageQuery,
    @Res() response: Response,
  ): Promise<void> {
    const { bytes, version } = await this.service.getImage(params.owner, params.id, query.width);
    // A device can hold an outdated path: it gets the current image, which must not stick to it.
    const cacheControl =
      query.v === version ? `public, max-age=${CLIENT_CACHE_SECONDS}, immutable` : 'no-cache';
    response.type('image/webp').set('Cache-Control', cacheControl).send(bytes);
  }
}
