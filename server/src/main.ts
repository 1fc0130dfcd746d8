import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import sharp from 'sharp';
import { AppModule } from './app.module.js';
import { type Config, configProvider } from './config/config.js';
import { configureApp } from './http/configure-app.js';

// Each image is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

const app = await NestFactory.create<NestExpressApplication>(AppModule, { bufferLogs: true });
configureApp(app);
app.enableShutdownHooks();

const config = app.get<Config>(configProvider.KEY);
await app.listen(config.PORT, config.HOST);
