import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { button, expect, signUp, test } from '../support';
import { logSet, startEmptyWorkout } from '../support/workout';

// Half past midnight on 10 March for the lifter, and still 9 March in UTC.
test.use({ timezoneId: 'Africa/Johannesburg' });

test('check 11: the CSV has one row per logged set', async ({ page, context, server }) => {
  await signUp(page, server.url);
  await context.setOffline(true);
  await page.clock.setSystemTime('2026-03-09T22:30:00Z');
  await startEmptyWorkout(page, 'Squat');
  await logSet(page, 'Squat set 1', { weight: 180, reps: 3, rpe: 8 });
  await button(page, 'Add set').click();
  await logSet(page, 'Squat set 2', { weight: 150, reps: 5, rpe: 8.5 });
  await button(page, 'Finish').click();
  await button(page, 'Done').click();

  await button(page, 'Settings').click();
  const downloading = page.waitForEvent('download');
  await button(page, /Export CSV/).click();
  const download = await downloading;

  expect(download.suggestedFilename()).toBe('powerlog-2026-03-10.csv');
  const rows = parse(await readFile(await download.path()), { bom: true });
  expect(rows.map((row) => row.slice(0, 7))).toEqual([
    ['date', 'exercise', 'weight', 'reps', 'RPE', 'RIR', 'e1RM'],
    ['2026-03-10', 'Squat', '180', '3', '8', '2', '204'],
    ['2026-03-10', 'Squat', '150', '5', '8.5', '1.5', '177.5'],
  ]);
});
