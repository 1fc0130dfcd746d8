import { Catch, HttpStatus } from '@nestjs/common';
import type { Request, Response } from 'express';
import { signInRequestSchema } from '../auth/auth.dto.js';
import { getSignInPath } from '../auth/sign-in-paths.js';
import type { ApiError } from '../http/api-error.js';
import { ErrorFilter } from '../http/error.filter.js';
import { sendPage } from './send-page.js';
import { SignInErrorPage, WebErrorPage } from './views/error-page.js';

/** Returns null when the sign-in request is itself invalid, as a restart would fail again. */
function getRestartPath(request: Request, status: HttpStatus): string | null {
  const { data } = signInRequestSchema.safeParse(request.query);
  return data && status !== HttpStatus.BAD_REQUEST ? getSignInPath(data) : null;
}

/** Shows a page where the API would send JSON. */
@Catch()
export class PageErrorFilter extends ErrorFilter {
  protected override sendError(response: Response, error: ApiError): void {
    const status = error.getStatus();
    if (status === HttpStatus.UNAUTHORIZED) {
      response.redirect(HttpStatus.SEE_OTHER, '/auth/sign-in');
      return;
    }
    const page = response.req.path.startsWith('/auth') ? (
      <SignInErrorPage status={status} restartPath={getRestartPath(response.req, status)} />
    ) : (
      <WebErrorPage status={status} />
    );
    sendPage(response.status(status), page);
  }
}
