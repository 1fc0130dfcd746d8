import { hash } from 'node:crypto';
import { HttpStatus, Injectable } from '@nestjs/common';
import { minutes } from '@nestjs/throttler';
import { type Config, InjectConfig } from '../config/config.js';
import { ApiError } from '../http/api-error.js';
import { generateToken, hashValue } from './auth-secrets.js';
import type { Session, SessionRequest, SignInRequest } from './auth.dto.js';
import { SessionsService } from './sessions.service.js';
import { SignInRepository } from './sign-in.repository.js';

const AUTHORIZATION_CODE_LIFETIME_MS = minutes(5);

interface AppRedirect {
  redirectUri: string;
  codeChallenge: string;
  state?: string;
}

/** Hands a sign-in from the hosted page to the app: an authorization code with PKCE (RFC 7636). */
@Injectable()
export class AuthorizationService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly repository: SignInRepository,
    private readonly sessionsService: SessionsService,
  ) {}

  /** Returns null for a sign-in to the web collection, and throws for a URI that is not allowed. */
  parseAppRedirect(request: SignInRequest): AppRedirect | null {
    const { redirect_uri: redirectUri, code_challenge: codeChallenge, state } = request;
    if (redirectUri === undefined) return null;
    if (!this.config.AUTH_REDIRECT_URIS.includes(redirectUri) || !codeChallenge) {
      const message = 'redirect_uri must be in AUTH_REDIRECT_URIS and come with a code_challenge';
      throw new ApiError(HttpStatus.BAD_REQUEST, 'invalid_request', message);
    }
    return { redirectUri, codeChallenge, state };
  }

  async createRedirectUrl(userId: string, redirect: AppRedirect): Promise<string> {
    const code = generateToken();
    await this.repository.insertAuthorizationCode({
      codeHash: hashValue(this.config.AUTH_SECRET, code),
      userId,
      codeChallenge: redirect.codeChallenge,
      expiresAt: new Date(Date.now() + AUTHORIZATION_CODE_LIFETIME_MS),
    });
    const url = new URL(redirect.redirectUri);
    url.searchParams.set('code', code);
    if (redirect.state !== undefined) url.searchParams.set('state', redirect.state);
    return url.href;
  }

  async exchangeCode({ code, codeVerifier }: SessionRequest): Promise<Session> {
    const userId = await this.repository.consumeAuthorizationCode(
      hashValue(this.config.AUTH_SECRET, code),
      hash('sha256', codeVerifier, 'base64url'),
    );
    if (userId === null) {
      const message = 'code is unknown, used or expired, or does not match codeVerifier';
      throw new ApiError(HttpStatus.BAD_REQUEST, 'invalid_authorization_code', message);
    }
    return this.sessionsService.createAppSession(userId);
  }
}
