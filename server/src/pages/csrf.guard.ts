import { type CanActivate, type ExecutionContext, HttpStatus, Injectable } from '@nestjs/common';
import type { Request, Response } from 'express';
import { ApiError } from '../http/api-error.js';
import { PageCookies } from './page-cookies.js';

/** Refuses a form with no valid CSRF token, and provides the token for the reply's forms. */
@Injectable()
export class CsrfGuard implements CanActivate {
  constructor(private readonly cookies: PageCookies) {}

  canActivate(context: ExecutionContext): boolean {
    const request = context.switchToHttp().getRequest<Request>();
    const response = context.switchToHttp().getResponse<Response>();
    if (request.method === 'POST' && !this.cookies.hasValidCsrfToken(request)) {
      const message = 'csrfToken is missing or does not match its cookie';
      throw new ApiError(HttpStatus.FORBIDDEN, 'invalid_csrf_token', message);
    }
    response.locals.csrfToken = this.cookies.issueCsrfToken(request, response);
    return true;
  }
}
