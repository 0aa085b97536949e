import { NotFoundException } from '@nestjs/common';
import type { Request, RequestHandler } from 'express';
import sirv from 'sirv';

const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;
const FALLBACK = '/index.html?screen';
const SERVER_PAGES = /^\/(s\/|health$)/;

/** `/meets` is both a screen and an API route; only a browser's navigation asks for HTML. */
function opensScreen(request: Request): boolean {
  return Boolean(request.headers.accept?.includes('text/html')) && !SERVER_PAGES.test(request.path);
}

export function serveWebApp(folder: string): RequestHandler {
  const serveFile = sirv(folder, {
    // Looks files up on each request, so a rebuild under a running server is safe.
    dev: true,
    etag: true,
    brotli: true,
    gzip: true,
    setHeaders(response, path) {
      const cache = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('Cache-Control', cache);
      // On a real file this would make the service worker's cache miss.
      if (response.req.url === FALLBACK) response.setHeader('Vary', 'Accept, Accept-Encoding');
    },
  });
  return (request, response, next) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') return next();
    const { range } = request.headers;
    // No file of the app is read in parts, and sirv throws on a backwards range.
    delete request.headers.range;
    serveFile(request, response, () => {
      if (!opensScreen(request)) {
        request.headers.range = range;
        response.setHeader('Cache-Control', 'no-store');
        return next();
      }
      request.url = FALLBACK;
      serveFile(request, response, () =>
        next(new NotFoundException('The web app is not built. Run "npm start" to build it.')),
      );
    });
  };
}
