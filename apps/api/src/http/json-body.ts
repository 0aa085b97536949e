import { BadRequestException, PayloadTooLargeException } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';

const MAX_BODY_MB = 10;

function explain(
  error: { type?: string },
  _request: Request,
  _response: Response,
  next: NextFunction,
): void {
  if (error.type === 'entity.too.large') {
    next(new PayloadTooLargeException(`The request's body is larger than ${MAX_BODY_MB} MB.`));
  } else if (error.type === 'entity.parse.failed') {
    next(new BadRequestException("The request's body is not a JSON object."));
  } else {
    next(error);
  }
}

export function readJsonBodies(app: NestExpressApplication): void {
  app.useBodyParser('json', { limit: `${MAX_BODY_MB}mb` });
  app.use(explain);
}
