import type { Locator, Page } from '@playwright/test';
import { button, expect, field, openTab, shown, signUp, test } from './support';
import { cell } from './support/workout';

function input(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

async function addExercise(page: Page, name: string, cells: string[]): Promise<void> {
  await button(page, 'Add exercise to day 1').click();
  const picker = page.getByRole('dialog');
  await field(picker, 'Search exercises').fill(name);
  await picker.getByText(name, { exact: true }).click();
  await button(page, `${name} row 1 sets: 1`).click();
  for (const text of cells) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
}

async function drag(page: Page, title: string, distance: number): Promise<void> {
  const handle = page.getByTestId(`drag ${title}`);
  await handle.hover();
  const { x = 0, y = 0 } = (await handle.boundingBox()) ?? {};
  await page.mouse.down();
  // The list takes hold of a row a moment after it is pressed.
  await page.waitForTimeout(300);
  await page.mouse.move(x + 20, y + 28 + distance, { steps: 15 });
  await page.mouse.up();
}

test('a template becomes a started workout, and a new max changes only later loads', async ({
  page,
  server,
}) => {
  await signUp(page, server.url);
  await button(page, 'Use a template').click();
  await button(page, /^5\/3\/1 Boring But Big/).click();

  await input(page, 'Squat').fill('-50');
  await field(page, 'Start date').fill('1999-01-04');
  await button(page, 'Start program').click();
  await expect(shown(page, 'Enter a weight above 0, up to 1000 kg.')).toBeVisible();
  await expect(shown(page, 'Choose a date within a year of today.')).toBeVisible();

  const maxes = { Squat: '200', 'Bench press': '140', Deadlift: '240', 'Overhead press': '82,5' };
  for (const [name, max] of Object.entries(maxes)) await input(page, name).fill(max);
  await field(page, 'Start date').fill(new Date().toISOString().slice(0, 10));
  // 85% of 90% of 82.5 is 63.1.
  await expect(page.getByRole('group', { name: 'Day 1' }).getByText('62.5 kg')).toBeVisible();
  await button(page, 'Start program').click();

  await expect(shown(page, 'Week 1, day 1')).toBeVisible();
  await expect(shown(page, '62.5 kg')).toBeVisible();
  await button(page, 'Start').click();
  await expect(cell(page, 'Weight', 'Overhead press set 3').first()).toHaveValue('62.5');

  await button(page, /^Minimise/).click();
  await button(page, /^5\/3\/1 Boring But Big/).click();
  await button(page, /Overhead press 74.25 kg/).click();
  await input(page, 'Overhead press').fill('100');
  await button(page, 'Save maxes').click();
  await expect(shown(page, '85 kg')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Resume workout').first().click();
  await expect(cell(page, 'Weight', 'Overhead press set 3').first()).toHaveValue('62.5');
});

test('a custom two-block program, reordered by a drag, becomes a started workout', async ({
  page,
  server,
}) => {
  await signUp(page, server.url);
  await openTab(page, 'Programs');
  await button(page, 'Build your own').click();
  await input(page, 'Program name').fill('Meet prep');
  await addExercise(page, 'Squat', ['5', '5', '75']);
  await addExercise(page, 'Bench press', ['3', '8-10', '', '8,5']);

  await button(page, 'Bench press options').click();
  await button(page, 'Reorder exercises').click();
  await drag(page, 'Squat', 70);
  await expect(button(page, 'Move Squat down')).toBeDisabled();
  await button(page, 'Done').click();

  await button(page, 'Week 1 options').click();
  await button(page, 'Repeat week').click();
  await button(page, /Custom block$/).click();
  await button(page, 'Start a new block at week 2').click();
  await input(page, 'Block name').fill('Taper');
  await page.getByRole('radio', { name: 'Peak' }).click();
  await button(page, 'Done').click();

  const asked = page.waitForEvent('dialog').then((question) => question.dismiss());
  await page.evaluate('history.back()');
  await asked;
  await expect(page).toHaveURL(/\/program\/new/);
  await button(page, 'Save').click();
  await expect(shown(page, 'Draft · 2 weeks · 2 workouts')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Taper' })).toBeVisible();

  await button(page, 'Activate').click();
  await input(page, 'Squat').fill('190');
  await button(page, 'Start program').click();
  await expect(shown(page, 'Week 1, day 1')).toBeVisible();
  await expect(page.getByRole('group', { name: /^(Squat|Bench press)$/ })).toHaveText([
    'Bench press3 × 8–10RPE 8.5',
    'Squat5 × 575%142.5 kg',
  ]);
  await button(page, 'Start').click();
  await expect(cell(page, 'Weight', 'Squat set 5')).toHaveValue('142.5');
});
