import { presetGym, starterGym } from '@powerlog/shared/plates';
import { SEEDED_GYM_ID } from '@powerlog/shared/vocabulary';
import { programOf } from '@powerlog/shared/workout/testing';
import { button, expect, field, shown, test } from './support';
import { cell, startPlannedWorkout } from './support/workout';

const GYMS = {
  GymProfile: [
    { ...starterGym('kg'), id: SEEDED_GYM_ID },
    { ...presetGym('travel', 'kg'), id: 'travel' },
  ],
};

test('a workout loads from its gym: switching, the calculator, another bar and warm-ups', async ({
  page,
  server,
}) => {
  const squats = Array(3).fill({ reps: 5, targetLoad: 102.5 });
  const bench = { exerciseId: 'bench-press', reps: 3, targetLoad: 100 };
  await startPlannedWorkout(page, server.url, GYMS, programOf([...squats, bench]));
  const weight = (set: string) => cell(page, 'Weight', set);
  const switchGym = async (to: RegExp) => {
    await button(page, /^Gym: /).click();
    await page.getByRole('radio', { name: to }).click();
  };

  await expect(shown(page, '25, 15, 1.25 kg per side')).toBeVisible();
  await button(page, 'Complete Squat set 1').click();
  await switchGym(/Travel gym/);
  await expect(weight('Squat set 2')).toHaveValue('100');
  await expect(weight('Squat set 1')).toHaveValue('102.5');
  await switchGym(/My gym/);
  await expect(weight('Squat set 2')).toHaveValue('102.5');

  await button(page, /kg per side/).click();
  await expect(field(page, 'Target weight in kg')).toHaveValue('102.5');
  await field(page, 'Target weight in kg').fill('110');
  await expect(shown(page, /^Strip 1.25 · add 5/)).toBeVisible();
  await button(page, /^Use this weight/).click();
  await expect(weight('Squat set 2')).toHaveValue('110');

  await button(page, 'Complete Squat set 2').click();
  await button(page, 'Complete Squat set 3').click();
  await button(page, /kg per side/).click();
  await page.getByRole('radio', { name: /Women’s bar/ }).click();
  await expect(shown(page, '25, 15, 2.5')).toBeVisible();
  await button(page, 'Add as warm-up sets').click();
  await expect(shown(page, 'Empty bar')).toBeVisible();
  await expect(weight('Bench press warm-up 1')).toHaveValue('15');
});
