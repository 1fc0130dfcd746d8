import { Controller, Delete, Get, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentSession, RequireSession } from '../auth/session.guard.js';
import type { ActiveSession } from '../auth/sessions.repository.js';
import { type Account, accountSchema } from './account.dto.js';
import { AccountService } from './account.service.js';

@Controller('account')
@RequireSession()
export class AccountController {
  constructor(private readonly service: AccountService) {}

  @Get()
  @ApiOkResponse({ standardSchema: accountSchema })
  getAccount(@CurrentSession() session: ActiveSession): Account {
    return session.account;
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@CurrentSession() session: ActiveSession): Promise<void> {
    return this.service.deleteAccount(session.account.id);
  }
}
