import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { CoverStorage } from './cover-storage.js';
import { CoversController } from './covers.controller.js';
import { CoversRepository } from './covers.repository.js';
import { CoversService } from './covers.service.js';

@Module({
  imports: [AuthModule],
  controllers: [CoversController],
  providers: [CoversService, CoversRepository, CoverStorage],
  exports: [CoversService, CoverStorage],
})
export class CoversModule {}
