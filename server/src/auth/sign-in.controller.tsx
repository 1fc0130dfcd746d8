import { Body, Get, HttpStatus, Param, Post, Query, Req, Res } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { emailSchema } from '../account/account.dto.js';
import { type IdParams, idParamsSchema } from '../catalog/catalog.dto.js';
import { PageCookies } from '../pages/page-cookies.js';
import { PageController } from '../pages/page-controller.decorator.js';
import { getLanguage } from '../pages/language.js';
import { sendPage } from '../pages/send-page.js';
import { type SignInRequest, signInRequestSchema } from './auth.dto.js';
import { AuthorizationService } from './authorization.service.js';
import { EmailCodeService } from './email-code.service.js';
import { SessionsService, WEB_SESSION_LIFETIME_MS } from './sessions.service.js';
import { getCodePath } from './sign-in-paths.js';
import { CodePage } from './views/code-page.js';
import { EmailPage } from './views/email-page.js';

const emailFormSchema = z.object({
  email: z.string().max(1000),
  resend: z.stringbool().optional(),
});
const codeFormSchema = z.object({ code: z.string().max(1000) });

const SEND_ERROR_STATUSES = {
  invalid_email: HttpStatus.BAD_REQUEST,
  rate_limited: HttpStatus.TOO_MANY_REQUESTS,
  mail_unavailable: HttpStatus.SERVICE_UNAVAILABLE,
};

/** The hosted sign-in page, for the app and for the web collection. */
@PageController('auth')
export class SignInController {
  constructor(
    private readonly emailCodeService: EmailCodeService,
    private readonly authorizationService: AuthorizationService,
    private readonly sessionsService: SessionsService,
    private readonly cookies: PageCookies,
  ) {}

  @Get('sign-in')
  showEmailPage(
    @Query({ schema: signInRequestSchema }) query: SignInRequest,
    @Res() response: Response,
  ): void {
    this.authorizationService.parseAppRedirect(query);
    sendPage(response, <EmailPage request={query} />);
  }

  @Post('sign-in')
  async sendCode(
    @Query({ schema: signInRequestSchema }) query: SignInRequest,
    @Body({ schema: emailFormSchema }) form: z.infer<typeof emailFormSchema>,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    this.authorizationService.parseAppRedirect(query);
    const language = getLanguage(request);
    const email = emailSchema.safeParse(form.email).data;
    const clientKey = normalizeIp(request.ip ?? '');
    const result = email
      ? await this.emailCodeService.sendCode({ email, clientKey, language, request: query })
      : { error: 'invalid_email' as const };

    if ('error' in result) {
      response.status(SEND_ERROR_STATUSES[result.error]);
      sendPage(response, <EmailPage request={query} email={form.email} error={result.error} />);
    } else {
      response.redirect(HttpStatus.SEE_OTHER, getCodePath(result.attemptId, query, form.resend));
    }
  }

  @Get('code/:id')
  async showCodePage(
    @Param({ schema: idParamsSchema }) params: IdParams,
    @Query('resent') resent: unknown,
    @Res() response: Response,
  ): Promise<void> {
    const attempt = await this.emailCodeService.getAttempt(params.id);
    sendPage(response, <CodePage attempt={attempt} isResent={resent === 'true'} />);
  }

  @Post('code/:id')
  async verifyCode(
    @Param({ schema: idParamsSchema }) params: IdParams,
    @Body({ schema: codeFormSchema }) form: z.infer<typeof codeFormSchema>,
    @Res() response: Response,
  ): Promise<void> {
    const attempt = await this.emailCodeService.getAttempt(params.id);
    const result = await this.emailCodeService.verifyCode(attempt, form.code);
    if ('error' in result) {
      response.status(HttpStatus.BAD_REQUEST);
      sendPage(response, <CodePage attempt={attempt} error={result.error} />);
      return;
    }

    const appRedirect = this.authorizationService.parseAppRedirect(attempt.request);
    if (appRedirect) {
      const url = await this.authorizationService.createRedirectUrl(result.userId, appRedirect);
      response.redirect(HttpStatus.SEE_OTHER, url);
    } else {
      const webToken = await this.sessionsService.createWebSession(result.userId);
      this.cookies.setWebToken(response, webToken, WEB_SESSION_LIFETIME_MS);
      response.redirect(HttpStatus.SEE_OTHER, '/web');
    }
  }
}
