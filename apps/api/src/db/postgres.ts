import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { logFault } from '../log';
import { errorCode, OperatorError } from '../operator/operator-error';
import { DRIZZLE_OPTIONS, type Connection } from './database';

const CONNECT_TIMEOUT_MS = 10_000;

export async function connectToPostgres(url: string): Promise<Connection> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Without these listeners a dropped connection, idle or in use, would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', logFault));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const cause = (error as Error).message || errorCode(error);
    throw new OperatorError(`Cannot reach the database in DATABASE_URL: ${cause}.`);
  }
  return { db: drizzle(pool, DRIZZLE_OPTIONS), pool, close: () => pool.end() };
}
