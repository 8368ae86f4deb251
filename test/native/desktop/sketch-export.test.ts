import type { Browser, Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNetworkNamespace, type NetworkNamespace } from '../network/network-namespace';
import { clickControls, startDesktopApp } from './desktop-app';
import { DESKTOP_START_TIMEOUT_MS } from './desktop-command';

const TICKS_PER_BAR = 4 * 480;
/** At 120 BPM. */
const BAR_DURATION_MS = 2000;
const TEST_TIMEOUT_MS = 5 * 60_000;

jest.setTimeout(TEST_TIMEOUT_MS);

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sketch-export-'));
let namespace: NetworkNamespace;
let browser: Browser;
let page: Page;

/** The page's clock is virtual meanwhile, because the loop skips a step that a stall makes late. */
async function recordOneKeyPerBar(keys: string) {
  // The sheet needs the clock to finish closing.
  await page.getByTestId('progressions-screen').waitFor({ state: 'detached' });
  await page.clock.pauseAt(Date.now() + TEST_TIMEOUT_MS);
  await clickControls(page, 'record-button', 'guide-loop-button');
  await page.clock.runFor(BAR_DURATION_MS / 4);
  for (const key of keys) {
    await page.keyboard.down(key);
    await page.clock.runFor(BAR_DURATION_MS);
    await page.keyboard.up(key);
  }
  await clickControls(page, 'record-button');
  await page.clock.resume();
}

/** Exports the recording, and returns the fields of each line that midicsv prints for it. */
async function exportMidiRecords() {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickControls(page, 'guide-close-button', 'recordings-button', 'export-midi-button'),
  ]);
  return execFileSync('midicsv', [await download.path()], { encoding: 'latin1' })
    .split('\n')
    .map((line) => line.split(', '));
}

beforeAll(async () => {
  namespace = await createNetworkNamespace();
  ({ browser, page } = await startDesktopApp(namespace, temporaryDirectory));
  await page.clock.install();
  await page.reload();
}, DESKTOP_START_TIMEOUT_MS);

afterAll(async () => {
  await browser.close();
  await namespace.destroy();
  rmSync(temporaryDirectory, { recursive: true });
});

test('an eight-bar sketch in F♯ minor reaches another program in its key and on its bar lines', async () => {
  await clickControls(page, 'setup-button', 'scale-option-naturalMinor', 'key-option-6');
  await clickControls(page, 'progression-button');
  await page
    .getByTestId(/^progression-option-/)
    .first()
    .click();
  await recordOneKeyPerBar('asdfghjk');

  const records = await exportMidiRecords();

  const selectRecords = (type: string) => records.filter((record) => record[2] === type);
  const pitchClasses = new Set(selectRecords('Note_on_c').map((record) => Number(record[4]) % 12));
  expect({
    keySignature: selectRecords('Key_signature').map((record) => record.slice(3)),
    chordBars: selectRecords('Marker_t')
      .slice(0, 8)
      .map((record) => Number(record[1]) / TICKS_PER_BAR),
    pitchClasses: [...pitchClasses].sort((first, second) => first - second),
  }).toEqual({
    keySignature: [['3', '"minor"']],
    chordBars: [0, 1, 2, 3, 4, 5, 6, 7],
    pitchClasses: [1, 2, 4, 6, 8, 9, 11],
  });
});
