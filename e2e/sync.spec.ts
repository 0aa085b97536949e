import { sampleLog } from '@powerlog/shared/samples';
import { button, expect, field, RemoteAccount, shown, signIn, signUp, test } from './support';
import { cell, logSet, startEmptyWorkout } from './support/workout';

test('a new device shows its download, takes up where it was cut off, and adds nothing', async ({
  page,
  server,
}) => {
  const account = await RemoteAccount.signUp(server.url);
  await account.push(sampleLog(60, new Date()));
  let cutOff = (): void => undefined;
  const isCutOff = new Promise<void>((resolve) => (cutOff = resolve));
  await page.route('**/sync', async (route) => {
    if (!route.request().postDataJSON()?.cursor) return route.continue();
    await isCutOff;
    await route.abort();
  });

  await signIn(page, account);
  await expect(page.getByRole('progressbar', { name: 'Downloading your log' })).toBeVisible();
  cutOff();
  await expect(shown(page, 'Part of your log has not downloaded yet.')).toBeVisible();
  await page.reload();
  await button(page, 'Review').click();
  await expect(shown(page, 'Not synced yet')).toBeVisible();

  await page.unroute('**/sync');
  await button(page, 'Sync now').click();
  await expect(shown(page, /^Last synced today/)).toBeVisible();
  await expect(shown(page, 'No unsent changes')).toBeVisible();
  expect(await account.rowsOf('GymProfile')).toEqual([]);
  expect(await account.rowsOf('Exercise')).toEqual([]);
});

test('after a 401 another account sees nothing, and the first one loses nothing', async ({
  page,
  server,
}) => {
  const owner = await signUp(page, server.url);
  const stranger = await RemoteAccount.signUp(server.url);
  const enterAs = async ({ signedIn, password }: RemoteAccount) => {
    await field(page, 'Email').fill(signedIn.user.email);
    await field(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
  };
  const expireToken = async () => {
    await page.route('**/sync', (route) => route.fulfill({ status: 401, json: {} }));
    await page.evaluate("dispatchEvent(new Event('online'))");
    await button(page, 'Sign in').waitFor();
    await page.unroute('**/sync');
  };

  await page.route('**/sync', (route) => route.abort());
  await startEmptyWorkout(page, 'Squat');
  await logSet(page, 'Squat set 1', { weight: 180, reps: 3 });
  await button(page, 'Minimise').click();
  await expireToken();

  await enterAs(stranger);
  await expect(button(page, /Start an empty workout/)).toBeVisible();
  await expect(page.getByTestId('minimised workout')).toBeHidden();
  await expireToken();

  await enterAs(owner);
  await page.getByTestId('minimised workout').click();
  await expect(cell(page, 'Weight', 'Squat set 1')).toHaveValue('180');
  await expect.poll(() => owner.rowsOf('LoggedSet')).toMatchObject([{ weight: 180 }]);
  expect(await stranger.rowsOf('LoggedSet')).toEqual([]);
});
