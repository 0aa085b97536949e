import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { button, expect, openTab, shown, signIn, signUp, test } from './support';
import { filmAndLog, tiles, untilPlaying } from './support/videos';
import { startEmptyWorkout } from './support/workout';

test('a clip filmed offline plays, uploads, reaches another device and a coach, and is revoked', async ({
  page,
  browser,
  server,
}) => {
  const account = await signUp(page, server.url);
  await startEmptyWorkout(page, 'Squat');
  await page.context().setOffline(true);
  await filmAndLog(page, 'Squat set 1', { weight: 180, reps: 3, rpe: 8 });
  await expect(shown(page, /1 clip/)).toBeVisible();
  await button(page, 'Minimise').click();
  await openTab(page, 'Videos');
  await tiles(page).click();
  await untilPlaying(page);
  await expect(shown(page, 'Not uploaded yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => account.rowsOf('Video')).toMatchObject([{ uploadState: 'uploaded' }]);
  const download = page.waitForEvent('download');
  await button(page, 'Save a copy').click();
  expect((await download).suggestedFilename()).toMatch(/^form-video-.*\.(mp4|webm)$/);
  await button(page, 'Share').click();
  await expect(shown(page, /PUBLIC_URL is not set/)).toBeVisible();
  const link = await shown(page, /\/s\/[\w-]{22,}$/).innerText();
  await button(page, 'Close').click();

  const coach = await browser.newPage();
  await coach.goto(link);
  await expect(shown(coach, '180 kg × 3 · RPE 8')).toBeVisible();
  await coach.locator('video').click();
  await untilPlaying(coach);

  const tablet = await browser.newPage();
  await signIn(tablet, account);
  await tablet.goto(link);
  await expect(button(tablet, 'Go to session')).toBeVisible();
  await expect(tablet).toHaveURL(/\/video\//);
  await tablet.goto(`${server.url}/videos`);
  await expect(tiles(tablet).locator('img')).toBeVisible();
  await tiles(tablet).click();
  await untilPlaying(tablet);

  await button(page, 'Delete').click();
  await button(page, 'Delete video').click();
  await expect(shown(page, 'No videos yet')).toBeVisible();
  await expect.poll(async () => (await fetch(link)).status).toBe(404);
  await expect
    .poll(() => readdir(join(server.env.DATA_DIR, 'media', account.signedIn.user.id)))
    .toEqual([]);
  await Promise.all([coach.close(), tablet.close()]);
});

test('the browser’s Back during a recording keeps the clip', async ({ page, server }) => {
  await signUp(page, server.url);
  await startEmptyWorkout(page, 'Squat');
  await button(page, 'Record').click();
  await button(page, 'Start recording').click();
  await shown(page, /^0:0[1-9] \/ 3:00$/).waitFor();
  await page.goBack();
  await expect(shown(page, /1 clip/)).toBeVisible();
});
