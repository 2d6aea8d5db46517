import {defineConfig} from 'vitest/config';

export default defineConfig({
  // core/ must use this package's compiler options and dependencies, and not those of the app.
  tsconfig: 'tsconfig.json',
  resolve: {dedupe: ['zod', 'dayjs']},
  test: {
    include: ['test/**/*.e2e-spec.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file starts its own app, so a worker can load the modules once.
    isolate: false,
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
