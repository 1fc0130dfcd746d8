import { type CanActivate, type ExecutionContext, HttpStatus, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { type Config, InjectConfig } from '../config/config.js';
import { ApiError } from '../http/api-error.js';
import { getRawBody } from '../http/raw-body.js';

/** Verifies the signature of the raw body, then replaces the body with its parsed JSON. */
@Injectable()
export class SignatureGuard implements CanActivate {
  private readonly webhook: Webhook;

  constructor(@InjectConfig() config: Config) {
    this.webhook = new Webhook(config.BILLING_WEBHOOK_SECRET);
  }

  canActivate(context: ExecutionContext): boolean {
    const request = context.switchToHttp().getRequest<Request>();
    const headers = request.headers as Record<string, string>;
    try {
      request.body = this.webhook.verify(getRawBody(request), headers);
      return true;
    } catch (error) {
      if (error instanceof WebhookVerificationError) {
        throw new ApiError(HttpStatus.UNAUTHORIZED, 'invalid_signature', error.message);
      }
      if (error instanceof SyntaxError) {
        throw new ApiError(HttpStatus.BAD_REQUEST, 'invalid_request', 'The body must be JSON');
      }
      throw error;
    }
  }
}
