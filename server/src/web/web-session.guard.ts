import { type CanActivate, type ExecutionContext, HttpStatus, Injectable } from '@nestjs/common';
import type { Request, Response } from 'express';
import { SessionsService } from '../auth/sessions.service.js';
import { ApiError } from '../http/api-error.js';
import { PageCookies } from '../pages/page-cookies.js';

@Injectable()
export class WebSessionGuard implements CanActivate {
  constructor(
    private readonly sessionsService: SessionsService,
    private readonly cookies: PageCookies,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const webToken = this.cookies.getWebToken(context.switchToHttp().getRequest<Request>());
    const session = webToken && (await this.sessionsService.findWebSession(webToken));
    if (!session) {
      const message = 'The session cookie is missing, expired or revoked';
      throw new ApiError(HttpStatus.UNAUTHORIZED, 'unauthorized', message);
    }
    context.switchToHttp().getResponse<Response>().locals.session = session;
    return true;
  }
}
