import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';
import { PACKAGE_ROOT } from './locations';
import { OperatorError } from './operator/operator-error';

export const SETTINGS = Symbol('settings');

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** Uploaded clips. Backups take this whole folder. */
  mediaDir: string;
  webDir: string;
  /** Unset for the embedded database. */
  databaseUrl: string | undefined;
  /** The base of share links, without a final slash. */
  publicUrl: string | undefined;
  /** How many reverse proxies stand between the clients and the server. */
  trustedProxies: number;
  /** How much video one account may keep on the server. */
  videoQuotaBytes: number;
  perMinute: { signups: number; imports: number; requests: number };
}

function wholeNumber(min: number, max: number, fallback: number): z.ZodType<number> {
  const error = `a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error).default(fallback);
}

const MAX_RATE = 1_000_000_000;

const variables = z.object({
  PORT: wholeNumber(0, 65535, 8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(() => envPaths('powerlog', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'an address like postgres://user:password@host/database')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'an address like https://log.example.com' })
    .optional(),
  TRUSTED_PROXIES: wholeNumber(0, 10, 0),
  VIDEO_QUOTA_GB: wholeNumber(0, 1_000_000, 20),
  SIGNUPS_PER_MINUTE: wholeNumber(1, MAX_RATE, 20),
  IMPORTS_PER_MINUTE: wholeNumber(1, MAX_RATE, 300),
  REQUESTS_PER_MINUTE: wholeNumber(1, MAX_RATE, 10_000),
});

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    // The value is left out: DATABASE_URL holds a password.
    const [fault] = error.issues;
    throw new OperatorError(`${String(fault?.path[0])} must be ${fault?.message}.`);
  }
  const dataDir = resolve(data.DATA_DIR);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir,
    mediaDir: join(dataDir, 'media'),
    webDir: join(PACKAGE_ROOT, 'dist', 'web'),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    trustedProxies: data.TRUSTED_PROXIES,
    videoQuotaBytes: data.VIDEO_QUOTA_GB * 1e9,
    perMinute: {
      signups: data.SIGNUPS_PER_MINUTE,
      imports: data.IMPORTS_PER_MINUTE,
      requests: data.REQUESTS_PER_MINUTE,
    },
  };
}
