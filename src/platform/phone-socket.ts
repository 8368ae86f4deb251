import { getUdpSocketModule } from '../../modules/udp-socket/src/udp-socket';
import type { DatagramSocket, SocketHandlers } from '../network/network-platform';
import type { Clock } from '../timing/clock';

export async function openPhoneSocket(
  clock: Clock,
  requestedPort: number,
  handlers: SocketHandlers,
): Promise<DatagramSocket> {
  const udpModule = getUdpSocketModule();
  // Native calls name a socket by its port, which another socket may hold once this one is closed.
  let isOpen = true;
  const localPort = udpModule.openSocket(requestedPort, deliverDatagrams, reportError);

  function deliverDatagrams(): void {
    if (!isOpen) return;
    const datagrams = udpModule.takeDatagrams(localPort);
    const nowMs = clock.getTimeMs();
    for (const { data, address, port, ageMs } of datagrams) {
      if (!isOpen) return;
      handlers.onDatagram({
        data: new Uint8Array(data),
        remote: { address, port },
        receivedAtMs: nowMs - ageMs,
      });
    }
  }

  function reportError(code: string): void {
    if (!isOpen) return;
    closeSocket();
    handlers.onError(new Error(`${code}: the socket on port ${localPort} failed`));
  }

  function closeSocket(): void {
    if (!isOpen) return;
    isOpen = false;
    udpModule.closeSocket(localPort);
  }

  return {
    port: localPort,
    sendDatagram(data, { address, port }) {
      // `data` may be a view of a larger buffer, so the module gets a copy of just its bytes.
      if (isOpen) udpModule.sendDatagram(localPort, new Uint8Array(data).buffer, address, port);
    },
    closeSocket,
  };
}
