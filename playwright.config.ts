import {defineConfig} from '@playwright/test';

import {API_PORT, findChromium, PHONE_OPTIONS, PREVIEW_PORT} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: {timeout: 15_000},
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: '*.screenshots.ts', timeout: 300_000},
    {name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 900_000},
  ],
  webServer: [
    {
      command: 'npm run start:e2e --prefix server',
      url: `http://localhost:${API_PORT}/health`,
      env: {
        PORT: String(API_PORT),
        PREVIEW_PORT: String(PREVIEW_PORT),
        AUTH_RATE_LIMIT_PER_MINUTE: '1000',
      },
      timeout: 180_000,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: {signal: 'SIGTERM', timeout: 10_000},
    },
    {
      command: `npx sirv ${process.env.PREVIEW_DIRECTORY ?? 'dev/preview/dist'} --single --quiet --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
    },
  ],
});
