import { test as base, expect } from '@playwright/test';
import { ScratchServer } from './server';

export { expect };
export { RemoteAccount } from './account';
export { button, field, openTab, shown, signIn, signUp, untilKeptOffline } from './app';

export const test = base.extend<{ ownServer: ScratchServer }, { server: ScratchServer }>({
  /** Running, and shared by a worker's tests. */
  server: [
    async ({}, provide) => {
      const server = await ScratchServer.create();
      await provide(await server.start());
      await server.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  /** Not yet started, for a test that loads meets or stops the server. */
  async ownServer({}, provide) {
    const server = await ScratchServer.create();
    await provide(server);
    await server.remove();
  },
  async page({ page }, provide) {
    const uncaught: string[] = [];
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    await provide(page);
    expect(uncaught).toEqual([]);
  },
});
