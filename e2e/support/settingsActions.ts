import type {Page} from '@playwright/test';

import {openTab, pressButton, signIn} from './appActions';
import type {Login} from './testApi';

/** Signs in and opens Settings, then the row `rowName` if it is given. */
export async function openSettings(page: Page, login: Login, rowName?: RegExp): Promise<void> {
  await signIn(page, login);
  await openTab(page, 'Settings');
  if (rowName) {
    await pressButton(page, rowName);
  }
}
