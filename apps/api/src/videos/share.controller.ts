import {
  Controller,
  Get,
  Header,
  Inject,
  NotFoundException,
  Param,
  Req,
  Res,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { Public } from '../accounts/access';
import { contentKey } from './clips.service';
import { LinksService } from './links.service';
import { MEDIA_STORE, type MediaStore } from './media-store';
import { isUploaded, requireUploaded, sendMedia } from './send-media';
import { PAGE_POLICY, revokedPage, sharePage } from './share-page';

const Unlisted = (): MethodDecorator => Header('X-Robots-Tag', 'noindex, nofollow');

@Controller('s')
@Public()
export class ShareController {
  constructor(
    @Inject(LinksService) private readonly links: LinksService,
    @Inject(MEDIA_STORE) private readonly media: MediaStore,
  ) {}

  @Get(':token')
  @Unlisted()
  @Header('Content-Security-Policy', PAGE_POLICY)
  async page(@Param('token') token: string, @Res() response: Response): Promise<void> {
    const clip = await this.links.findShared(token);
    if (!clip) return void response.status(404).send(revokedPage());
    response.send(
      sharePage(token, await this.links.captionOf(clip), await isUploaded(this.media, clip)),
    );
  }

  @Get(':token/content')
  @Unlisted()
  async content(
    @Param('token') token: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const clip = await this.links.findPlayable(token);
    if (!clip) throw new NotFoundException('This link no longer leads to a video.');
    await requireUploaded(this.media, clip);
    const file = { key: contentKey(clip), size: clip.sizeBytes, type: clip.mime };
    await sendMedia(this.media, file, request, response);
  }
}
