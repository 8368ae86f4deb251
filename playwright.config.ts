import { defineConfig } from '@playwright/test';
import { DESKTOP_URL } from './desktop/node/desktop-address';
import { getBrowserLaunchOptions } from './scripts/browser-launch-options';

const BUILD_TIMEOUT_MS = 10 * 60_000;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  // Tests share the desktop server's UDP ports, and audio needs a free core.
  workers: 1,
  timeout: 90_000,
  // A launch compiles SQLite and the bundle, which takes seconds on a busy machine.
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: DESKTOP_URL,
    launchOptions: getBrowserLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run desktop -- --no-window',
    url: DESKTOP_URL,
    timeout: BUILD_TIMEOUT_MS,
  },
});
