import { Catch, HttpStatus } from '@nestjs/common';
import type { Response } from 'express';
import type { ApiError } from '../http/api-error.js';
import { ErrorFilter } from '../http/error.filter.js';
import { sendPage } from './send-page.js';
import { ErrorPage } from './views/error-page.js';

/** Shows a page where the API would send JSON. */
@Catch()
export class PageErrorFilter extends ErrorFilter {
  protected override sendError(response: Response, error: ApiError): void {
    const status = error.getStatus();
    if (status === HttpStatus.UNAUTHORIZED) {
      response.redirect(HttpStatus.SEE_OTHER, '/auth/sign-in');
      return;
    }
    const isSignIn = response.req.path.startsWith('/auth');
    sendPage(response.status(status), <ErrorPage status={status} isSignIn={isSignIn} />);
  }
}
