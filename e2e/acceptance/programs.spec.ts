import { expect, openTab, shown, signUp, test } from '../support';

test('check 1: a fresh install has no program, and its lists are empty', async ({
  page,
  server,
}) => {
  await signUp(page, server.url);
  await expect(shown(page, 'No program — create or import one')).toBeVisible();

  await openTab(page, 'Programs');
  await expect(shown(page, 'No programs yet')).toBeVisible();
  await openTab(page, 'Videos');
  await expect(shown(page, 'No videos yet')).toBeVisible();
  await openTab(page, 'Progress');
  await expect(shown(page, 'No progress yet')).toBeVisible();
});
