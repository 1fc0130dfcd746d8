import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { isConnectionError, unwrapQueryError } from '../database/errors.js';
import { ApiError, type ErrorBody } from './api-error.js';
import { logError } from './log-error.js';

/** Turns every thrown value into `{ code, message }`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const cause = unwrapQueryError(exception);
    const error = toApiError(cause);
    if (error.getStatus() >= 500) logError(this.logger, error.code, cause);

    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    this.sendError(response, error);
  }

  protected sendError(response: Response, error: ApiError): void {
    const body: ErrorBody = { code: error.code, message: error.message };
    response.status(error.getStatus()).type('json').set('Cache-Control', 'no-store').json(body);
  }
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HttpException) return createStatusError(error.getStatus(), error.message);
  if (isExpressClientError(error)) return createStatusError(error.status, error.message);
  if (isConnectionError(error)) {
    return createStatusError(
      HttpStatus.SERVICE_UNAVAILABLE,
      'Temporarily unavailable: retry later',
    );
  }
  return createStatusError(HttpStatus.INTERNAL_SERVER_ERROR, 'Internal server error');
}

function createStatusError(status: HttpStatus, message: string): ApiError {
  return new ApiError(status, HttpStatus[status]?.toLowerCase() ?? 'request_failed', message);
}

/** Express and its body parsers throw plain errors with a `status` field. */
function isExpressClientError(error: unknown): error is Error & { status: number } {
  if (!(error instanceof Error && 'status' in error)) return false;
  return typeof error.status === 'number' && error.status >= 400 && error.status < 500;
}
