import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNetworkNamespace } from '../network/network-namespace';
import { waitForOutput } from '../network/wait-for-output';

const BUILD_TIMEOUT_MS = 10 * 60_000;
const DESKTOP_COMMAND = [
  'env',
  '--unset=NODE_ENV',
  process.execPath,
  '--import=tsx',
  'desktop/node/main.ts',
];

let namespace;
let displayServer;
let display;
let dataDirectory;

function startDesktop(...environment) {
  const variables = [`DISPLAY=${display}`, 'WAYLAND_DISPLAY=', `XDG_DATA_HOME=${dataDirectory}`];
  return namespace.startProcess('env', ...variables, ...environment, ...DESKTOP_COMMAND);
}

function runXdotool(...xdotoolArguments) {
  return namespace.runCommand('env', `DISPLAY=${display}`, 'xdotool', ...xdotoolArguments);
}

async function waitForWindow() {
  const windowId = await runXdotool(
    'search',
    '--sync',
    '--onlyvisible',
    '--name',
    '^Music Instrument Theory$',
  );
  return windowId.trim();
}

async function stopProcess(child) {
  child.kill();
  await once(child, 'exit');
}

function fetchPage() {
  const script = "fetch('http://127.0.0.1:47321').then((page) => page.text()).then(console.log)";
  return namespace.runCommand(process.execPath, '--eval', script);
}

beforeAll(async () => {
  const buildNamespace = await createNetworkNamespace();
  const desktop = buildNamespace.startProcess(...DESKTOP_COMMAND, '--no-window');
  await waitForOutput(desktop.stdout, /Desktop app/).finally(buildNamespace.destroy);
}, BUILD_TIMEOUT_MS);

beforeEach(async () => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'desktop-window-'));
  namespace = await createNetworkNamespace();
  displayServer = namespace.startProcess(
    'Xvfb',
    '-displayfd',
    '1',
    '-nolisten',
    'unix',
    '-noreset',
  );
  display = `:${(await waitForOutput(displayServer.stdout, /\d+\n/)).trim()}`;
});

afterEach(async () => {
  await stopProcess(displayServer);
  await namespace.destroy();
  rmSync(dataDirectory, { recursive: true, maxRetries: 10 });
});

test('opens a window with a profile of its own', async () => {
  startDesktop();

  await waitForWindow();

  expect(existsSync(path.join(dataDirectory, 'music-instrument-theory/browser-profile'))).toBe(
    true,
  );
});

test('exits when the window closes', async () => {
  const desktop = startDesktop();
  const exit = once(desktop, 'exit');

  await runXdotool('windowfocus', '--sync', await waitForWindow(), 'key', 'ctrl+w');

  expect(await exit).toEqual([0, null]);
});

test('a second launch says that the app is running, and exits', async () => {
  await waitForOutput(startDesktop('DISPLAY=').stdout, /Desktop app/);

  const secondLaunch = startDesktop();
  const exit = once(secondLaunch, 'exit');

  await waitForOutput(secondLaunch.stderr, /already running/);
  expect(await exit).toEqual([1, null]);
});

test.each([
  ['DISPLAY=', /no display/],
  ['CHROME_PATH=/nonexistent', /Chromium, Chrome or Edge was not found/],
  ['CHROME_PATH=/bin/false', /failed with code 1/],
])('with %s, says why there is no window and keeps serving', async (variable, expectedMessage) => {
  await waitForOutput(startDesktop(variable).stderr, expectedMessage);

  expect(await fetchPage()).toContain('<title>Music Instrument Theory</title>');
});
