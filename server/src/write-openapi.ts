import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from './app.module.js';

const outputPath = process.argv[2] ?? new URL('../openapi.json', import.meta.url);

// Preview mode instantiates no provider, so no database is needed.
const app = await NestFactory.create(AppModule, { preview: true, logger: ['error'] });
const description = new DocumentBuilder()
  .setTitle('Cinérayon API')
  .setVersion('1.0.0')
  .addBearerAuth()
  .build();
const document = SwaggerModule.createDocument(app, description, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile(outputPath, `${JSON.stringify(document, null, 2)}\n`);
