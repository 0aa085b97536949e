import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { errorCode, OperatorError } from '../operator/operator-error';
import { readSettings, type Settings } from '../settings';
import type { Connection, Database } from './database';
import { migrate } from './migrate';

async function prepareDataDir({ dataDir, mediaDir }: Settings): Promise<void> {
  try {
    await mkdir(mediaDir, { recursive: true, mode: 0o700 });
    await rmdir(await mkdtemp(join(dataDir, 'probe-')));
  } catch (error) {
    throw new OperatorError(
      `Cannot write to the data folder ${dataDir} (${errorCode(error)}). Set DATA_DIR to a folder that you can write to.`,
    );
  }
}

async function connect({ databaseUrl, dataDir }: Settings): Promise<Connection> {
  return databaseUrl
    ? (await import('./postgres')).connectToPostgres(databaseUrl)
    : (await import('./embedded')).openEmbedded(dataDir);
}

/** Opens the database that the settings name, and brings it up to date. */
export async function openDatabase(settings: Settings): Promise<Connection> {
  await prepareDataDir(settings);
  let connection: Connection | undefined;
  try {
    connection = await connect(settings);
    await migrate(connection.db);
    return connection;
  } catch (error) {
    await connection?.close();
    if (error instanceof OperatorError) throw error;
    // Drizzle's own message is the whole query; its cause says what went wrong.
    const root = ((error as Error).cause ?? error) as Error;
    const place = settings.databaseUrl ? 'DATABASE_URL' : settings.dataDir;
    throw new OperatorError(
      `Cannot open the database in ${place}: ${root.message || errorCode(root)}.`,
    );
  }
}

/** For an operator's command. It refuses while a server holds the embedded database. */
export async function withDatabase<Result>(
  work: (db: Database, settings: Settings) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings(process.env);
  const connection = await openDatabase(settings);
  try {
    return await work(connection.db, settings);
  } finally {
    await connection.close();
  }
}
