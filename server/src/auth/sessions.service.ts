import { HttpStatus, Injectable } from '@nestjs/common';
import { days } from '@nestjs/throttler';
import { errors, jwtVerify, SignJWT } from 'jose';
import { type Config, InjectConfig } from '../config/config.js';
import { ApiError } from '../http/api-error.js';
import { deriveKey, generateToken, hashValue } from './auth-secrets.js';
import type { Session } from './auth.dto.js';
import { type ActiveSession, SessionsRepository } from './sessions.repository.js';

const JWT_ISSUER = 'cinerayon';
const JWT_ALGORITHM = 'HS256';
const APP_SESSION_LIFETIME_MS = days(180);
const RENEWAL_INTERVAL_MS = days(1);
export const WEB_SESSION_LIFETIME_MS = days(30);

export function createUnauthorizedError(): ApiError {
  const message = 'The bearer token is missing, invalid, expired or revoked';
  return new ApiError(HttpStatus.UNAUTHORIZED, 'unauthorized', message);
}

@Injectable()
export class SessionsService {
  private readonly jwtKey: Buffer;

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly repository: SessionsRepository,
  ) {
    this.jwtKey = deriveKey(config.AUTH_SECRET, 'jwt');
  }

  async createAppSession(userId: string): Promise<Session> {
    const expiresAt = new Date(Date.now() + APP_SESSION_LIFETIME_MS);
    const sessionId = await this.repository.insert({ userId, expiresAt });
    const session = await this.repository.findById(sessionId);
    if (!session) throw createUnauthorizedError();
    return this.issueToken(session, expiresAt);
  }

  /** Earlier tokens of the session stay valid, so a lost reply signs nobody out. */
  async renewAppSession(session: ActiveSession): Promise<Session> {
    const expiresAt = new Date(Date.now() + APP_SESSION_LIFETIME_MS);
    await this.repository.updateExpiry(session.id, expiresAt);
    return this.issueToken(session, expiresAt);
  }

  async findAppSession(token: string): Promise<ActiveSession | null> {
    try {
      const { payload } = await jwtVerify<{ sid: string }>(token, this.jwtKey, {
        issuer: JWT_ISSUER,
        algorithms: [JWT_ALGORITHM],
      });
      return await this.repository.findById(payload.sid);
    } catch (error) {
      // A database failure must not look like a refusal, which signs the device out.
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  /** Returns the cookie's value, of which only a hash is stored. */
  async createWebSession(userId: string): Promise<string> {
    const webToken = generateToken();
    await this.repository.insert({
      userId,
      webTokenHash: hashValue(this.config.AUTH_SECRET, webToken),
      expiresAt: new Date(Date.now() + WEB_SESSION_LIFETIME_MS),
    });
    return webToken;
  }

  findWebSession(webToken: string): Promise<ActiveSession | null> {
    return this.repository.findByWebTokenHash(hashValue(this.config.AUTH_SECRET, webToken));
  }

  revokeSession(session: ActiveSession): Promise<void> {
    return this.repository.deleteById(session.id);
  }

  private async issueToken({ id, account }: ActiveSession, expiresAt: Date): Promise<Session> {
    const token = await new SignJWT({ sid: id })
      .setProtectedHeader({ alg: JWT_ALGORITHM })
      .setIssuer(JWT_ISSUER)
      .setSubject(account.id)
      .setIssuedAt()
      .setExpirationTime(expiresAt)
      .sign(this.jwtKey);
    const renewAfter = new Date(Date.now() + RENEWAL_INTERVAL_MS).toISOString();
    return { token, expiresAt: expiresAt.toISOString(), renewAfter, account };
  }
}
