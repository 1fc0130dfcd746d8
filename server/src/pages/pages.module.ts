import { Module } from '@nestjs/common';
import { PageCookies } from './page-cookies.js';

@Module({ providers: [PageCookies], exports: [PageCookies] })
export class PagesModule {}
