import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { logFault } from '../log';
import { DRIZZLE_OPTIONS, type Connection } from './database';

const CONNECT_TIMEOUT_MS = 10_000;

export function connectToPostgres(url: string): Connection {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Without these listeners a dropped connection, idle or in use, would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', logFault));
  return { db: drizzle(pool, DRIZZLE_OPTIONS), pool, close: () => pool.end() };
}
