import {
  type ArgumentsHost,
  type CanActivate,
  Catch,
  type ExceptionFilter,
  type ExecutionContext,
  HttpStatus,
  Injectable,
} from '@nestjs/common';
import type { Response } from 'express';
import type { ActiveSession } from '../auth/sessions.repository.js';
import { EntitlementsRepository } from '../billing/entitlements.repository.js';
import { sendPage } from '../pages/send-page.js';
import { RefusalPage } from './views/refusal-page.js';

class PremiumRequiredError extends Error {
  constructor(
    readonly email: string,
    readonly isExpired: boolean,
  ) {
    super('Web access needs a premium entitlement');
  }
}

/** Reads the server's own entitlement record on each request. It follows WebSessionGuard. */
@Injectable()
export class PremiumGuard implements CanActivate {
  constructor(private readonly repository: EntitlementsRepository) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const session: ActiveSession = context.switchToHttp().getResponse<Response>().locals.session;
    const { tier, plan } = await this.repository.getEntitlement(session.account.id);
    if (tier !== 'premium') throw new PremiumRequiredError(session.account.email, plan !== 'none');
    return true;
  }
}

@Catch(PremiumRequiredError)
export class RefusalFilter implements ExceptionFilter {
  catch({ email, isExpired }: PremiumRequiredError, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>().status(HttpStatus.FORBIDDEN);
    sendPage(response, <RefusalPage email={email} isExpired={isExpired} />);
  }
}
