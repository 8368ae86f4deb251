import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocket, WebSocketServer } from 'ws';
import { attachNetworkBridge } from '../../desktop/node/network/network-bridge';
import { connectNodeProcess } from '../../desktop/window/bridge-network-platform';
import type { NetworkPlatform } from '../../src/network/network-platform';
import { createFakeClock } from '../fakes/fake-clock';

/** A browser's WebSocket needs no error listener; that of `ws` throws without one. */
class BrowserWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => {});
  }
}

/** Runs the window's side in Node. It reconnects only when the returned clock is advanced. */
export function connectWindow(url: string) {
  Object.assign(globalThis, { WebSocket: BrowserWebSocket });
  const clock = createFakeClock(1_000_000);
  return { clock, ...connectNodeProcess(clock, url) };
}

/** Serves `network` over the bridge on loopback. */
export async function startBridgeServer(network: NetworkPlatform, requestedPort = 0) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: requestedPort });
  server.on('connection', (webSocket) => attachNetworkBridge(webSocket, network));
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `ws://127.0.0.1:${port}`,
    clients: server.clients,
    async stop() {
      server.clients.forEach((client) => client.terminate());
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
