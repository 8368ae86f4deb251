import { expect as playwrightExpect, type Browser, type Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CYCLE_FRAME_COUNT } from '../../../src/audio/waveforms';
import { LIT_OPACITY } from '../../../src/ui/tokens';
import { getAudibleNotes, waitForSilence } from '../../e2e/audio-probe';
import { getLitCellIndices } from '../../e2e/play-page';
import { createVirtualNetwork, type VirtualNetwork } from '../network/virtual-network';
import { clickControls, startDesktopApp, STEP_TIMEOUT_MS, takeSampleLengths } from './desktop-app';
import { DESKTOP_START_TIMEOUT_MS } from './desktop-command';

/** Cell 2: E4, MIDI note 64, in C Major. */
const E_KEY = 'KeyD';
const MARIMBA = 12;
const FLUTE = 73;

jest.setTimeout(5 * 60_000);

const expectWithRetry = playwrightExpect.configure({ timeout: STEP_TIMEOUT_MS });
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'desktop-jam-'));
const browsers: Browser[] = [];
let network: VirtualNetwork;
let host: Page;
let firstGuest: Page;
let secondGuest: Page;
/** The samples that the second guest's own app plays for note 64. */
let fluteSampleLengths: number[];

async function addDesktopApp() {
  const { browser, page } = await startDesktopApp(await network.addHost(), temporaryDirectory);
  browsers.push(browser);
  return page;
}

async function chooseSound(page: Page, program: number) {
  await clickControls(page, 'setup-button', 'instrument-button', `favorite-sound-${program}`);
  await clickControls(page, 'close-button');
}

async function chooseMode(page: Page, mode: 'host' | 'join') {
  await clickControls(page, 'connections-button', `connection-mode-${mode}`, 'permission-continue');
}

/** The host's row appears only through mDNS. */
async function joinListedHost(page: Page) {
  await chooseMode(page, 'join');
  await page.getByTestId('host-row').click();
  await page.getByTestId('jam-joined').waitFor();
}

/** Holds note 64 on `player` until `listener` sounds it, and returns the samples that it used. */
async function holdNote64(player: Page, listener: Page) {
  await waitForSilence(listener, STEP_TIMEOUT_MS);
  await takeSampleLengths(listener);
  await player.keyboard.down(E_KEY);
  try {
    await expectWithRetry.poll(() => getAudibleNotes(listener, 70)).toEqual([64]);
  } finally {
    await player.keyboard.up(E_KEY);
  }
  return [...new Set(await takeSampleLengths(listener))];
}

/** As `holdNote64`, repeated while the instrument is loading and a sine tone stands in for it. */
async function playNote64(player: Page, listener: Page): Promise<number[]> {
  const sampleLengths = await holdNote64(player, listener);
  return sampleLengths.includes(CYCLE_FRAME_COUNT) ? playNote64(player, listener) : sampleLengths;
}

beforeAll(async () => {
  network = await createVirtualNetwork();
  host = await addDesktopApp();
  firstGuest = await addDesktopApp();
  secondGuest = await addDesktopApp();
  await chooseSound(firstGuest, MARIMBA);
  await chooseSound(secondGuest, FLUTE);
  fluteSampleLengths = await playNote64(secondGuest, secondGuest);

  await chooseMode(host, 'host');
  await joinListedHost(firstGuest);
  await joinListedHost(secondGuest);
}, DESKTOP_START_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all(browsers.map((browser) => browser.close()));
  await network.destroy();
  rmSync(temporaryDirectory, { recursive: true });
});

// The tests share one jam, and the last one ends it.

test('the host lists both guests with their instruments and latencies', async () => {
  await expectWithRetry(host.getByTestId('guest-row')).toHaveText([
    /Marimba.*\d\sms/,
    /Flute.*\d\sms/,
  ]);
});

test('acceptance check 10: the host sounds a guest’s note 64 with the guest’s preset', async () => {
  const pianoSampleLengths = await playNote64(host, host);

  const guestSampleLengths = await playNote64(secondGuest, host);

  expect(guestSampleLengths).toEqual(fluteSampleLengths);
  expect(guestSampleLengths).not.toEqual(pianoSampleLengths);
});

test('acceptance check 10: the note arrives on that guest’s channel', async () => {
  const lights = host.getByTestId('activity-light');

  await secondGuest.keyboard.down(E_KEY);
  await expectWithRetry(lights.nth(1)).toHaveCSS('opacity', String(LIT_OPACITY));
  await expectWithRetry(lights.nth(0)).toHaveCSS('opacity', '0');
  await secondGuest.keyboard.up(E_KEY);
});

test('the host’s chord lights the guests’ strips', async () => {
  await host.keyboard.down('KeyV');

  for (const guest of [firstGuest, secondGuest]) {
    await expectWithRetry.poll(() => getLitCellIndices(guest)).toEqual([3, 5, 7]);
  }
  await host.keyboard.up('KeyV');
});

test('guests follow the host’s key and scale', async () => {
  await clickControls(host, 'close-button', 'setup-button', 'key-option-2', 'scale-option-dorian');

  for (const guest of [firstGuest, secondGuest]) {
    await expectWithRetry(guest.getByTestId('setup-button')).toContainText('D Dorian');
  }
});

test('guests return to Off and to their own key when the host leaves', async () => {
  await clickControls(host, 'setup-connections-button', 'connection-mode-off');

  for (const guest of [firstGuest, secondGuest]) {
    await expectWithRetry(guest.getByTestId('connection-mode-off')).toBeChecked();
    await expectWithRetry(guest.getByTestId('setup-button')).toContainText('C Major');
  }
});
