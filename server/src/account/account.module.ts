import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { CoversModule } from '../covers/covers.module.js';
import { AccountController } from './account.controller.js';
import { AccountService } from './account.service.js';

@Module({
  imports: [AuthModule, CoversModule],
  controllers: [AccountController],
  providers: [AccountService],
  exports: [AccountService],
})
export class AccountModule {}
