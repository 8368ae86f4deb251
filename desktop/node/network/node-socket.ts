import { createSocket, type Socket, type SocketType } from 'node:dgram';
import { once } from 'node:events';
import { isIP } from 'node:net';
import type { DatagramSocket, SocketHandlers } from '../../../src/network/network-platform';
import type { Clock } from '../../../src/timing/clock';

const MAPPED_IPV4_PREFIX = '::ffff:';
const IPV6_UNAVAILABLE_CODES = ['EAFNOSUPPORT', 'EPROTONOSUPPORT', 'EADDRNOTAVAIL'];

async function bindSocket(type: SocketType, port: number): Promise<Socket> {
  const socket = createSocket({
    type,
    // Addresses are numeric. Without DNS, `send` reaches the kernel before it returns.
    lookup: (address, _options, callback) => callback(null, address, isIP(address)),
  });
  const listening = once(socket, 'listening');
  try {
    socket.bind(port);
    await listening;
    return socket;
  } catch (error) {
    socket.close();
    throw error;
  }
}

/** Binds a dual-stack socket, or an IPv4 socket on a system without IPv6. */
async function bindSupportedSocket(port: number): Promise<Socket> {
  try {
    return await bindSocket('udp6', port);
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    if (!IPV6_UNAVAILABLE_CODES.includes(code)) throw error;
    return bindSocket('udp4', port);
  }
}

function unmapAddress(address: string): string {
  return address.startsWith(MAPPED_IPV4_PREFIX)
    ? address.slice(MAPPED_IPV4_PREFIX.length)
    : address;
}

export async function openNodeSocket(
  clock: Clock,
  requestedPort: number,
  handlers: SocketHandlers,
): Promise<DatagramSocket> {
  const socket = await bindSupportedSocket(requestedPort);
  const { family, port } = socket.address();
  let state: 'open' | 'draining' | 'closed' = 'open';

  function closeIfDrained(): void {
    if (state !== 'draining' || socket.getSendQueueCount() > 0) return;
    state = 'closed';
    socket.close();
  }

  function closeSocket(): void {
    if (state !== 'open') return;
    state = 'draining';
    closeIfDrained();
  }

  socket.on('message', (message, remote) => {
    if (state !== 'open') return;
    handlers.onDatagram({
      data: new Uint8Array(message.buffer, message.byteOffset, message.byteLength),
      remote: { address: unmapAddress(remote.address), port: remote.port },
      receivedAtMs: clock.getTimeMs(),
    });
  });
  socket.on('error', (error) => {
    if (state !== 'open') return;
    closeSocket();
    handlers.onError(error);
  });

  return {
    port,
    sendDatagram(data, remote) {
      const ipVersion = isIP(remote.address);
      const isValidPort = Number.isInteger(remote.port) && remote.port > 0 && remote.port <= 0xffff;
      if (state !== 'open' || ipVersion === 0 || !isValidPort) return;
      const needsMapping = family === 'IPv6' && ipVersion === 4;
      const address = needsMapping ? MAPPED_IPV4_PREFIX + remote.address : remote.address;
      // A send error goes to the callback instead of the `error` event: the datagram is lost.
      socket.send(data, remote.port, address, closeIfDrained);
    },
    closeSocket,
  };
}
