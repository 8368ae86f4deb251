import type { QueuedDatagram, UdpSocketModule } from '../../modules/udp-socket/src/udp-socket';

interface FakeSocket {
  queue: (Omit<QueuedDatagram, 'ageMs'> & { receivedAtMs: number })[];
  onReadable: () => void;
  onError: (code: string) => void;
}

export const FAKE_DEVICE_ADDRESS = '10.0.0.1';

/**
 * Stands in for the C++ module on a device that reaches only itself. As there, a callback is queued
 * for the JavaScript thread, and still runs if its socket has been closed since.
 */
export function createFakeUdpModule() {
  const sockets = new Map<number, FakeSocket>();
  let nextEphemeralPort = 50_000;

  const udpModule: UdpSocketModule = {
    openSocket(requestedPort, onReadable, onError) {
      const port = requestedPort || nextEphemeralPort++;
      if (sockets.has(port)) throw new Error('EADDRINUSE: bind failed');
      sockets.set(port, { queue: [], onReadable, onError });
      return port;
    },
    sendDatagram(localPort, data, address, port) {
      const receiver = sockets.get(port);
      if (!sockets.has(localPort) || !receiver || address !== FAKE_DEVICE_ADDRESS) return;
      if (receiver.queue.length === 0) setTimeout(receiver.onReadable);
      receiver.queue.push({ data, address, port: localPort, receivedAtMs: performance.now() });
    },
    takeDatagrams(localPort) {
      const queue = sockets.get(localPort)?.queue.splice(0) ?? [];
      const nowMs = performance.now();
      return queue.map(({ receivedAtMs, ...rest }) => ({ ...rest, ageMs: nowMs - receivedAtMs }));
    },
    closeSocket: (localPort) => void sockets.delete(localPort),
    getLocalAddresses: () => [FAKE_DEVICE_ADDRESS],
  };

  return {
    ...udpModule,
    getOpenPorts: () => [...sockets.keys()],
    failSocket: (port: number, code: string) => void setTimeout(sockets.get(port).onError, 0, code),
  };
}
