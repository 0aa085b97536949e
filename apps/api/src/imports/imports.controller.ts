import { randomUUID } from 'node:crypto';
import {
  BadRequestException,
  Body,
  Catch,
  Controller,
  Inject,
  PayloadTooLargeException,
  Post,
  Res,
  UploadedFile,
  UseFilters,
  UseInterceptors,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { failure, IMPORT_LIMITS } from '@powerlog/shared/import';
import { MAX_NAME_LENGTH } from '@powerlog/shared/vocabulary';
import type { Response } from 'express';
import { CountedAs } from '../accounts/access';
import { WorkerPool } from './worker-pool';

type MultipartFile = { originalname: string; mimetype: string; buffer: Buffer };

const LIMITS = { fileSize: IMPORT_LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 1024 };

@Catch(PayloadTooLargeException)
class TooLargeFilter implements ExceptionFilter {
  catch(error: PayloadTooLargeException, host: ArgumentsHost): void {
    host.switchToHttp().getResponse<Response>().status(error.getStatus()).json(failure('tooLarge'));
  }
}

@Controller('imports')
export class ImportsController {
  constructor(@Inject(WorkerPool) private readonly workers: WorkerPool) {}

  /** The upload stays in memory and is gone with the reply. */
  @Post()
  @CountedAs('imports')
  @UseFilters(new TooLargeFilter())
  @UseInterceptors(FileInterceptor('file', { limits: LIMITS }))
  async create(
    @UploadedFile() file: MultipartFile | undefined,
    @Body('fileName') sentName: unknown,
    @Res() response: Response,
  ): Promise<void> {
    if (!file)
      throw new BadRequestException('Send the file as multipart form data, in the field "file".');
    const cancel = new AbortController();
    response.once('close', () => cancel.abort());
    // Phones percent-encode the multipart name, so the app sends the real one in a field.
    const name =
      typeof sentName === 'string' ? sentName : Buffer.from(file.originalname, 'latin1').toString();
    const fileName = name.slice(-MAX_NAME_LENGTH);
    const upload = { id: randomUUID(), fileName, mime: file.mimetype, bytes: file.buffer };
    response.type('json').send(await this.workers.read(upload, cancel.signal));
  }
}
