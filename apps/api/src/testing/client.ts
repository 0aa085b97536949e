import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@powerlog/shared/accounts';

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

export async function signUpAt(
  url: string,
  email = `${randomUUID()}@example.com`,
): Promise<TestAccount> {
  const reply = await clientOf(url).send('POST', '/auth/signup', {
    email,
    password: TEST_PASSWORD,
  });
  if (!reply.ok) throw new Error(`Sign-up gave ${reply.status}: ${await reply.text()}`);
  const { token, user } = (await reply.json()) as SignedIn;
  return { ...user, token, ...clientOf(url, token) };
}
