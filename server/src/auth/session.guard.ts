import {
  applyDecorators,
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  HttpStatus,
  Injectable,
  UseGuards,
} from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { ApiErrorResponse } from '../http/api-error.js';
import type { ActiveSession } from './sessions.repository.js';
import { createUnauthorizedError, SessionsService } from './sessions.service.js';

@Injectable()
class SessionGuard implements CanActivate {
  constructor(private readonly sessionsService: SessionsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<Request>();
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const session = token && (await this.sessionsService.findAppSession(token));
    if (!session) throw createUnauthorizedError();

    const response = context.switchToHttp().getResponse<Response>();
    response.locals.session = session;
    response.set('Cache-Control', 'no-store');
    return true;
  }
}

/** Refuses a request with no valid bearer token. The module must import AuthModule. */
export function RequireSession(): MethodDecorator & ClassDecorator {
  return applyDecorators(
    UseGuards(SessionGuard),
    ApiBearerAuth(),
    ApiErrorResponse(HttpStatus.UNAUTHORIZED, 'unauthorized'),
  );
}

/** The session that the route's guard has verified. */
export const CurrentSession = createParamDecorator(
  (_data: unknown, context: ExecutionContext): ActiveSession =>
    context.switchToHttp().getResponse<Response>().locals.session,
);
