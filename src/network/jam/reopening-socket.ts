import type { CancelTimer, Clock } from '../../timing/clock';
import type { Datagram, DatagramSocket, NetworkPlatform } from '../network-platform';
import { RETRY_DELAY_MS } from './protocol-constants';

const ANY_PORT = 0;

export interface ReopeningSocketOptions {
  network: NetworkPlatform;
  clock: Clock;
  /** A free port is used if this one is 0 or in use. */
  preferredPort: number;
  onDatagram: (datagram: Datagram) => void;
  onOpen: (port: number) => void;
  /** The socket failed or could not be opened. The next attempt is already scheduled. */
  onError: (error: unknown) => void;
}

export type ReopeningSocket = Omit<DatagramSocket, 'port'>;

/** Keeps a socket open until `closeSocket`. Datagrams sent while none is open are lost. */
export function openReopeningSocket(options: ReopeningSocketOptions): ReopeningSocket {
  const { network, clock, onDatagram, onOpen, onError } = options;
  let port = options.preferredPort;
  let socket: DatagramSocket | null = null;
  let cancelRetry: CancelTimer | null = null;
  let isClosed = false;

  function bindSocket(): Promise<DatagramSocket> {
    const handlers = {
      onDatagram(datagram: Datagram) {
        if (!isClosed) onDatagram(datagram);
      },
      onError: handleError,
    };
    return network.openSocket(port, handlers).catch((error: unknown) => {
      if (port === ANY_PORT || isClosed) throw error;
      return network.openSocket(ANY_PORT, handlers);
    });
  }

  function handleOpen(openedSocket: DatagramSocket): void {
    if (isClosed) return openedSocket.closeSocket();
    socket = openedSocket;
    // Peers keep sending to this port, so a replacement socket asks for it again.
    port = openedSocket.port;
    onOpen(port);
  }

  function handleError(error: unknown): void {
    if (isClosed) return;
    socket?.closeSocket();
    socket = null;
    cancelRetry?.();
    cancelRetry = clock.startTimeout(openSocket, RETRY_DELAY_MS);
    onError(error);
  }

  function openSocket(): void {
    bindSocket().then(handleOpen, handleError);
  }

  openSocket();
  return {
    sendDatagram: (data, remote) => socket?.sendDatagram(data, remote),
    closeSocket() {
      isClosed = true;
      cancelRetry?.();
      socket?.closeSocket();
      socket = null;
    },
  };
}
