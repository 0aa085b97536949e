import { credentialsSchema, loginSchema } from '@powerlog/shared/accounts';
import * as z from 'zod/mini';

const BAD_ADDRESS = 'Enter an address like https://log.example.com.';
const NUMERIC_OR_LOCAL = /^(localhost|[\d.]+|[\w-]+\.local)(:\d+)?(\/|$)/i;

/** A name gets HTTPS; an address on the home network, which has no certificate, gets HTTP. */
function withScheme(typed: string): string {
  const address = typed.trim().replace(/\/+$/, '');
  if (address.includes('://')) return address;
  return `${NUMERIC_OR_LOCAL.test(address) ? 'http' : 'https'}://${address}`;
}

const server = z
  .string()
  .check(z.overwrite(withScheme), z.regex(/^https?:\/\/[^\s/]+\S*$/i, BAD_ADDRESS));

export const formSchemas = {
  signup: z.extend(credentialsSchema, { server }),
  login: z.extend(loginSchema, { server }),
};
