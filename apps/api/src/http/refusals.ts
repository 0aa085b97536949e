import {
  BadRequestException,
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import * as z from 'zod';
import { logFault } from '../log';
import { TooManyRequests } from './rate-limits';

/** Gives the checked body, query or parameter, or refuses with 400 and the faulty field's name. */
export function parseInput<Schema extends z.core.$ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const { data, error } = z.safeParse(schema, input ?? {});
  if (!error) return data;
  const [fault] = error.issues;
  const sentence = [fault?.path.join('.'), fault?.message].filter(Boolean).join(': ');
  throw new BadRequestException(sentence.replace(/\.?$/, '.'));
}

/** Express's own middleware marks the errors that a client caused in this way. */
const clientFault = z.object({ expose: z.literal(true), status: z.number(), message: z.string() });

function describe(error: unknown): { status: number; message: string } | undefined {
  if (error instanceof HttpException) return { status: error.getStatus(), message: error.message };
  return clientFault.safeParse(error).data;
}

/** Answers every failure as `{error}`. */
@Catch()
export class RefusalFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const refusal = describe(error);
    if (!refusal) logFault(error);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error instanceof TooManyRequests) response.set('Retry-After', String(error.waitSeconds));
    response
      .status(refusal?.status ?? 500)
      .type('json')
      .json({ error: refusal?.message ?? 'The server failed. Try again in a moment.' });
  }
}
