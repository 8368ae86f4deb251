import type { Unsubscribe } from '../base/emitter';

export interface SocketAddress {
  /** Dotted IPv4 (never IPv4-mapped), or IPv6 with its zone if link-local ("fe80::1%en0"). */
  address: string;
  port: number;
}

export interface Datagram {
  data: Uint8Array;
  remote: SocketAddress;
  /** Arrival time on the app's monotonic clock. */
  receivedAtMs: number;
}

/** A dual-stack UDP socket. */
export interface DatagramSocket {
  port: number;
  /** Never throws: a datagram that cannot be sent is lost, as it can be on the network. */
  sendDatagram: (data: Uint8Array, remote: SocketAddress) => void;
  /** Idempotent. Datagrams sent before it still leave; no handler is called after it. */
  closeSocket: () => void;
}

export interface SocketHandlers {
  onDatagram: (datagram: Datagram) => void;
  /** The socket is unusable from now on. */
  onError: (error: Error) => void;
}

export type ServiceType = 'theory-jam' | 'apple-midi';

export interface ServiceAdvertisement {
  /** Advertised as `_<type>._udp`. */
  type: ServiceType;
  /** Instance name, without dots. */
  name: string;
  port: number;
  txt: Record<string, string>;
}

export interface DiscoveredService {
  name: string;
  port: number;
  /** IPv4 first. */
  addresses: string[];
  txt: Record<string, string>;
}

export interface ServiceDiscovery {
  advertiseService: (service: ServiceAdvertisement, onError: (error: Error) => void) => Unsubscribe;
  /** The list starts empty, and `onServices` receives all of it after each change. */
  browseServices: (
    type: ServiceType,
    onServices: (services: DiscoveredService[]) => void,
    onError: (error: Error) => void,
  ) => Unsubscribe;
}

/** Nothing here uses the network until one of its functions is called. */
export interface NetworkPlatform {
  /** Port 0 picks a free port. Rejects if the port is in use. */
  openSocket: (port: number, handlers: SocketHandlers) => Promise<DatagramSocket>;
  discovery: ServiceDiscovery;
  /** This device's IPv4 addresses that another device on the local network can reach. */
  getLocalAddresses: () => Promise<string[]>;
  /** Shows the system's local network prompt if it has one, and waits for the answer. */
  requestAccess: () => Promise<'granted' | 'denied'>;
  openSystemSettings: () => void;
}
