import { button, expect, shown, signUp, test } from '../support';
import { chooseFile } from '../support/import';

test('check 9: a text file with "Week 1 Day 1 Squat 5x5 @75%" previews as 5 sets of 5 at 75%', async ({
  page,
  server,
}) => {
  await signUp(page, server.url);
  await button(page, 'Import a program').click();
  await chooseFile(page, { name: 'program.txt', content: 'Week 1 Day 1 Squat 5x5 @75%' });

  await expect(shown(page, '1 week · 1 day · 5 sets')).toBeVisible();
  for (const cell of ['sets: 5', 'reps: 5', 'percent: 75']) {
    await expect(button(page, `Squat row 1 ${cell}`)).toBeVisible();
  }
});
