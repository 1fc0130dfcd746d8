import {
  applyDecorators,
  Get,
  HttpStatus,
  Param,
  Post,
  Query,
  Res,
  UseFilters,
  UseGuards,
} from '@nestjs/common';
import type { Response } from 'express';
import { CurrentSession } from '../auth/session.guard.js';
import type { ActiveSession } from '../auth/sessions.repository.js';
import { SessionsService } from '../auth/sessions.service.js';
import { type Cover, coverParamsSchema } from '../covers/covers.dto.js';
import { CoversService } from '../covers/covers.service.js';
import { resizeCover } from '../covers/normalize-cover.js';
import { PageController } from '../pages/page-controller.decorator.js';
import { PageCookies } from '../pages/page-cookies.js';
import { sendPage } from '../pages/send-page.js';
import { PremiumGuard, RefusalFilter } from './premium.guard.js';
import { CollectionPage } from './views/collection-page.js';
import { ItemPage } from './views/item-page.js';
import { WebSessionGuard } from './web-session.guard.js';
import {
  type CoverQuery,
  coverQuerySchema,
  type ItemParams,
  itemParamsSchema,
  type ListingQuery,
  listingQuerySchema,
} from './web.dto.js';
import { WebService } from './web.service.js';

const COVER_HEIGHT_RATIO = 7 / 5;

function RequirePremium(): MethodDecorator {
  return applyDecorators(UseGuards(PremiumGuard), UseFilters(RefusalFilter));
}

/** The read-only collection. */
@PageController('web')
@UseGuards(WebSessionGuard)
export class WebController {
  constructor(
    private readonly service: WebService,
    private readonly coversService: CoversService,
    private readonly sessionsService: SessionsService,
    private readonly cookies: PageCookies,
  ) {}

  @Get()
  @RequirePremium()
  async showCollection(
    @CurrentSession() { account }: ActiveSession,
    @Query({ schema: listingQuerySchema }) query: ListingQuery,
    @Res() response: Response,
  ): Promise<void> {
    const listing = await this.service.getListing(account.id, query);
    sendPage(response, <CollectionPage email={account.email} listing={listing} />);
  }

  @Get('items/:id')
  @RequirePremium()
  async showItem(
    @CurrentSession() { account }: ActiveSession,
    @Param({ schema: itemParamsSchema }) params: ItemParams,
    @Query({ schema: listingQuerySchema }) query: ListingQuery,
    @Res() response: Response,
  ): Promise<void> {
    const item = await this.service.getItem(account.id, params.id);
    sendPage(response, <ItemPage email={account.email} item={item} query={query} />);
  }

  @Get('covers/:key')
  @RequirePremium()
  async sendCover(
    @CurrentSession() { account }: ActiveSession,
    @Param({ schema: coverParamsSchema }) { key }: Cover,
    @Query({ schema: coverQuerySchema }) { width }: CoverQuery,
    @Res() response: Response,
  ): Promise<void> {
    const bytes = await this.coversService.getCover({ userId: account.id, key });
    const resized = await resizeCover(bytes, Math.round(width * COVER_HEIGHT_RATIO));
    response
      .set('Cache-Control', 'private, max-age=3600')
      .vary('Cookie')
      .type('jpeg')
      .send(resized);
  }

  @Post('signout')
  async revokeSession(
    @CurrentSession() session: ActiveSession,
    @Res() response: Response,
  ): Promise<void> {
    await this.sessionsService.revokeSession(session);
    this.cookies.clearWebToken(response);
    response.redirect(HttpStatus.SEE_OTHER, '/auth/sign-in');
  }
}
