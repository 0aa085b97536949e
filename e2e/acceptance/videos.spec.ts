import { button, expect, openTab, shown, signUp, test } from '../support';
import { choose } from '../support/meets';
import { filmAndLog, filterRange, swipeLeft, tiles, untilPlaying } from '../support/videos';
import { addExercise, startEmptyWorkout } from '../support/workout';

test('check 7: a clip recorded on a set is found by exercise and weight, with its reps and RPE', async ({
  page,
  server,
}) => {
  await signUp(page, server.url);
  await startEmptyWorkout(page, 'Squat');
  await filmAndLog(page, 'Squat set 1', { weight: 100, reps: 5, rpe: 6 });
  await button(page, 'Add set').click();
  await filmAndLog(page, 'Squat set 2', { weight: 180, reps: 3, rpe: 8 });
  await addExercise(page, 'Deadlift');
  await filmAndLog(page, 'Deadlift set 1', { weight: 180, reps: 2, rpe: 7 });
  await button(page, 'Minimise').click();

  await openTab(page, 'Videos');
  await expect(tiles(page)).toHaveCount(3);
  await choose(page, 'Exercise', 'Squat');
  await filterRange(page, 'Weight', '170', '190');
  await expect(tiles(page)).toHaveCount(1);
  await tiles(page).click();
  await expect(page.getByRole('heading', { name: 'Squat' })).toBeVisible();
  await expect(shown(page, '180 kg × 3 · RPE 8')).toBeVisible();
  await untilPlaying(page);
});

test('check 8: swiping left twice shows the next two videos in filter order', async ({
  page,
  server,
}) => {
  await signUp(page, server.url);
  await startEmptyWorkout(page, 'Squat');
  for (const [index, weight] of [100, 120, 140].entries()) {
    if (index > 0) await button(page, 'Add set').click();
    await filmAndLog(page, `Squat set ${index + 1}`, { weight, reps: 3, rpe: 8 });
  }
  await button(page, 'Minimise').click();

  await openTab(page, 'Videos');
  await expect(tiles(page)).toContainText(['140 kg', '120 kg', '100 kg']);
  await tiles(page).first().click();
  await expect(shown(page, '140 kg × 3 · RPE 8')).toBeVisible();
  for (const weight of [120, 100]) {
    await swipeLeft(page);
    await expect(shown(page, `${weight} kg × 3 · RPE 8`)).toBeVisible();
    await untilPlaying(page);
    await expect(page.locator('video')).toHaveCount(1);
  }
});
