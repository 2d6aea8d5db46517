import type {Page} from '@playwright/test';

import {PHONE_OPTIONS} from './environment';

const PHONES = [
  {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {...PHONE_OPTIONS.viewport, insets: {top: 47, bottom: 34}},
];
const MAX_HEIGHT = 4000;
const LAYOUT_DELAY_MS = 300;

/** Returns how much taller the viewport must be for no visible scroll view to scroll. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      document.documentElement.scrollHeight - innerHeight,
      ...[...document.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .filter(element => !element.closest('[aria-hidden="true"]'))
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

/** Saves `screenshots/<name>.<width>.<light|dark>.png` for both phone sizes and both themes. */
export async function captureScreen(
  page: Page,
  name: string,
  {isFullLength = false} = {},
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const {width, height, insets} of PHONES) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize({width, height});
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (isFullLength) {
      const fullHeight = Math.min(height + (await measureOverflow(page)), MAX_HEIGHT);
      await page.setViewportSize({width, height: fullHeight});
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    }
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({path: `screenshots/${name}.${width}.${colorScheme}.png`});
    }
  }
  await page.setViewportSize(PHONE_OPTIONS.viewport);
}
