import {type Browser, expect, type Locator, type Page} from '@playwright/test';

import {API_URL, PHONE_OPTIONS, PREVIEW_URL} from './environment';
import type {Login} from './testApi';

/** Screens under the current one stay mounted, so text is looked up among visible elements. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({visible: true}).first();
}

/** Finds an input, or a figure such as "Distance 592 nm", by its whole accessibility label. */
export function findLabel(page: Page, label: string | RegExp): Locator {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

/** A string must be the button's whole label. */
export function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await findButton(page, name).first().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name, exact: true}).click();
}

export async function answerDialog(page: Page, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', {name, exact: true}).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await findLabel(page, label).fill(text);
  }
}

export async function chooseOption(page: Page, fieldLabel: string, option: string): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}: `));
  await expect(findButton(page, 'Dismiss')).toBeVisible();
  if (await findLabel(page, 'Search').isVisible()) {
    await fillFields(page, {Search: option});
  }
  await page.getByRole('radio', {name: option, exact: true}).click();
}

export async function chooseTime(page: Page, fieldLabel: string, time: string): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}: `));
  await fillFields(page, {'Date and time in UTC': time.slice(0, 'YYYY-MM-DDTHH:mm'.length)});
  await pressButton(page, 'Set time');
}

export async function chooseYear(page: Page, year: number): Promise<void> {
  await pressButton(page, /^Year \d{4}$/);
  await page.getByRole('radio', {name: String(year)}).click();
}

/** Returns the popup with the server's sign-in page. */
export async function openSignInPage(page: Page): Promise<Page> {
  if (page.url() === 'about:blank') {
    await page.goto(PREVIEW_URL);
  }
  const popup = page.waitForEvent('popup');
  await pressButton(page, 'Continue with your account');
  return popup;
}

export async function signIn(page: Page, {email, password}: Login): Promise<void> {
  const popup = await openSignInPage(page);
  await fillFields(popup, {Email: email, Password: password});
  await findButton(popup, 'Sign in').click({noWaitAfter: true});
  await expect(page.getByRole('heading', {name: /^(Fleet|Welcome aboard)$/})).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await answerDialog(page, 'Sign out');
}

export async function openVessel(page: Page, name = 'Test Carrier'): Promise<void> {
  await page.getByRole('button', {name}).click();
  await expect(page.getByRole('tab', {name: 'Noon Reports'})).toBeVisible();
}

/** Returns a page with storage of its own, as on another phone. */
export async function openSecondDevice(browser: Browser): Promise<Page> {
  return (await browser.newContext(PHONE_OPTIONS)).newPage();
}

export async function goOffline(page: Page): Promise<void> {
  await page.context().route(`${API_URL}/**`, route => route.abort('internetdisconnected'));
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().unroute(`${API_URL}/**`);
  await page.context().setOffline(false);
}

/** The preview's own files need the network to load. The API stays blocked meanwhile. */
export async function restartOffline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByRole('heading', {name: 'Fleet', exact: true})).toBeVisible();
  await page.context().setOffline(true);
}
