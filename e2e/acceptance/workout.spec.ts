import { button, expect, openTab, shown, signUp, test } from '../support';
import { cell, logSet, startEmptyWorkout } from '../support/workout';

const seconds = (clock: string | null) =>
  (clock ?? '').split(':').reduce((total, part) => total * 60 + Number(part), 0);

test.beforeEach(async ({ page, server }) => {
  await signUp(page, server.url);
  await startEmptyWorkout(page, 'Squat');
});

test('check 4: 180 kg × 3 at RPE 8 shows RIR 2 and an e1RM of 204', async ({ page }) => {
  await cell(page, 'Weight', 'Squat set 1').click();
  for (const key of ['1', '8', '0', 'Next', '3', 'Next', /^RPE 8:/, 'Log set']) {
    await button(page, key).click();
  }
  await expect(button(page, 'Undo Squat set 1, done')).toBeVisible();
  await expect(cell(page, 'RIR', 'Squat set 1')).toHaveValue('2');
  await expect(shown(page, 'e1RM 204')).toBeVisible();
});

test('check 5: a minimised workout keeps its timer and its data', async ({ page }) => {
  const restLeft = async () =>
    seconds(await page.getByTestId('rest time').filter({ visible: true }).textContent());
  await logSet(page, 'Squat set 1', { weight: 140, reps: 5, rpe: 7.5 });
  await button(page, 'Add set').click();
  await cell(page, 'Weight', 'Squat set 2').fill('142,5');
  await button(page, 'Minimise').click();
  await openTab(page, 'Meets');

  const bar = page.getByTestId('minimised workout');
  await expect(bar.getByTestId('elapsed time')).toBeVisible();
  const onMeets = await restLeft();
  await expect.poll(restLeft).toBeLessThan(onMeets - 1);
  await bar.click();

  await expect(button(page, 'Undo Squat set 1, done')).toBeVisible();
  expect(await restLeft()).toBeLessThan(onMeets - 1);
  expect(await restLeft()).toBeGreaterThan(60);
  await expect(cell(page, 'RPE', 'Squat set 1')).toHaveValue('7.5');
  await expect(cell(page, 'Weight', 'Squat set 2')).toHaveValue('142.5');
});

test('check 12: deleting the set that holds a PR reverts it to the previous best', async ({
  page,
}) => {
  await logSet(page, 'Squat set 1', { weight: 180, reps: 3, rpe: 8 });
  await button(page, 'Finish').click();
  await button(page, 'Done').click();
  await startEmptyWorkout(page, 'Squat');
  await logSet(page, 'Squat set 1', { weight: 150, reps: 5 });
  await button(page, 'Add set').click();
  await logSet(page, 'Squat set 2', { weight: 195, reps: 3, rpe: 8 });
  await expect(shown(page, 'New e1RM and 3RM PR')).toBeVisible();
  await button(page, 'Finish').click();
  await button(page, 'Done').click();

  await openTab(page, 'Progress');
  await expect(button(page, /^Squat 3RM 195 kg/)).toBeVisible();
  await button(page, /^Squat e1RM 221 kg/).click();
  await button(page, 'Edit workout').click();
  await button(page, 'Options for Squat set 2').click();
  await button(page.getByRole('toolbar', { name: 'Squat set 2' }), 'More').click();
  await button(page, 'Delete set').click();
  await button(page, 'Done editing').click();
  await button(page, 'Done').click();

  await expect(button(page, /^Squat e1RM 204 kg/)).toBeVisible();
  await expect(button(page, /^Squat 3RM 180 kg/)).toBeVisible();
});
