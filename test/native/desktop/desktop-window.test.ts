import { once } from 'node:events';
import { DESKTOP_URL } from '../../../desktop/node/desktop-address';
import { waitUntil } from '../../contracts/socket-recorder';
import { createNetworkNamespace } from '../network/network-namespace';
import { waitForOutput } from '../network/wait-for-output';
import { DESKTOP_COMMAND, DESKTOP_START_TIMEOUT_MS } from './desktop-command';
import { fetchText } from './fetch-text';

/** In the namespace's private /run, so no removal races with a browser that is still writing. */
const DATA_DIRECTORY = '/run/data';

let namespace;
let display;

function startDesktop(...environment) {
  const variables = [`DISPLAY=${display}`, 'WAYLAND_DISPLAY=', `XDG_DATA_HOME=${DATA_DIRECTORY}`];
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

beforeAll(async () => {
  const buildNamespace = await createNetworkNamespace();
  const desktop = buildNamespace.startProcess(...DESKTOP_COMMAND, '--no-window');
  await waitForOutput(desktop.stdout, /Desktop app/).finally(buildNamespace.destroy);
}, DESKTOP_START_TIMEOUT_MS);

beforeEach(async () => {
  namespace = await createNetworkNamespace();
  const displayServer = namespace.startProcess(
    'Xvfb',
    '-displayfd',
    '1',
    '-nolisten',
    'unix',
    '-noreset',
  );
  display = `:${(await waitForOutput(displayServer.stdout, /\d+\n/)).trim()}`;
});

afterEach(() => namespace.destroy());

test('opens a window with a profile of its own', async () => {
  startDesktop();

  await waitForWindow();

  const fileNames = await namespace.runCommand('ls', `${DATA_DIRECTORY}/music-instrument-theory`);
  expect(fileNames).toBe('browser-profile\n');
});

test('exits when the window closes', async () => {
  const desktop = startDesktop();
  await runXdotool('windowfocus', '--sync', await waitForWindow());

  // Nothing signals when the new window handles input, so the key is repeated.
  await waitUntil(async () => {
    await runXdotool('key', 'ctrl+w');
    return desktop.exitCode !== null;
  });

  expect(desktop.exitCode).toBe(0);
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

  expect(await fetchText(namespace, DESKTOP_URL)).toContain(
    '<title>Music Instrument Theory</title>',
  );
});
