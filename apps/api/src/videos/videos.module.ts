import { Module } from '@nestjs/common';
import { SETTINGS, type Settings } from '../settings';
import { ClipsService } from './clips.service';
import { diskMediaStore } from './disk-media-store';
import { LinksService } from './links.service';
import { MEDIA_STORE } from './media-store';
import { ShareController } from './share.controller';
import { UploadsService } from './uploads.service';
import { VideosController } from './videos.controller';

@Module({
  controllers: [VideosController, ShareController],
  providers: [
    ClipsService,
    UploadsService,
    LinksService,
    {
      provide: MEDIA_STORE,
      inject: [SETTINGS],
      useFactory: ({ mediaDir }: Settings) => diskMediaStore(mediaDir),
    },
  ],
})
export class VideosModule {}
