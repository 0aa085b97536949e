import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { clientOf, TEST_PASSWORD } from '../testing/client';
import { startStandIn, type StandIn } from '../testing/stand-in';
import { sessions } from './schema';

const DAY = 86_400_000;

let api: StandIn;
beforeAll(async () => {
  api = await startStandIn();
});
afterAll(() => api.close());

const logIn = (email, password) => api.send('POST', '/auth/login', { email, password });

describe('accounts', () => {
  it('finds the account whatever the case and spacing of its email', async () => {
    const { id } = await api.signUp('Lifter@Example.com');
    const reply = await logIn('  lifter@EXAMPLE.com ', TEST_PASSWORD);
    expect(await reply.json()).toEqual({
      token: expect.any(String),
      user: { id, email: 'lifter@example.com' },
    });
  });

  it('gives one of two simultaneous sign-ups the email, and the other 409', async () => {
    const body = { email: 'twice@example.com', password: TEST_PASSWORD };
    const replies = await Promise.all([1, 2].map(() => api.send('POST', '/auth/signup', body)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  });

  it('names the faulty field of a sign-up', async () => {
    const reply = await api.send('POST', '/auth/signup', { email: 'a@example.com', password: 'x' });
    expect(reply.status).toBe(400);
    expect(await reply.json()).toEqual({ error: 'password: Use at least 8 characters.' });
  });

  it('answers a short wrong password and an unknown email alike', async () => {
    const { email } = await api.signUp();
    const replies = [await logIn(email, 'x'), await logIn('nobody@example.com', TEST_PASSWORD)];
    expect(replies.map((reply) => reply.status)).toEqual([401, 401]);
    expect(await replies[0].json()).toEqual(await replies[1].json());
  });

  it('throttles wrong passwords but never right ones', async () => {
    const { email } = await api.signUp();
    for (let i = 0; i < 11; i++) expect((await logIn(email, TEST_PASSWORD)).status).toBe(200);
    const guesses = await Promise.all(Array.from({ length: 12 }, () => logIn(email, 'wrong')));
    expect(guesses.filter((reply) => reply.status === 401)).toHaveLength(10);
    const locked = await logIn(email, TEST_PASSWORD);
    expect(locked.status).toBe(429);
    expect(Number(locked.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it("ends only this device's token on logout", async () => {
    const phone = await api.signUp();
    const tablet = clientOf(
      api.url,
      (await (await logIn(phone.email, TEST_PASSWORD)).json()).token,
    );
    expect((await phone.send('POST', '/auth/logout')).status).toBe(204);
    expect((await phone.send('POST', '/auth/logout')).status).toBe(401);
    expect((await tablet.send('POST', '/auth/logout')).status).toBe(204);
  });

  it('renews a token that comes back after months offline, but not an expired one', async () => {
    const lifter = await api.signUp();
    const own = eq(sessions.userId, lifter.id);
    const syncWithDaysLeft = async (days) => {
      await api.db
        .update(sessions)
        .set({ expiresAt: new Date(Date.now() + days * DAY) })
        .where(own);
      return (await lifter.send('POST', '/sync', {})).status;
    };
    expect(await syncWithDaysLeft(30)).toBe(200);
    const [{ expiresAt }] = await api.db.select().from(sessions).where(own);
    expect(expiresAt.getTime()).toBeGreaterThan(Date.now() + 364 * DAY);
    expect(await syncWithDaysLeft(-1)).toBe(401);
  });

  it('deletes an account only for its password, and frees the email', async () => {
    const lifter = await api.signUp();
    expect((await lifter.send('DELETE', '/account', { password: 'wrong' })).status).toBe(403);
    expect((await lifter.send('DELETE', '/account', { password: TEST_PASSWORD })).status).toBe(204);
    expect((await lifter.send('POST', '/auth/logout')).status).toBe(401);
    expect((await api.signUp(lifter.email)).id).not.toBe(lifter.id);
  });
});
