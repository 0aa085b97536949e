import type { Locator, Page } from '@playwright/test';
import { button, expect, field, shown, test } from './support';
import { cell } from './support/workout';

const MOST_TABS = 60;

/** Tabs to the control, which must show that it has the focus, and presses the key there. */
async function reach(page: Page, control: Locator, key = 'Enter') {
  await control.waitFor();
  const hasFocus = () => control.evaluate((element) => element.matches(':focus-visible'));
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs++) {
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  if (key) await page.keyboard.press(key);
}

async function typeInto(page: Page, input: Locator, text: string) {
  await reach(page, input, '');
  await page.keyboard.type(text);
}

test('a lifter signs up, imports a program and trains by keyboard alone', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  await reach(page, button(page, /Kilograms/));
  await typeInto(page, field(page, 'Email'), 'keyboard@example.com');
  await typeInto(page, field(page, 'Password'), 'short\n');
  await expect(shown(page, /at least 8/)).toBeVisible();
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type(' no more');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Train' })).toBeFocused();

  await reach(page, page.getByRole('tab', { name: 'Train' }), 'ArrowRight');
  // The tab left behind is out of the Tab key's reach.
  await reach(page, button(page, 'Settings'), 'Shift+Tab');
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  await reach(page, button(page, 'Import a program'));
  await typeInto(page, page.getByRole('textbox'), 'Day 1\nSquat 2x3 180kg\nDeadlift 1x5 200kg');
  await reach(page, button(page, 'Read text'));
  const reps = button(page, 'Squat row 1 reps: 3');
  await reach(page, reps);
  await expect(field(page, 'Squat row 1 reps')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(reps).toBeFocused();
  await reach(page, button(page, 'Save'));
  await reach(page, button(page, 'Activate'));
  const sunday = page.getByRole('checkbox', { name: 'Sunday' });
  await reach(page, sunday, 'Space');
  await expect(sunday).toBeChecked();
  await reach(page, button(page, 'Start program'));
  await reach(page, button(page, 'Start'));
  await expect(page.getByRole('heading', { name: 'Week 1, day 1' })).toBeFocused();

  await reach(page, button(page, 'Workout options'));
  await expect(button(page, 'Close')).toBeFocused();
  await reach(page, button(page, /Reorder exercises/));
  await reach(page, button(page, 'Move Deadlift up'));
  await expect(button(page, 'Move Deadlift down')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Workout options')).toBeFocused();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Deadlift', 'Squat']);

  await reach(page, button(page, 'Complete Deadlift set 1'), 'Space');
  await typeInto(page, cell(page, 'RPE', 'Squat set 1'), '8\n');
  await expect(button(page, 'Undo Squat set 1, done')).toBeFocused();
  await expect(shown(page, 'e1RM 204')).toBeVisible();
  await reach(page, cell(page, 'Weight', 'Squat set 2'), 'ArrowUp');
  await page.keyboard.press('Enter');
  await reach(page, button(page, 'Finish'));
  await expect(page.getByRole('heading', { name: 'Session Summary' })).toBeFocused();
  await expect(shown(page, '182.5 kg × 3')).toHaveCount(2);

  await reach(page, button(page, 'Done'));
  await reach(page, button(page, 'Settings'));
  await reach(page, page.getByRole('radio', { name: 'kg' }), 'ArrowRight');
  await expect(page.getByRole('radio', { name: 'lb' })).toBeChecked();
  await reach(page, button(page, 'Back'));
  await expect(button(page, 'Settings')).toBeFocused();
});
