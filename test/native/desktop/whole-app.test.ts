import type { Browser, Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DESKTOP_URL } from '../../../desktop/node/desktop-address';
import { startDesktopApp } from '../desktop-jam/desktop-app';
import {
  createVirtualNetwork,
  type VirtualHost,
  type VirtualNetwork,
} from '../network/virtual-network';

/** It includes the first build of the desktop app. */
const SET_UP_TIMEOUT_MS = 15 * 60_000;
const TICKS_PER_BAR = 4 * 480;

/** The controls that lead from Play to each screen. */
const SCREEN_PATHS = [
  ['setup-button', 'instrument-button', 'favorite-sound-12'],
  ['setup-button', 'progression-button'],
  ['recordings-button', 'export-midi-button'],
  ['connections-button'],
  ['settings-button', 'midi-monitor-button'],
  ['settings-button', 'licenses-button'],
  ['settings-button', 'about-button'],
  ['help-button', 'help-shortcuts'],
];

jest.setTimeout(5 * 60_000);

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'whole-app-'));
let network: VirtualNetwork;
let host: VirtualHost;
let browser: Browser;
let page: Page;

async function clickControls(...testIDs: string[]) {
  for (const testID of testIDs) await page.getByTestId(testID).click();
}

/** Lists the sockets of every process on the app's host: the Node process and the browser. */
async function listUdpSockets() {
  const output = await host.runCommand(
    'ss',
    '--udp',
    '--all',
    '--numeric',
    '--processes',
    '--no-header',
  );
  return output.split('\n').filter(Boolean);
}

beforeEach(async () => {
  network = await createVirtualNetwork();
  host = await network.addHost();
  ({ browser, page } = await startDesktopApp(host, temporaryDirectory));
}, SET_UP_TIMEOUT_MS);

afterEach(async () => {
  await browser.close();
  await network.destroy();
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test('with connections off, no screen makes a request beyond loopback or opens a UDP socket', async () => {
  const requestHosts = new Set<string>();
  page
    .context()
    .on('request', (request) =>
      requestHosts.add(new URL(request.url().replace(/^blob:/, '')).host),
    );
  page.on('websocket', (socket) => requestHosts.add(new URL(socket.url()).host));
  await clickControls('record-button', 'strip-cell-0', 'record-button');
  await page.getByText('Saved').waitFor();
  await page.reload();
  const udpSockets = [];

  for (const screenPath of SCREEN_PATHS) {
    await clickControls(...screenPath);
    udpSockets.push(...(await listUdpSockets()));
    await clickControls('close-button');
  }

  expect([[...requestHosts], udpSockets]).toEqual([[new URL(DESKTOP_URL).host], []]);
});

test('hosting a jam opens its UDP port', async () => {
  await clickControls('connections-button', 'connection-mode-host', 'permission-continue');
  await page.getByText(host.ipv4Address).waitFor();

  expect(await listUdpSockets()).toContainEqual(expect.stringContaining(':47322'));
});

test('an eight-bar sketch in F♯ minor reaches another program in its key and on its bar lines', async () => {
  await clickControls(
    'setup-button',
    'scale-option-naturalMinor',
    'key-option-6',
    'progression-button',
  );
  await page.getByRole('radio').first().click();
  await clickControls('record-button', 'guide-loop-button');
  // Eight bars last 16 s at 120 BPM.
  await page.getByTestId('record-button').filter({ hasText: '0:01' }).waitFor();
  for (const key of 'asdfghjk') await page.keyboard.press(key, { delay: 2000 });
  await clickControls('record-button', 'guide-close-button', 'recordings-button');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickControls('export-midi-button'),
  ]);
  const filePath = path.join(temporaryDirectory, download.suggestedFilename());
  await download.saveAs(filePath);

  const records = execFileSync('midicsv', [filePath], { encoding: 'latin1' })
    .split('\n')
    .map((line) => line.split(', '));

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
