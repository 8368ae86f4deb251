import { chromium, expect, test, type BrowserContext } from '@playwright/test';
import { parseMidi } from 'midi-file';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { DESKTOP_URL } from '../../desktop/node/desktop-address';
import { getBrowserLaunchOptions } from '../../scripts/browser-launch-options';
import { DESKTOP_WINDOW, openPlay } from './play-page';
import { EMPTY_LIST_TEXT, playCells } from './recording-steps';

/** Opens the test's own browser profile, which keeps its database on disk between launches. */
async function launchApp() {
  const profileDirectory = test.info().outputPath('profile');
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getBrowserLaunchOptions(),
    baseURL: DESKTOP_URL,
    viewport: DESKTOP_WINDOW,
  });
  return { context, page: context.pages()[0] };
}

/** Ends every process of the browser with SIGKILL, so that nothing is flushed or closed. */
async function killBrowser(context: BrowserContext) {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const browserProcess = processInfo.find(({ type }) => type === 'browser')!;
  const closed = once(context, 'close');
  // Playwright starts the browser as the leader of its own process group.
  process.kill(-browserProcess.id, 'SIGKILL');
  await closed;
}

test('a recording survives when the process is killed in the middle of it', async () => {
  const firstLaunch = await launchApp();
  await openPlay(firstLaunch.page);
  await firstLaunch.page.getByTestId('record-button').click();
  await playCells(firstLaunch.page, [0, 1, 2]);
  await firstLaunch.page.getByTestId('strip-cell-4').hover();
  await firstLaunch.page.mouse.down();
  await firstLaunch.page.waitForTimeout(3000);

  await killBrowser(firstLaunch.context);
  const { context, page } = await launchApp();
  await page.goto('/recordings');

  await expect(page.getByText('Restored your interrupted recording as “Sketch 1”.')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('export-midi-button').click(),
  ]);
  const notes = parseMidi(readFileSync(await download.path())).tracks[0].flatMap((event) =>
    'noteNumber' in event ? [`${event.type === 'noteOn' ? '+' : '-'}${event.noteNumber}`] : [],
  );
  expect(notes.join(' ')).toBe('+60 -60 +62 -62 +64 -64 +67 -67');
  await context.close();
});

test('a recording made on a full disk is saved by another try once there is space', async () => {
  const { context, page } = await launchApp();
  const session = await context.newCDPSession(page);
  await page.goto('/recordings');
  await page.getByText(EMPTY_LIST_TEXT).waitFor();
  await session.send('Storage.overrideQuotaForOrigin', { origin: DESKTOP_URL, quotaSize: 1 });
  // An open database keeps the space that it has reserved, so the app is loaded again.
  await openPlay(page);
  await page.getByTestId('record-button').click();
  await playCells(page, [0, 1, 2]);
  await page.getByTestId('record-button').click();
  await page.getByTestId('recordings-button').click();
  await expect(page.getByTestId('recording-row')).toContainText('Unsaved sketch');

  await session.send('Storage.overrideQuotaForOrigin', { origin: DESKTOP_URL });
  await page.getByTestId('retry-save-button').click();
  await expect(page.getByText('Saved “Sketch 1”.')).toBeVisible();
  await page.reload();

  await expect(page.getByTestId('recording-row')).toContainText(/Sketch 1[^]* 3 notes/);
  await context.close();
});
