import type { Datagram, DatagramSocket, NetworkPlatform, SocketAddress } from '../network-platform';

export const DEFAULT_CONTROL_PORT = 5004;
const MAX_PAIR_COUNT = 16;

/** The data port is the control port plus one. */
export type PortName = 'control' | 'data';

export interface PortPair {
  controlPort: number;
  sendDatagram: (portName: PortName, data: Uint8Array, remote: SocketAddress) => void;
  closePorts: () => void;
}

interface PortPairHandlers {
  onDatagram: (portName: PortName, datagram: Datagram) => void;
  onError: (error: Error) => void;
}

/** Opens the first free pair from 5004 up. Control ports are even, as some peers assume. */
export async function openPortPair(
  network: NetworkPlatform,
  handlers: PortPairHandlers,
): Promise<PortPair> {
  for (let pairIndex = 0; ; pairIndex += 1) {
    try {
      return await openPorts(network, DEFAULT_CONTROL_PORT + pairIndex * 2, handlers);
    } catch (error) {
      if (pairIndex === MAX_PAIR_COUNT - 1) throw error;
    }
  }
}

async function openPorts(
  network: NetworkPlatform,
  controlPort: number,
  { onDatagram, onError }: PortPairHandlers,
): Promise<PortPair> {
  function openSocket(portName: PortName, port: number): Promise<DatagramSocket> {
    return network.openSocket(port, {
      onDatagram: (datagram) => onDatagram(portName, datagram),
      onError,
    });
  }

  const control = await openSocket('control', controlPort);
  try {
    const sockets = { control, data: await openSocket('data', controlPort + 1) };
    return {
      controlPort,
      sendDatagram: (portName, data, remote) => sockets[portName].sendDatagram(data, remote),
      closePorts: () => Object.values(sockets).forEach((socket) => socket.closeSocket()),
    };
  } catch (error) {
    control.closeSocket();
    throw error;
  }
}
