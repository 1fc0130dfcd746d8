import { Module } from '@nestjs/common';
import { ImageCache } from './image-cache.js';
import { ImagesController } from './images.controller.js';
import { ImagesRepository } from './images.repository.js';
import { ImagesService } from './images.service.js';

@Module({
  controllers: [ImagesController],
  providers: [ImagesService, ImagesRepository, ImageCache],
  exports: [ImageCache],
})
export class ImagesModule {}
