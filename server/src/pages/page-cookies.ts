import { Injectable } from '@nestjs/common';
import { doubleCsrf, type DoubleCsrfUtilities } from 'csrf-csrf';
import type { CookieOptions, Request, Response } from 'express';
import { deriveKey } from '../auth/auth-secrets.js';
import { type Config, InjectConfig } from '../config/config.js';

/** cookie-parser turns a value that starts with `j:` into an object. */
function getTextCookie(request: Request, name: string): string | null {
  const value: unknown = request.cookies[name];
  return typeof value === 'string' ? value : null;
}

/** The two cookies of the hosted pages: the web session and the CSRF token. */
@Injectable()
export class PageCookies {
  private readonly csrf: DoubleCsrfUtilities;
  private readonly csrfCookieName: string;
  private readonly sessionCookieName: string;
  private readonly options: CookieOptions;

  constructor(@InjectConfig() config: Config) {
    // Browsers refuse Secure cookies over the plain HTTP of a development server.
    const isSecure = config.NODE_ENV === 'production';
    const prefix = isSecure ? '__Host-cinerayon' : 'cinerayon';
    const csrfSecret = deriveKey(config.AUTH_SECRET, 'csrf').toString('hex');

    this.sessionCookieName = `${prefix}-session`;
    this.csrfCookieName = `${prefix}-csrf`;
    this.options = { httpOnly: true, secure: isSecure, sameSite: 'lax', path: '/' };
    this.csrf = doubleCsrf({
      cookieName: this.csrfCookieName,
      cookieOptions: this.options,
      getSecret: () => csrfSecret,
      getSessionIdentifier: (request) => this.getWebToken(request) ?? '',
      getCsrfTokenFromRequest: (request) => request.body?.csrfToken,
    });
  }

  hasValidCsrfToken(request: Request): boolean {
    return this.csrf.validateRequest(request);
  }

  /** Keeps a valid token, so that the forms of other tabs still work. */
  issueCsrfToken(request: Request, response: Response): string {
    const overwrite = getTextCookie(request, this.csrfCookieName) === null;
    return this.csrf.generateCsrfToken(request, response, { overwrite });
  }

  getWebToken(request: Request): string | null {
    return getTextCookie(request, this.sessionCookieName);
  }

  setWebToken(response: Response, webToken: string, maxAgeMs: number): void {
    response.cookie(this.sessionCookieName, webToken, { ...this.options, maxAge: maxAgeMs });
  }

  clearWebToken(response: Response): void {
    response.clearCookie(this.sessionCookieName, this.options);
  }
}
