import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentSession, RequireSession } from '../auth/session.guard.js';
import type { ActiveSession } from '../auth/sessions.repository.js';
import { ApiErrorResponse } from '../http/api-error.js';
import { type PushEntry, pushRequestSchema } from './push-request.js';
import {
  type PullQuery,
  pullQuerySchema,
  type PullResponse,
  pullResponseSchema,
  type PushResponse,
  pushResponseSchema,
} from './sync.dto.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
@RequireSession()
export class SyncController {
  constructor(private readonly service: SyncService) {}

  @Post('push')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: pushResponseSchema })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_request')
  pushChanges(
    @CurrentSession() session: ActiveSession,
    @Body({ schema: pushRequestSchema }) entries: PushEntry[],
  ): Promise<PushResponse> {
    return this.service.pushChanges(session.account.id, entries);
  }

  @Get('pull')
  @ApiOkResponse({ standardSchema: pullResponseSchema })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_request, invalid_cursor')
  pullChanges(
    @CurrentSession() session: ActiveSession,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
  ): Promise<PullResponse> {
    return this.service.pullChanges(session.account.id, query.since);
  }
}
