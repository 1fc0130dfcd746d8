import { Controller, HttpCode, HttpStatus, Post, Query, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import { minutes, Throttle } from '@nestjs/throttler';
import type { Request } from 'express';
import getRawBody from 'raw-body';
import { CsvFileError } from '../csv/csv-errors.js';
import { MAX_IMPORT_BYTES } from '../domain/collection-csv.js';
import { ApiError, ApiErrorResponse } from '../http/api-error.js';
import {
  type ImportPreview,
  importPreviewSchema,
  type ImportQuery,
  importQuerySchema,
} from './collection-import.dto.js';
import { CollectionImportService } from './collection-import.service.js';

const MAX_PREVIEWS_PER_MINUTE = 30;

/** Reads the body after the rate limit has passed, and refuses on Content-Length alone if it can. */
function readFileBody(request: Request): Promise<Buffer> {
  if (request.is(['json', 'urlencoded', 'multipart'])) {
    const message = `Content-Type must be text/csv, received ${request.get('Content-Type')}`;
    throw new ApiError(HttpStatus.UNSUPPORTED_MEDIA_TYPE, 'unsupported_media_type', message);
  }
  return getRawBody(request, { length: request.get('Content-Length'), limit: MAX_IMPORT_BYTES });
}

@Controller('collection-import')
export class CollectionImportController {
  constructor(private readonly service: CollectionImportService) {}

  @Post('preview')
  @HttpCode(HttpStatus.OK)
  @Throttle({ default: { limit: MAX_PREVIEWS_PER_MINUTE, ttl: minutes(1) } })
  @ApiConsumes('text/csv')
  @ApiBody({ schema: { type: 'string', format: 'binary' } })
  @ApiOkResponse({ standardSchema: importPreviewSchema })
  @ApiErrorResponse(
    HttpStatus.BAD_REQUEST,
    'not_csv, missing_columns, too_many_rows, invalid_request',
  )
  @ApiErrorResponse(HttpStatus.PAYLOAD_TOO_LARGE, 'payload_too_large')
  @ApiErrorResponse(HttpStatus.UNSUPPORTED_MEDIA_TYPE, 'unsupported_media_type')
  async previewImport(
    @Req() request: Request,
    @Query({ schema: importQuerySchema }) query: ImportQuery,
  ): Promise<ImportPreview> {
    try {
      return await this.service.previewImport(await readFileBody(request), query);
    } catch (error) {
      if (!(error instanceof CsvFileError)) throw error;
      throw new ApiError(HttpStatus.BAD_REQUEST, error.code, error.message);
    }
  }
}
