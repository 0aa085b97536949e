import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { Unit } from '@powerlog/shared/units';
import { RemoteAccount } from './account';

/** Screens that are covered stay in the page, so this finds only what can be seen. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function field(within: Page | Locator, label: string): Locator {
  return within.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

async function enter(page: Page, action: string, email: string, password: string): Promise<void> {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, action).click();
  await page.getByRole('tab', { name: 'Train' }).waitFor({ timeout: 60_000 });
}

async function firstLaunch(page: Page, url: string, unit: Unit): Promise<void> {
  await page.goto(url);
  await button(page, new RegExp(`^${unit} `)).click();
}

/** From a fresh install to Train, as a new lifter. */
export async function signUp(page: Page, url: string, unit: Unit = 'kg'): Promise<RemoteAccount> {
  const [email, password] = [`${randomUUID()}@example.com`, randomUUID()];
  await firstLaunch(page, url, unit);
  await enter(page, 'Sign up', email, password);
  return RemoteAccount.logIn(url, email, password);
}

/** From a fresh install to Train, as a lifter with a new device. */
export async function signIn(page: Page, account: RemoteAccount): Promise<void> {
  await firstLaunch(page, account.url, 'kg');
  await button(page, 'I already have an account').click();
  await enter(page, 'Sign in', account.signedIn.user.email, account.password);
}

/** Waits until the app would open with no server. */
export async function untilKeptOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
