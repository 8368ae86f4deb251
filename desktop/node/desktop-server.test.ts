import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, get } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { WebSocket } from 'ws';
import { createBuildContentHandler } from './build-content';
import { startDesktopServer } from './desktop-server';

const parentDirectory = mkdtempSync(path.join(tmpdir(), 'desktop-server-'));
const buildDirectory = path.join(parentDirectory, 'build');
const HASHED_FILE_NAME = 'piano.18c643a3cbec91ff398fbf431adf8dd1.bin';
let server;
let port;

function startServer(requestedPort) {
  return startDesktopServer({
    port: requestedPort,
    attachBridge: (webSocket) => webSocket.close(1000, 'attached'),
    createContentHandler: async () => createBuildContentHandler(buildDirectory),
  });
}

async function requestPath(requestedPath, headers = {}) {
  const request = get({ host: '127.0.0.1', port, path: requestedPath, headers, agent: false });
  const [response] = await once(request, 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

async function readCloseReason(requestedPath, headers = {}) {
  const webSocket = new WebSocket(`ws://127.0.0.1:${port}${requestedPath}`, { headers });
  const [, reason] = await once(webSocket, 'close');
  return reason.toString();
}

beforeAll(async () => {
  mkdirSync(buildDirectory);
  writeFileSync(path.join(buildDirectory, 'index.html'), 'app page');
  writeFileSync(path.join(buildDirectory, 'entry.js'), 'app code');
  writeFileSync(path.join(buildDirectory, HASHED_FILE_NAME), 'samples');
  writeFileSync(path.join(parentDirectory, 'private'), 'outside');
  writeFileSync(path.join(parentDirectory, 'private.txt'), 'outside');
  ({ server } = await startServer(0));
  port = server.address().port;
});

afterAll(() => {
  server.close();
  rmSync(parentDirectory, { recursive: true });
});

test('listens on loopback only', () => {
  expect(server.address().address).toBe('127.0.0.1');
});

test('serves a file of the build', async () => {
  expect(await requestPath('/entry.js')).toMatchObject({ status: 200, body: 'app code' });
});

test.each(['/', '/recordings', '/settings/midi-monitor'])(
  'serves the page at %s',
  async (route) => {
    expect(await requestPath(route)).toMatchObject({ status: 200, body: 'app page' });
  },
);

test('makes the browser revalidate the page, so that a new build shows', async () => {
  expect((await requestPath('/')).headers['cache-control']).toContain('max-age=0');
});

test('lets the browser keep a file whose name has a content hash', async () => {
  const { headers } = await requestPath(`/${HASHED_FILE_NAME}`);

  expect(headers['cache-control']).toContain('immutable');
});

test.each([
  '/../private.txt',
  '/../private',
  '/%2e%2e/private',
  '/..%2fprivate.txt',
  '/..\\private.txt',
  '/%2e%2e/%zz',
])('refuses %s, which is outside the build directory', async (outsidePath) => {
  expect(await requestPath(outsidePath)).toMatchObject({ status: 404, body: '' });
});

test('keeps serving after a request with an inverted byte range', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await expect(requestPath('/entry.js', { Range: 'bytes=5-2' })).rejects.toThrow();
  consoleError.mockRestore();

  expect((await requestPath('/')).status).toBe(200);
});

describe.each([
  { Host: 'example.test' },
  { Host: '127.0.0.1:1' },
  { Origin: 'http://example.test' },
  { Origin: 'http://127.0.0.1:1' },
  { Origin: 'null' },
])('with the header %o', (headers) => {
  test('refuses a request', async () => {
    expect((await requestPath('/', headers)).status).toBe(403);
  });

  test('refuses the bridge', async () => {
    await expect(readCloseReason('/bridge', headers)).rejects.toThrow('403');
  });
});

test('attaches the bridge for its own origin', async () => {
  expect(await readCloseReason('/bridge', { Origin: `http://127.0.0.1:${port}` })).toBe('attached');
});

test('refuses a WebSocket at another path', async () => {
  await expect(readCloseReason('/hot')).rejects.toThrow('404');
});

test('tells a second launch that the app is already running', async () => {
  // Without the probe's timeout, the result does not depend on the machine's speed.
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(new AbortController().signal);

  await expect(startServer(port)).rejects.toThrow('already running');
});

test('names the port when another program holds it', async () => {
  const otherServer = createServer((_request, response) => response.end('other'));
  await once(otherServer.listen(0, '127.0.0.1'), 'listening');
  const otherPort = otherServer.address().port;

  await expect(startServer(otherPort)).rejects.toThrow(
    `Another program is using port ${otherPort}`,
  );
  otherServer.close();
});
