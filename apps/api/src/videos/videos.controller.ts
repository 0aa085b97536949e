import {
  BadRequestException,
  Body,
  Controller,
  Delete,
  Get,
  Head,
  HttpCode,
  Inject,
  NotFoundException,
  Param,
  Post,
  Put,
  Req,
  Res,
  type PipeTransform,
} from '@nestjs/common';
import {
  UPLOAD_OFFSET_HEADER,
  newVideoSchema,
  parseContentRange,
  videoIdSchema,
  type Playback,
  type ShareLink,
  type UploadTarget,
} from '@powerlog/shared/videos';
import type { Request, Response } from 'express';
import { UserId } from '../accounts/access';
import { parseInput } from '../http/refusals';
import { ClipsService, noSuchVideo, thumbnailKey } from './clips.service';
import { LinksService } from './links.service';
import { MEDIA_STORE, type MediaStore } from './media-store';
import { requireUploaded, sendMedia } from './send-media';
import { UploadsService, wrongLength } from './uploads.service';

const checkedId: PipeTransform = { transform: (id: unknown) => parseInput(videoIdSchema, id) };
const VideoId = (): ParameterDecorator => Param('id', checkedId);

@Controller('videos')
export class VideosController {
  constructor(
    @Inject(ClipsService) private readonly clips: ClipsService,
    @Inject(UploadsService) private readonly uploads: UploadsService,
    @Inject(LinksService) private readonly links: LinksService,
    @Inject(MEDIA_STORE) private readonly media: MediaStore,
  ) {}

  @Post()
  async create(@UserId() userId: string, @Body() body: unknown): Promise<UploadTarget> {
    const video = parseInput(newVideoSchema, body);
    await this.clips.create(userId, video);
    return { id: video.id, uploadUrl: `/videos/${encodeURIComponent(video.id)}/content` };
  }

  /** Tells a link's owner which video it is, and anyone else nothing. */
  @Get('shared/:token')
  async resolveLink(
    @UserId() userId: string,
    @Param('token') token: string,
  ): Promise<{ id: string }> {
    const clip = await this.links.findShared(token);
    if (clip?.userId !== userId) throw noSuchVideo();
    return { id: clip.id };
  }

  @Head(':id/content')
  async offset(
    @UserId() userId: string,
    @VideoId() id: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<void> {
    const clip = await this.clips.require(userId, id);
    response.set(UPLOAD_OFFSET_HEADER, String(await this.uploads.offset(clip)));
  }

  @Put(':id/content')
  @HttpCode(204)
  async storeChunk(
    @UserId() userId: string,
    @VideoId() id: string,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<void> {
    const clip = await this.clips.require(userId, id);
    try {
      const range = parseContentRange(request.get('content-range') ?? '');
      if (!range)
        throw new BadRequestException('Content-Range must read "bytes FIRST-LAST/TOTAL".');
      const length = request.get('content-length');
      if (length && Number(length) !== range.end - range.start) throw wrongLength(range);
      await this.uploads.storeChunk(clip, range, request);
    } finally {
      response.set(UPLOAD_OFFSET_HEADER, String(await this.uploads.offset(clip)));
    }
  }

  @Put(':id/thumbnail')
  @HttpCode(204)
  async storeThumbnail(
    @UserId() userId: string,
    @VideoId() id: string,
    @Req() request: Request,
  ): Promise<void> {
    await this.uploads.storeThumbnail(await this.clips.require(userId, id), request);
  }

  @Get(':id/thumbnail')
  async thumbnail(
    @UserId() userId: string,
    @VideoId() id: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const key = thumbnailKey(await this.clips.require(userId, id));
    const size = await this.media.size(key);
    if (size === 0) throw new NotFoundException('This video has no thumbnail.');
    await sendMedia(this.media, { key, size, type: 'image/jpeg' }, request, response);
  }

  @Post(':id/playback')
  @HttpCode(200)
  async openPlayback(@UserId() userId: string, @VideoId() id: string): Promise<Playback> {
    const clip = await this.clips.require(userId, id);
    await requireUploaded(this.media, clip);
    return this.links.openPlayback(clip);
  }

  @Post(':id/share')
  @HttpCode(200)
  async share(@UserId() userId: string, @VideoId() id: string): Promise<ShareLink> {
    return this.links.share(await this.clips.require(userId, id));
  }

  @Delete(':id')
  @HttpCode(204)
  async remove(@UserId() userId: string, @VideoId() id: string): Promise<void> {
    await this.clips.remove(userId, id);
  }
}
