import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { RequestHandler } from 'express';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { startServer } from '../server';
import { readSettings, type Settings } from '../settings';
import { clientOf, signUpAt, type Client, type TestAccount } from './client';
import { openScratchDatabase } from './scratch-database';

export interface Switches {
  delayMs: number;
  /** Drops each connection without an answer. */
  offline: boolean;
  failWith: 401 | 500 | null;
}

/** Its own `send` carries no token. */
export interface StandIn extends Client {
  url: string;
  db: Database;
  settings: Settings;
  switches: Switches;
  signUp(email?: string): Promise<TestAccount>;
  close(): Promise<void>;
}

function obey(switches: Switches): RequestHandler {
  return async (request, response, next) => {
    if (switches.delayMs > 0) await sleep(switches.delayMs);
    if (switches.offline) request.socket.destroy();
    else if (switches.failWith) response.status(switches.failWith).json({ error: 'Switched off.' });
    else next();
  };
}

/** The real API on a scratch database and folder, at a free loopback port. */
export async function startStandIn(overrides: Partial<Settings> = {}): Promise<StandIn> {
  const dataDir = await mkdtemp(join(tmpdir(), 'powerlog-'));
  const settings = {
    ...readSettings({ DATA_DIR: dataDir, PORT: '0', SIGNUPS_PER_MINUTE: '10000' }),
    ...overrides,
  };
  await mkdir(settings.mediaDir, { recursive: true });
  const connection = await openScratchDatabase();
  await migrate(connection.db);
  const switches: Switches = { delayMs: 0, offline: false, failWith: null };
  const server = await startServer(settings, connection, obey(switches));
  return {
    ...clientOf(server.url),
    url: server.url,
    db: connection.db,
    settings,
    switches,
    signUp: (email) => signUpAt(server.url, email),
    async close() {
      await server.close();
      await connection.close();
      await rm(dataDir, { recursive: true });
    },
  };
}
