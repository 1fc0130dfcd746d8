import { Body, Controller, Header, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiErrorResponse } from '../http/api-error.js';
import {
  type Session,
  type SessionRequest,
  sessionRequestSchema,
  sessionSchema,
} from './auth.dto.js';
import { AuthorizationService } from './authorization.service.js';
import { CurrentSession, RequireSession } from './session.guard.js';
import type { ActiveSession } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly authorizationService: AuthorizationService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Post('session')
  @HttpCode(HttpStatus.OK)
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: sessionSchema })
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_request, invalid_authorization_code')
  createSession(@Body({ schema: sessionRequestSchema }) body: SessionRequest): Promise<Session> {
    return this.authorizationService.exchangeCode(body);
  }

  @Post('renew')
  @HttpCode(HttpStatus.OK)
  @RequireSession()
  @ApiOkResponse({ standardSchema: sessionSchema })
  renewSession(@CurrentSession() session: ActiveSession): Promise<Session> {
    return this.sessionsService.renewAppSession(session);
  }

  @Post('signout')
  @HttpCode(HttpStatus.NO_CONTENT)
  @RequireSession()
  revokeSession(@CurrentSession() session: ActiveSession): Promise<void> {
    return this.sessionsService.revokeSession(session);
  }
}
