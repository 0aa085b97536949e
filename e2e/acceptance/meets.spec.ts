import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { button, expect, openTab, signUp, test } from '../support';
import { choose, startWithSampleMeets } from '../support/meets';

test('check 10: a division and class sort by DOTS, and a lifter shows nine marked attempts', async ({
  page,
  ownServer,
}) => {
  await startWithSampleMeets(ownServer);
  const published = parse<Record<string, string>>(
    await readFile(join(ownServer.env.DATA_DIR, 'sample-results.csv')),
    { columns: true },
  ).filter(
    (row) =>
      row.MeetName === 'Sample Open 1' && row.Division === 'Open' && row.WeightClassKg === '93',
  );

  await signUp(page, ownServer.url);
  await openTab(page, 'Meets');
  await page.getByRole('radio', { name: 'Results' }).click();
  await button(page, /, Sample Open 1,/).click();
  await choose(page, 'Division', 'Open');
  await choose(page, 'Weight class', '93 kg');
  await page.getByRole('radio', { name: 'DOTS' }).click();

  const lifters = button(page, /Sample lifter \d+,/);
  await expect(lifters).toHaveCount(published.length);
  const scores = (await lifters.allInnerTexts()).map((text) =>
    Number(/\d+\.\d\d/.exec(text)?.[0] ?? 0),
  );
  expect(new Set(scores).size).toBeGreaterThan(2);
  expect(scores).toEqual([...scores].sort((a, b) => b - a));

  const lifter = published.find((row) => Object.values(row).some((cell) => cell.startsWith('-')))!;
  await button(page, new RegExp(`${lifter.Name},`)).click();
  await expect(page.getByRole('img', { name: /^(Squat|Bench|Deadlift) \d:/ })).toHaveCount(9);
  for (const attempt of ['Squat', 'Bench', 'Deadlift'].flatMap((lift) =>
    [1, 2, 3].map((n) => `${lift} ${n}`),
  )) {
    const kg = Number(lifter[`${attempt.replace(' ', '')}Kg`]);
    await expect(page.getByRole('img', { name: `${attempt}: ${Math.abs(kg)} kg` })).toContainText(
      kg < 0 ? 'Missed' : 'Good',
    );
  }
});
