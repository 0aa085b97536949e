import { once } from 'node:events';
import { openDatabase } from '../db/open';
import { logRequest } from '../http/request-log';
import { log } from '../log';
import { startServer } from '../server';
import { readSettings } from '../settings';

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const stopAsked = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const connection = await openDatabase(settings);
  try {
    const server = await startServer(settings, connection, logRequest);
    console.log(`Data folder: ${settings.dataDir}`);
    console.log(`Powerlog is running at ${server.url}`);
    await stopAsked;
    await server.close();
  } finally {
    await connection.close();
  }
  log('Stopped.');
}
