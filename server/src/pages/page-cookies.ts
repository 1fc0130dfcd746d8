import { Injectable } from '@nestjs/common';
import { doubleCsrf, type DoubleCsrfUtilities } from 'csrf-csrf';
import type { CookieOptions, Request, Response } from 'express';
import { deriveKey } from '../auth/auth-secrets.js';
import { type Config, InjectConfig } from '../config/config.js';

/** The two cookies of the hosted pages: the web session and the CSRF token. */
@Injectable()
export class PageCookies {
  readonly csrf: DoubleCsrfUtilities;
  private readonly sessionCookieName: string;
  private readonly options: CookieOptions;

  constructor(@InjectConfig() config: Config) {
    // Browsers refuse Secure cookies over the plain HTTP of a development server.
    const isSecure = config.NODE_ENV === 'production';
    const prefix = isSecure ? '__Host-cinerayon' : 'cinerayon';
    const csrfSecret = deriveKey(config.AUTH_SECRET, 'csrf').toString('hex');

    this.sessionCookieName = `${prefix}-session`;
    this.options = { httpOnly: true, secure: isSecure, sameSite: 'lax', path: '/' };
    this.csrf = doubleCsrf({
      cookieName: `${prefix}-csrf`,
      cookieOptions: this.options,
      getSecret: () => csrfSecret,
      getSessionIdentifier: (request) => this.getWebToken(request) ?? '',
      getCsrfTokenFromRequest: (request) => request.body?.csrfToken,
    });
  }

  getWebToken(request: Request): string | null {
    // cookie-parser turns a value that starts with `j:` into an object.
    const value: unknown = request.cookies[this.sessionCookieName];
    return typeof value === 'string' ? value : null;
  }

  setWebToken(response: Response, webToken: string, maxAgeMs: number): void {
    response.cookie(this.sessionCookieName, webToken, { ...this.options, maxAge: maxAgeMs });
  }

  clearWebToken(response: Response): void {
    response.clearCookie(this.sessionCookieName, this.options);
  }
}
