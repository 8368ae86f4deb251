import type { CancelTimer, Clock } from '../../timing/clock';
import type { Datagram, DatagramSocket, NetworkPlatform } from '../network-platform';

export const ANY_PORT = 0;
const RETRY_DELAY_MS = 1000;

/** Receives the port of each socket that opens, and `null` after each failure. */
export type PortListener = (port: number | null) => void;

/** A socket that is replaced when it fails. Datagrams sent while none is open are lost. */
export interface ReopeningSocket extends Omit<DatagramSocket, 'port'> {
  /** A free port is used if `preferredPort` is `ANY_PORT` or in use. */
  openSocket: (preferredPort: number, onPort: PortListener) => void;
}

interface OpenRequest {
  port: number;
  onPort: PortListener;
}

export function createReopeningSocket(
  network: NetworkPlatform,
  clock: Clock,
  onDatagram: (datagram: Datagram) => void,
): ReopeningSocket {
  let currentRequest: OpenRequest | null = null;
  let socket: DatagramSocket | null = null;
  let cancelRetry: CancelTimer | null = null;
  /** Attempts run one at a time: an abandoned one holds its port until it has finished. */
  let lastAttempt = Promise.resolve();

  function bindSocket(request: OpenRequest): Promise<DatagramSocket> {
    const handlers = {
      onDatagram(datagram: Datagram) {
        if (request === currentRequest) onDatagram(datagram);
      },
      onError: () => handleFailure(request),
    };
    return network.openSocket(request.port, handlers).catch((error: unknown) => {
      if (request.port === ANY_PORT) throw error;
      return network.openSocket(ANY_PORT, handlers);
    });
  }

  async function runAttempt(request: OpenRequest): Promise<void> {
    if (request !== currentRequest) return;
    const openedSocket = await bindSocket(request).catch(() => handleFailure(request));
    if (!openedSocket) return;
    if (request !== currentRequest) return openedSocket.closeSocket();
    socket = openedSocket;
    request.port = openedSocket.port;
    request.onPort(openedSocket.port);
  }

  function handleFailure(request: OpenRequest): void {
    if (request !== currentRequest) return;
    closeSocket();
    // Peers keep sending to the old port, so the replacement asks for it.
    cancelRetry = clock.startTimeout(
      () => openSocket(request.port, request.onPort),
      RETRY_DELAY_MS,
    );
    request.onPort(null);
  }

  function openSocket(port: number, onPort: PortListener): void {
    closeSocket();
    const request = { port, onPort };
    currentRequest = request;
    lastAttempt = lastAttempt.then(() => runAttempt(request));
  }

  function closeSocket(): void {
    currentRequest = null;
    cancelRetry?.();
    socket?.closeSocket();
    socket = null;
  }

  return {
    openSocket,
    closeSocket,
    sendDatagram: (data, remote) => socket?.sendDatagram(data, remote),
  };
}
