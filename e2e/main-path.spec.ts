import { button, expect, shown, signUp, test, untilKeptOffline } from './support';
import { chooseFile, saveAndActivate } from './support/import';
import { cell, logSet } from './support/workout';

const PROGRAM = `Week,Day,Exercise,Sets,Reps,Intensity
1,1,Back squat,2,3,80%
1,1,Leg press,1,10,
1,2,Bench,3,5,75%
`;

test('bring a program, train from it, and keep every set with the server stopped', async ({
  page,
  ownServer,
}) => {
  await signUp(page, (await ownServer.start()).url);
  await expect(shown(page, 'No program — create or import one')).toBeVisible();
  await button(page, 'Import a program').click();
  await chooseFile(page, { name: 'Meet prep.csv', content: PROGRAM });
  await expect(shown(page, '1 week · 2 days · 6 sets')).toBeVisible();
  await saveAndActivate(page, { Squat: 200, 'Bench press': 140 });

  await button(page, 'Start').click();
  await logSet(page, 'Squat set 1', { weight: 180, reps: 3, rpe: 8 });
  await expect(cell(page, 'RIR', 'Squat set 1')).toHaveValue('2');
  await expect(shown(page, 'e1RM 204')).toBeVisible();
  await expect(page.getByTestId('rest time').filter({ visible: true })).toHaveText(/^[23]:\d\d$/);

  // The heavier weight has carried over to the second set.
  await button(page, 'Plates').first().click();
  await expect(shown(page, '25, 25, 20, 10')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Finish').click();
  await button(page, 'Finish anyway').click();
  await expect(shown(page, 'Session Summary')).toBeVisible();
  await expect(shown(page, '540 kg')).toBeVisible();
  await button(page, 'Done').click();

  await untilKeptOffline(page);
  await ownServer.stop();
  await page.reload();
  await expect(shown(page, 'Bench press')).toBeVisible();
  await button(page, 'History').click();
  await button(page, /540 kg/).click();
  await expect(shown(page, /180 kg × 3/).first()).toBeVisible();
});
