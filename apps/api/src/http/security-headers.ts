import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

const SELF = "'self'";

export function securityHeaders({ publicUrl }: Settings): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      // Helmet's defaults upgrade every request to HTTPS, which breaks a server on a home network.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        styleSrc: [SELF, "'unsafe-inline'"],
        workerSrc: [SELF, 'blob:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:', 'data:'],
        fontSrc: [SELF, 'data:'],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
}
