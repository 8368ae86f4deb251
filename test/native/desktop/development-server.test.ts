import { once } from 'node:events';
import { waitUntil } from '../../contracts/socket-recorder';
import { createNetworkNamespace } from '../network/network-namespace';
import { waitForOutput } from '../network/wait-for-output';
import { fetchText } from './fetch-text';

jest.setTimeout(5 * 60_000);

// The namespace has loopback only, so these tests also show that the command works offline.
let namespace;
let devProcess;
let output;

function waitUntilNoPortListens() {
  const listSockets = () => namespace.runCommand('ss', '--listening', '--tcp', '--no-header');
  return waitUntil(async () => (await listSockets()) === '');
}

beforeEach(async () => {
  namespace = await createNetworkNamespace();
  const command = [process.execPath, '--import=tsx', 'scripts/dev/start-development.ts'];
  devProcess = namespace.startProcess(
    'env',
    '--unset=NODE_ENV',
    'DISPLAY=',
    'WAYLAND_DISPLAY=',
    ...command,
  );
  output = await waitForOutput(devProcess.stdout, /Ctrl\+C to stop/);
});

afterEach(async () => {
  devProcess.kill();
  await waitUntilNoPortListens();
  await namespace.destroy();
});

test('prints the address of the desktop app, which serves its page', async () => {
  const [, url] = /Desktop app: +(\S+)/.exec(output);

  expect(await fetchText(namespace, url)).toContain('<title>Music Instrument Theory</title>');
});

test("prints the address of the phone's dev server, which is running", async () => {
  const [, url] = /Phone dev server: +(\S+)/.exec(output);

  expect(await fetchText(namespace, `${url}/status`)).toContain('packager-status:running');
});

test('stops both dev servers on SIGINT', async () => {
  devProcess.kill('SIGINT');
  await once(devProcess, 'exit');

  await expect(waitUntilNoPortListens()).resolves.toBeUndefined();
});
