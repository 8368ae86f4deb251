import { chromium, type Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { DESKTOP_URL } from '../../../desktop/node/desktop-address';
import { getBrowserLaunchOptions } from '../../../scripts/browser-launch-options';
import { openPlay } from '../../e2e/play-page';
import type { NetworkNamespace } from '../network/network-namespace';
import { waitForOutput } from '../network/wait-for-output';
import { DESKTOP_COMMAND } from './desktop-command';

/** Up to three browsers and their audio threads share the processor. */
export const STEP_TIMEOUT_MS = 90_000;

declare global {
  interface Window {
    startedSampleLengths: number[];
  }
}

/** Playwright starts the browser itself, and controls it through pipes that cross the namespace. */
function writeBrowserLauncher(host: NetworkNamespace, browserPath: string, directory: string) {
  const launcherPath = path.join(directory, `browser-${host.processId}`);
  const command = [...host.commandPrefix, browserPath].map((word) => `'${word}'`).join(' ');
  writeFileSync(launcherPath, `#!/bin/sh\nexec ${command} "$@"\n`, { mode: 0o755 });
  return launcherPath;
}

/** A sample's length in frames identifies it, and so the instrument that it belongs to. */
function installSampleLog(page: Page) {
  return page.addInitScript(`{
    const lengths = (window.startedSampleLengths = []);
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...args) {
      lengths.push(this.buffer?.length);
      start.apply(this, args);
    };
  }`);
}

/** Returns the lengths of the samples started since the last call. */
export function takeSampleLengths(page: Page) {
  return page.evaluate(() => window.startedSampleLengths.splice(0));
}

/** Runs the desktop's Node process and a Chromium window on `host`, and skips the tour. */
export async function startDesktopApp(host: NetworkNamespace, temporaryDirectory: string) {
  const nodeProcess = host.startProcess(...DESKTOP_COMMAND, '--no-window');
  nodeProcess.stderr.pipe(process.stderr);
  await waitForOutput(nodeProcess.stdout, /Desktop app:/);

  const { executablePath = '', args } = getBrowserLaunchOptions();
  const browser = await chromium.launch({
    executablePath: writeBrowserLauncher(host, executablePath, temporaryDirectory),
    args,
  });
  // Without motion, three windows with no GPU leave the processor to the audio.
  const page = await browser.newPage({
    baseURL: DESKTOP_URL,
    viewport: { width: 900, height: 600 },
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await installSampleLog(page);
  await openPlay(page);
  return { browser, page };
}

export async function clickControls(page: Page, ...testIDs: string[]) {
  for (const testID of testIDs) await page.getByTestId(testID).click();
}
