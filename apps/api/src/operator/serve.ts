import { openDatabase } from '../db/open';
import { logRequest } from '../http/request-log';
import { log } from '../log';
import { startServer } from '../server';
import { readSettings } from '../settings';

/** The listeners stay: under npm one Ctrl+C arrives twice, and the second must not cut in. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const stopAsked = stopSignal();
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
