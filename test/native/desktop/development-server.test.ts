import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { createNetworkNamespace } from '../network/network-namespace';
import { waitForOutput } from '../network/wait-for-output';

// The namespace has loopback only, so these tests also show that the command works offline.
let namespace;
let development;
let output;

function fetchText(url) {
  const script = `fetch('${url}').then((response) => response.text()).then(console.log)`;
  return namespace.runCommand(process.execPath, '--eval', script);
}

async function waitUntilNoPortListens() {
  while ((await namespace.runCommand('ss', '--listening', '--tcp', '--no-header')) !== '') {
    await delay(100);
  }
}

beforeEach(async () => {
  namespace = await createNetworkNamespace();
  const command = [process.execPath, '--import=tsx', 'scripts/dev/start-development.ts'];
  development = namespace.startProcess(
    'env',
    '--unset=NODE_ENV',
    'DISPLAY=',
    'WAYLAND_DISPLAY=',
    ...command,
  );
  output = await waitForOutput(development.stdout, /Ctrl\+C to stop/);
});

afterEach(async () => {
  development.kill();
  await waitUntilNoPortListens();
  await namespace.destroy();
});

test('prints the address of the desktop app, which serves its page', async () => {
  const [, url] = /Desktop app: +(\S+)/.exec(output);

  expect(await fetchText(url)).toContain('<title>Music Instrument Theory</title>');
});

test("prints the address of the phone's dev server, which is running", async () => {
  const [, url] = /Phone dev server: +(\S+)/.exec(output);

  expect(await fetchText(`${url}/status`)).toContain('packager-status:running');
});

test('stops both dev servers on SIGINT', async () => {
  development.kill('SIGINT');
  await once(development, 'exit');

  await expect(waitUntilNoPortListens()).resolves.toBeUndefined();
});
