import { Module } from '@nestjs/common';
import { UsersRepository } from '../account/users.repository.js';
import { MailModule } from '../mail/mail.module.js';
import { PagesModule } from '../pages/pages.module.js';
import { AuthController } from './auth.controller.js';
import { AuthorizationService } from './authorization.service.js';
import { EmailCodeService } from './email-code.service.js';
import { RateLimitsRepository } from './rate-limits.repository.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInController } from './sign-in.controller.js';
import { SignInRepository } from './sign-in.repository.js';

const repositories = [RateLimitsRepository, SessionsRepository, SignInRepository, UsersRepository];

@Module({
  imports: [MailModule, PagesModule],
  controllers: [AuthController, SignInController],
  providers: [AuthorizationService, EmailCodeService, SessionsService, ...repositories],
  exports: [SessionsService, ...repositories],
})
export class AuthModule {}
