import {expect, type Page} from '@playwright/test';

import {chooseYear, findButton, findText, openTab, openVessel, pressButton} from './appActions';
import {callApi, type TestUser} from './testApi';
import type {Vessel} from '../../src/api/generated';
import {GUTTER} from '../../src/theme/metrics';

/** Goes from Fleet to a vessel's Compliance tab, and waits for the result of `year`. */
export async function openCompliance(page: Page, year: number, vesselName?: string): Promise<void> {
  await openVessel(page, vesselName);
  await openTab(page, 'Compliance');
  // A click during the tab's slide would scroll the pager sideways.
  await expect
    .poll(() => findButton(page, /^Year \d{4}$/).boundingBox())
    .toMatchObject({x: GUTTER});
  await chooseYear(page, year);
  await expect(findText(page, /^As of /)).toBeVisible();
}

export async function openDcsDetail(page: Page, year: number): Promise<void> {
  await openCompliance(page, year);
  await pressButton(page, /^IMO DCS/);
}

export async function openPeriodLocks(page: Page, year: number): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Period lock/);
  await chooseYear(page, year);
  await expect(findText(page, /^\d+ of \d+ vessels? locked$/)).toBeVisible();
}

/** Presses the button of the open lock confirmation, and waits for the lock. */
export async function confirmLock(page: Page, year: number): Promise<void> {
  await pressButton(page, `Lock ${year}`);
  await expect(findText(page, `${year} locked`)).toBeVisible();
}

/** Locks through the API. */
export async function lockYear(admin: TestUser, vessel: Vessel, year: number): Promise<void> {
  await callApi(admin, 'PUT', '/locks', {vesselId: vessel.id, year, isLocked: true});
}
