import type { Page } from '@playwright/test';
import { button, expect, field, shown, signUp, test } from '../support';

/** A 20 kg bar, no collars, and two pairs each of 25, 20, 10, 5 and 2.5 kg. */
async function openCalculatorInNewGym(page: Page, url: string): Promise<void> {
  await signUp(page, url);
  await page.goto(`${url}/gyms`);
  await button(page, 'Add gym').click();
  await button(page, /^From nothing/).click();
  for (const weight of [25, 20, 10, 5, 2.5]) {
    await button(page, `Add ${weight} kg plates`).click();
    await button(page, `Increase pairs of ${weight} kg`).click();
  }
  await expect(shown(page, '270 kg')).toBeVisible();
  await button(page, 'Make default').click();
  await expect(shown(page, 'Default gym')).toBeVisible();
  await page.goto(`${url}/plates`);
}

test('check 2: 142.5 kg without 1.25s shows 25, 25, 10 and Closest with 140 and 145', async ({
  page,
  server,
}) => {
  await openCalculatorInNewGym(page, server.url);
  await field(page, 'Target weight in kg').fill('142.5');

  await expect(shown(page, '25, 25, 10')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /out: 2 plates of 25 kg, one 10 kg plate\./ }),
  ).toBeVisible();
  await expect(shown(page, '1.25 kg per side is missing')).toBeVisible();
  await expect(shown(page, 'Closest: 140 kg')).toBeVisible();
  await expect(button(page, '140 kg, the closest below')).toBeVisible();

  await button(page, '145 kg, the closest above').click();
  await expect(shown(page, '25, 25, 10, 2.5')).toBeVisible();
  await expect(shown(page, /^Closest/)).toHaveCount(0);
});

test('check 3: 15 kg is below bar weight', async ({ page, server }) => {
  await openCalculatorInNewGym(page, server.url);
  await field(page, 'Target weight in kg').fill('15');
  await expect(shown(page, 'Below bar weight')).toBeVisible();
});
