import { Controller, Get, HttpStatus, Param, Post, Req, StreamableFile } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { Request } from 'express';
import { CurrentSession, RequireSession } from '../auth/session.guard.js';
import type { ActiveSession } from '../auth/sessions.repository.js';
import { ApiErrorResponse } from '../http/api-error.js';
import { getRawBody } from '../http/raw-body.js';
import { type Cover, coverParamsSchema, coverSchema } from './covers.dto.js';
import { CoversService } from './covers.service.js';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

@Controller('covers')
@RequireSession()
export class CoversController {
  constructor(private readonly service: CoversService) {}

  @Post()
  @ApiConsumes('image/jpeg')
  @ApiBody({ schema: BINARY_SCHEMA })
  @ApiCreatedResponse({ standardSchema: coverSchema })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_cover')
  @ApiErrorResponse(HttpStatus.PAYLOAD_TOO_LARGE, 'payload_too_large')
  uploadCover(@CurrentSession() session: ActiveSession, @Req() request: Request): Promise<Cover> {
    return this.service.uploadCover(session.account.id, getRawBody(request));
  }

  @Get(':key')
  @ApiOkResponse({ content: { 'image/jpeg': { schema: BINARY_SCHEMA } } })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_request')
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'cover_not_found')
  async getCover(
    @CurrentSession() session: ActiveSession,
    @Param({ schema: coverParamsSchema }) { key }: Cover,
  ): Promise<StreamableFile> {
    const bytes = await this.service.getCover({ userId: session.account.id, key });
    return new StreamableFile(bytes, { type: 'image/jpeg' });
  }
}
