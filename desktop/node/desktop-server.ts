import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { type WebSocket, WebSocketServer } from 'ws';
import { LOOPBACK_ADDRESS } from './desktop-address';
import { INSTANCE_NAME, INSTANCE_PATH, listenAsOnlyInstance } from './single-instance';

/** Supplies the window's files: the exported build, or Metro during development. */
export interface ContentHandler {
  handleRequest: (request: IncomingMessage, response: ServerResponse) => unknown;
  /** Without it, every WebSocket except the bridge is refused. */
  handleUpgrade?: (request: IncomingMessage, socket: Socket, head: Buffer) => unknown;
}

interface DesktopServerOptions {
  port: number;
  attachBridge: (webSocket: WebSocket) => void;
  /** Called once the port is held, so that a second launch never rebuilds under the first. */
  createContentHandler: () => Promise<ContentHandler>;
}

interface DesktopServer {
  server: Server;
  bridge: WebSocketServer;
}

const BRIDGE_PATH = '/bridge';
/** Exceeds the largest UDP datagram (64 KiB) plus its frame header. */
const MAX_BRIDGE_MESSAGE_BYTES = 128 * 1024;

const RESPONSE_HEADERS = new Map([
  ['Content-Security-Policy', "connect-src 'self' blob: data:; frame-ancestors 'none'"],
  // Cross-origin isolation, which expo-sqlite asks for, also makes performance.now() finer.
  ['Cross-Origin-Embedder-Policy', 'require-corp'],
  ['Cross-Origin-Opener-Policy', 'same-origin'],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
]);

function getOwnHost(request: IncomingMessage): string {
  return `${LOOPBACK_ADDRESS}:${request.socket.localPort}`;
}

/** The Host check stops DNS rebinding; the Origin check stops pages of other sites. */
function isTrustedRequest(request: IncomingMessage): boolean {
  const { host, origin } = request.headers;
  return host === getOwnHost(request) && (origin === undefined || origin === `http://${host}`);
}

function refuseUpgrade(socket: Socket, status: string): void {
  socket.end(`HTTP/1.1 ${status}\r\nConnection: close\r\n\r\n`, () => socket.destroy());
}

/** Resolves when the content is ready. Requests that arrive earlier wait for it. */
export async function startDesktopServer(options: DesktopServerOptions): Promise<DesktopServer> {
  const server = createServer();
  const bridge = new WebSocketServer({ noServer: true, maxPayload: MAX_BRIDGE_MESSAGE_BYTES });
  await listenAsOnlyInstance(server, options.port);
  const pendingContentHandler = options.createContentHandler();

  async function routeRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeaders(RESPONSE_HEADERS);
    if (!isTrustedRequest(request)) {
      response.writeHead(403, { 'Content-Type': 'text/plain' });
      response.end(`Music Instrument Theory only answers at http://${getOwnHost(request)}`);
    } else if (request.url === INSTANCE_PATH) {
      response.end(INSTANCE_NAME);
    } else {
      await (await pendingContentHandler).handleRequest(request, response);
    }
  }

  async function routeUpgrade(
    request: IncomingMessage,
    socket: Socket,
    head: Buffer,
  ): Promise<void> {
    if (!isTrustedRequest(request)) return refuseUpgrade(socket, '403 Forbidden');
    if (request.url === BRIDGE_PATH) {
      return bridge.handleUpgrade(request, socket, head, (webSocket) => {
        bridge.emit('connection', webSocket, request);
      });
    }
    const { handleUpgrade } = await pendingContentHandler;
    if (!handleUpgrade) return refuseUpgrade(socket, '404 Not Found');
    await handleUpgrade(request, socket, head);
  }

  function abortRequest(request: IncomingMessage, error: Error): void {
    console.error(`The request for ${request.url} failed: ${error.message}`);
    request.socket.destroy();
  }

  bridge.on('connection', (webSocket) => options.attachBridge(webSocket));
  server.on('request', (request, response) => {
    routeRequest(request, response).catch((error: Error) => abortRequest(request, error));
  });
  server.on('upgrade', (request, socket: Socket, head) => {
    // node:http removes its own error listener from an upgraded socket.
    socket.on('error', () => socket.destroy());
    routeUpgrade(request, socket, head).catch((error: Error) => abortRequest(request, error));
  });

  await pendingContentHandler;
  return { server, bridge };
}
