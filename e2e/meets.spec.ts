import { button, expect, field, openTab, shown, signUp, test, untilKeptOffline } from './support';
import { choose, startWithSampleMeets } from './support/meets';

test('a saved meet comes first and syncs, and what was seen stays when the server is gone', async ({
  page,
  ownServer,
}) => {
  await startWithSampleMeets(ownServer);
  const account = await signUp(page, ownServer.url);
  await openTab(page, 'Meets');
  const upcoming = button(page, /, Sample upcoming/);
  await button(page, /, Sample upcoming Cup 3,/).click();
  await expect(shown(page, 'Sample town 4, Sample country')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(upcoming).toHaveCount(6);
  await expect(upcoming.first()).toHaveAccessibleName(/Cup 3,.*saved$/);
  await expect.poll(() => account.rowsOf('SavedMeet')).toHaveLength(1);

  await page.getByRole('radio', { name: 'Results' }).click();
  await choose(page, 'Federation', 'SAMPLE-B');
  await expect(button(page, /, Sample/)).toHaveCount(2);
  await button(page, /, Sample Open 1,/).click();
  await expect(button(page, /^1, Sample lifter/)).toBeVisible();

  await untilKeptOffline(page);
  await ownServer.stop();
  await page.reload();
  await expect(shown(page, /^Offline — last updated \d/)).toBeVisible();
  await expect(button(page, /^1, Sample lifter/)).toBeVisible();
  await page.goto(`${ownServer.url}/meets`);
  await field(page, 'Search meets').fill('nationals');
  await expect(upcoming).toHaveCount(1);
  await expect(shown(page, /^Offline — last updated/)).toBeVisible();

  await ownServer.start();
  await expect(shown(page, /^Offline — last updated/)).toBeHidden({ timeout: 40_000 });
});
