import { Controller, Get, HttpStatus } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Database, InjectDatabase } from '../database/database.js';
import { ApiErrorResponse } from '../http/api-error.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
@SkipThrottle()
export class HealthController {
  constructor(@InjectDatabase() private readonly database: Database) {}

  @Get()
  @ApiOkResponse({ standardSchema: healthSchema })
  @ApiErrorResponse(HttpStatus.SERVICE_UNAVAILABLE, 'service_unavailable')
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.execute(sql`SELECT 1`);
    return { status: 'ok' };
  }
}
