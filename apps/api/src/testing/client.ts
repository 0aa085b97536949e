import { randomUUID } from 'node:crypto';
import type { Credentials, SignedIn } from '@powerlog/shared/accounts';

export const TEST_PASSWORD = 'three white lights';

export interface Client {
  /** FormData and bytes are sent as they are, and any other body as JSON. */
  send(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<Response>;
}

export interface TestAccount extends Client {
  id: string;
  email: string;
  token: string;
}

export function clientOf(url: string, token?: string): Client {
  return {
    send(method, path, body, headers) {
      const isRaw = body === undefined || body instanceof FormData || body instanceof Uint8Array;
      return fetch(url + path, {
        method,
        body: isRaw ? (body as RequestInit['body']) : JSON.stringify(body),
        headers: {
          ...(!isRaw && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
    },
  };
}

export async function enterAt(
  url: string,
  entry: 'signup' | 'login',
  credentials: Credentials,
): Promise<SignedIn> {
  const reply = await clientOf(url).send('POST', `/auth/${entry}`, credentials);
  if (!reply.ok) throw new Error(`The ${entry} gave ${reply.status}: ${await reply.text()}`);
  return (await reply.json()) as SignedIn;
}

export async function signUpAt(
  url: string,
  email = `${randomUUID()}@example.com`,
): Promise<TestAccount> {
  const { token, user } = await enterAt(url, 'signup', { email, password: TEST_PASSWORD });
  return { ...user, token, ...clientOf(url, token) };
}
