import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { CoversModule } from '../covers/covers.module.js';
import { ImagesModule } from '../images/images.module.js';
import { HousekeepingService } from './housekeeping.service.js';

@Module({
  imports: [AccountModule, AuthModule, CoversModule, ImagesModule],
  providers: [HousekeepingService],
})
export class HousekeepingModule {}
