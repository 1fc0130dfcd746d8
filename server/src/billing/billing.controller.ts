import { Body, Controller, Get, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CurrentSession, RequireSession } from '../auth/session.guard.js';
import type { ActiveSession } from '../auth/sessions.repository.js';
import { ApiErrorResponse } from '../http/api-error.js';
import {
  type BillingEventRequest,
  billingEventSchema,
  type EntitlementReply,
  entitlementSchema,
  type OfferList,
  offerListSchema,
} from './billing.dto.js';
import { BillingService } from './billing.service.js';
import { SignatureGuard } from './signature.guard.js';

@Controller('billing')
export class BillingController {
  constructor(private readonly service: BillingService) {}

  @Get('offers')
  @ApiOkResponse({ standardSchema: offerListSchema })
  getOffers(): OfferList {
    return this.service.getOffers();
  }

  @Get('entitlement')
  @RequireSession()
  @ApiOkResponse({ standardSchema: entitlementSchema })
  getEntitlement(@CurrentSession() session: ActiveSession): Promise<EntitlementReply> {
    return this.service.getEntitlement(session.account.id);
  }

  @Post('events')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ description: 'Signed as a Standard Webhook with BILLING_WEBHOOK_SECRET.' })
  @UseGuards(SignatureGuard)
  @ApiErrorResponse(HttpStatus.BAD_REQUEST, 'invalid_request')
  @ApiErrorResponse(HttpStatus.UNAUTHORIZED, 'invalid_signature')
  @ApiErrorResponse(HttpStatus.NOT_FOUND, 'account_not_found')
  recordBillingEvent(
    @Body({ schema: billingEventSchema }) event: BillingEventRequest,
  ): Promise<void> {
    return this.service.recordEvent(event);
  }
}
