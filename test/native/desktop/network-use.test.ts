import type { Browser, Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DESKTOP_URL } from '../../../desktop/node/desktop-address';
import {
  createVirtualNetwork,
  type VirtualHost,
  type VirtualNetwork,
} from '../network/virtual-network';
import { clickControls, startDesktopApp } from './desktop-app';
import { DESKTOP_START_TIMEOUT_MS } from './desktop-command';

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

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'network-use-'));
let network: VirtualNetwork;
let host: VirtualHost;
let browser: Browser;
let page: Page;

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
}, DESKTOP_START_TIMEOUT_MS);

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
  await clickControls(page, 'record-button', 'strip-cell-0', 'record-button', 'recordings-button');
  await page.getByTestId('recording-row').waitFor();
  // A second launch, so that its requests are logged too.
  await page.goto('/');
  const udpSockets = [];

  for (const screenPath of SCREEN_PATHS) {
    await clickControls(page, ...screenPath);
    udpSockets.push(...(await listUdpSockets()));
    await clickControls(page, 'close-button');
  }

  expect([[...requestHosts], udpSockets]).toEqual([[new URL(DESKTOP_URL).host], []]);
});

test('hosting a jam opens its UDP port', async () => {
  await clickControls(page, 'connections-button', 'connection-mode-host', 'permission-continue');
  await page.getByText(host.ipv4Address).waitFor();

  expect(await listUdpSockets()).toContainEqual(expect.stringContaining(':47322'));
});
