import type { NextFunction, Request, Response } from 'express';
import { log } from '../log';

/** Logs the route's pattern, never the address asked for, which may hold a share token. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const startedAt = performance.now();
  response.once('finish', () => {
    const pattern: unknown = request.route?.path;
    if (!pattern && response.statusCode < 400) return;
    const took = Math.round(performance.now() - startedAt);
    log(`${request.method} ${pattern ?? '-'} ${response.statusCode} ${took} ms`);
  });
  next();
}
