import 'reflect-metadata';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { constants as zlib } from 'node:zlib';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { RequestHandler } from 'express';
import { AppModule } from './app.module';
import type { Connection } from './db/database';
import { readJsonBodies } from './http/json-body';
import { RefusalFilter } from './http/refusals';
import { securityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { errorCode, OperatorError } from './operator/operator-error';
import type { Settings } from './settings';

const SHUTDOWN_GRACE_MS = 5_000;
const IDLE_CHECK_MS = 20;
/** Longer than a proxy's usual minute, or it would reuse a connection just as it closes. */
const KEEP_ALIVE_MS = 65_000;

/** Rows repeat their field names, so the quickest setting already shrinks them about tenfold. */
const QUICK_COMPRESSION = {
  level: 1,
  chunkSize: 128 * 1024,
  brotli: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
};

interface RunningServer {
  url: string;
  /** Lets the requests under way finish. The database stays open. */
  close(): Promise<void>;
}

async function createApp(
  settings: Settings,
  connection: Connection,
  first: RequestHandler,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.using(settings, connection),
    { bodyParser: false, logger: false, abortOnError: false },
  );
  // API replies are never cached, so hashing each one would be wasted.
  app.set('etag', false);
  app.set('trust proxy', settings.trustedProxies);
  // Any origin may call: the token is sent by hand, never by a cookie.
  app.enableCors({ exposedHeaders: ['Upload-Offset', 'Retry-After'], maxAge: 7200 });
  app.use(
    first,
    securityHeaders(settings),
    serveWebApp(settings.webDir),
    compression(QUICK_COMPRESSION),
  );
  readJsonBodies(app);
  app.useGlobalFilters(new RefusalFilter());
  return app.init();
}

async function listen(server: Server, { host, port }: Settings): Promise<string> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new OperatorError(
      errorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host}, port ${port} (${errorCode(error)}). Check HOST and PORT.`,
    );
  }
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** `first` sees each request before the routes do: the log, or the test stand-in's switches. */
export async function startServer(
  settings: Settings,
  connection: Connection,
  first: RequestHandler,
): Promise<RunningServer> {
  const app = await createApp(settings, connection, first);
  const server = app.getHttpServer();
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  try {
    const url = await listen(server, settings);
    return { url, close: () => drain(server).then(() => app.close()) };
  } catch (error) {
    await app.close();
    throw error;
  }
}
