import { randomInt, randomUUID } from 'node:crypto';
import { HttpStatus, Injectable } from '@nestjs/common';
import { minutes } from '@nestjs/throttler';
import { UsersRepository } from '../account/users.repository.js';
import { type Config, InjectConfig } from '../config/config.js';
import { ApiError } from '../http/api-error.js';
import { MailService } from '../mail/mail.service.js';
import type { Language } from '../pages/language.js';
import { hashValue } from './auth-secrets.js';
import type { SignInRequest } from './auth.dto.js';
import type { SignInAttempt } from './auth.tables.js';
import { RateLimitsRepository } from './rate-limits.repository.js';
import { createSignInEmail } from './sign-in-email.js';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, MAX_GUESS_COUNT } from './sign-in-rules.js';
import { SignInRepository } from './sign-in.repository.js';

interface CodeRequest {
  email: string;
  /** Identifies the client's network, for the rate limit. */
  clientKey: string;
  language: Language;
  request: SignInRequest;
}

export type SendCodeError = 'rate_limited' | 'mail_unavailable';
export type VerifyCodeError = 'malformed_code' | 'wrong_code' | 'expired_code';

/** Proves that the user reads an address. Accounts are not looked up until the proof is given. */
@Injectable()
export class EmailCodeService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly repository: SignInRepository,
    private readonly rateLimits: RateLimitsRepository,
    private readonly usersRepository: UsersRepository,
    private readonly mailService: MailService,
  ) {}

  async sendCode({
    email,
    clientKey,
    language,
    request,
  }: CodeRequest): Promise<{ attemptId: string } | { error: SendCodeError }> {
    const addressKey = `address:${email}`;
    const isAllowed =
      (await this.rateLimits.acquireHit(
        `client:${clientKey}`,
        this.config.SIGN_IN_CODES_PER_CLIENT_PER_HOUR,
      )) &&
      (await this.rateLimits.acquireHit(addressKey, this.config.SIGN_IN_CODES_PER_EMAIL_PER_HOUR));
    if (!isAllowed) return { error: 'rate_limited' };

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const content = createSignInEmail(code, language, this.config.PUBLIC_URL);
    if (!(await this.mailService.sendMail(email, content))) {
      // Retries during an outage must not lock the address out once SMTP is back.
      await this.rateLimits.releaseHit(addressKey);
      return { error: 'mail_unavailable' };
    }

    const id = randomUUID();
    const expiresAt = new Date(Date.now() + minutes(CODE_LIFETIME_MINUTES));
    const codeHash = this.hashCode(id, code);
    await this.repository.insertAttempt({ id, email, codeHash, request, expiresAt });
    return { attemptId: id };
  }

  async getAttempt(id: string): Promise<SignInAttempt> {
    const attempt = await this.repository.findAttempt(id);
    if (attempt) return attempt;
    throw new ApiError(HttpStatus.GONE, 'attempt_not_found', `No sign-in attempt has id ${id}`);
  }

  async verifyCode(
    attempt: SignInAttempt,
    input: string,
  ): Promise<{ userId: string } | { error: VerifyCodeError }> {
    const code = input.replace(/\D/g, '');
    if (code.length !== CODE_LENGTH) return { error: 'malformed_code' };

    const guessCount = await this.repository.recordGuess(attempt.id, MAX_GUESS_COUNT);
    if (guessCount === null) return { error: 'expired_code' };
    if (!(await this.repository.consumeAttempt(attempt.id, this.hashCode(attempt.id, code)))) {
      return { error: guessCount < MAX_GUESS_COUNT ? 'wrong_code' : 'expired_code' };
    }
    return { userId: await this.usersRepository.upsertByEmail(attempt.email) };
  }

  private hashCode(attemptId: string, code: string): string {
    return hashValue(this.config.AUTH_SECRET, `${attemptId}:${code}`);
  }
}
