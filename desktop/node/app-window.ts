import { type ChildProcess, spawn } from 'node:child_process';
import { homedir } from 'node:os';
import path from 'node:path';
import getEnvironmentPaths from 'env-paths';
import { getWindowArguments } from './browser-arguments';
import { findBrowser } from './browser-finder';
import { DESKTOP_URL } from './desktop-address';
import { INSTANCE_NAME } from './single-instance';

const MAX_ERROR_OUTPUT_LENGTH = 2000;

function hasDisplay(): boolean {
  return (
    process.platform !== 'linux' || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY)
  );
}

function getProfileDirectory(browserPath: string): string {
  // Ubuntu's Chromium is a snap, which may not write to hidden directories such as ~/.local.
  const dataDirectory = browserPath.startsWith('/snap/')
    ? path.join(homedir(), 'snap/chromium/common', INSTANCE_NAME)
    : getEnvironmentPaths(INSTANCE_NAME, { suffix: '' }).data;
  return path.join(dataDirectory, 'browser-profile');
}

function reportMissingWindow(reason: string): undefined {
  console.warn(`${reason}\nThe app has no window, but is still served at ${DESKTOP_URL}`);
}

/** Opens the app's window, or prints why it cannot. The window closes when this process exits. */
export function openAppWindow(): ChildProcess | undefined {
  const browserPath = findBrowser();
  if (!browserPath) {
    return reportMissingWindow(
      'Chromium, Chrome or Edge was not found. Install one, or set CHROME_PATH to its executable.',
    );
  }
  if (!hasDisplay()) return reportMissingWindow('This session has no display.');

  const profileDirectory = getProfileDirectory(browserPath);
  const browserArguments = getWindowArguments(
    DESKTOP_URL,
    profileDirectory,
    process.getuid?.() === 0,
  );

  const browser = spawn(browserPath, browserArguments, { stdio: ['ignore', 'ignore', 'pipe'] });
  process.once('exit', () => browser.kill());

  let errorOutput = '';
  browser.stderr.on('data', (chunk: Buffer) => {
    errorOutput = (errorOutput + chunk.toString()).slice(-MAX_ERROR_OUTPUT_LENGTH);
  });
  // A failed spawn also emits `close`, with a negative exit code.
  browser.once('error', (error) => (errorOutput = error.message));
  browser.once('close', (exitCode) => {
    if (exitCode)
      reportMissingWindow(`${errorOutput}\n${browserPath} failed with code ${exitCode}.`);
  });
  return browser;
}
