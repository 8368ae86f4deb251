import type { LaunchOptions } from '@playwright/test';
import { OFFLINE_BROWSER_ARGUMENTS } from '../desktop/node/browser-arguments';
import { findBrowser } from '../desktop/node/browser-finder';

/** Returns Playwright's launch options for the installed browser, set up like the app's window. */
export function getBrowserLaunchOptions(): LaunchOptions {
  const executablePath = findBrowser();
  if (!executablePath) throw new Error('No Chromium, Chrome or Edge on PATH or at CHROME_PATH');
  return {
    executablePath,
    args: [
      ...OFFLINE_BROWSER_ARGUMENTS,
      '--autoplay-policy=no-user-gesture-required',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
