import type { RandomSource } from '../../src/base/random';
import type {
  DiscoveredService,
  NetworkPlatform,
  ServiceType,
  SocketAddress,
  SocketHandlers,
} from '../../src/network/network-platform';
import type { Clock } from '../../src/timing/clock';

export interface Transmission {
  data: Uint8Array;
  source: SocketAddress;
  destination: SocketAddress;
}

/** Returns one delay per delivered copy: none loses the datagram, and two duplicate it. */
export type LinkModel = (transmission: Transmission) => number[];

export interface MemoryDevice extends NetworkPlatform {
  /** Moves the device, with its open sockets, to another address. */
  setAddress: (address: string) => void;
  /** An offline device neither sends nor receives. */
  setOnline: (isOnline: boolean) => void;
  setAccessAnswer: (answer: 'granted' | 'denied') => void;
  /** Reports an error on every open socket and closes it. */
  failSockets: () => void;
  getOpenPorts: () => number[];
}

export interface MemoryNetwork {
  /** `deviceClock` stamps received datagrams; it defaults to the network's clock. */
  addDevice: (address: string, deviceClock?: Clock) => MemoryDevice;
  setLinkModel: (linkModel: LinkModel) => void;
}

interface DeviceState {
  address: string;
  isOnline: boolean;
  clock: Clock;
  sockets: Map<number, SocketHandlers>;
}

const FIRST_EPHEMERAL_PORT = 50_000;

export function createLossyLink(
  random: RandomSource,
  options: { lossRatio: number; duplicateRatio: number; minDelayMs: number; maxDelayMs: number },
): LinkModel {
  const getDelayMs = () =>
    options.minDelayMs + random() * (options.maxDelayMs - options.minDelayMs);
  return () => {
    if (random() < options.lossRatio) return [];
    return random() < options.duplicateRatio ? [getDelayMs(), getDelayMs()] : [getDelayMs()];
  };
}

/** An in-memory local network with service discovery. By default a datagram takes 1 ms. */
export function createMemoryNetwork(clock: Clock): MemoryNetwork {
  const devices: DeviceState[] = [];
  const advertisements = new Set<{ type: ServiceType; service: DiscoveredService }>();
  const browserCallbacks = new Set<() => void>();
  let linkModel: LinkModel = () => [1];

  function transmitDatagram(transmission: Transmission) {
    const { data, source, destination } = transmission;
    for (const delayMs of linkModel(transmission)) {
      clock.startTimeout(() => {
        const receiver = devices.find(
          (device) => device.isOnline && device.address === destination.address,
        );
        receiver?.sockets
          .get(destination.port)
          ?.onDatagram({ data, remote: source, receivedAtMs: receiver.clock.getTimeMs() });
      }, delayMs);
    }
  }

  function notifyBrowsers() {
    clock.startTimeout(() => browserCallbacks.forEach((callback) => callback()), 0);
  }

  function addDevice(address: string, deviceClock = clock): MemoryDevice {
    const device: DeviceState = { address, isOnline: true, clock: deviceClock, sockets: new Map() };
    let accessAnswer: 'granted' | 'denied' = 'granted';
    let nextEphemeralPort = FIRST_EPHEMERAL_PORT;
    devices.push(device);

    return {
      async openSocket(requestedPort, handlers) {
        const port = requestedPort || nextEphemeralPort++;
        if (device.sockets.has(port)) throw new Error(`EADDRINUSE: port ${port} is in use`);
        device.sockets.set(port, handlers);
        const isOpen = () => device.sockets.get(port) === handlers;
        return {
          port,
          sendDatagram(data, destination) {
            if (!isOpen() || !device.isOnline) return;
            transmitDatagram({ data, source: { address: device.address, port }, destination });
          },
          closeSocket() {
            if (isOpen()) device.sockets.delete(port);
          },
        };
      },
      discovery: {
        advertiseService({ type, name, port, txt }) {
          const advertisement = { type, service: { name, port, txt, addresses: [device.address] } };
          advertisements.add(advertisement);
          notifyBrowsers();
          return () => {
            advertisements.delete(advertisement);
            notifyBrowsers();
          };
        },
        browseServices(type, onServices) {
          const reportServices = () =>
            onServices(
              [...advertisements]
                .filter((entry) => entry.type === type)
                .map((entry) => entry.service),
            );
          browserCallbacks.add(reportServices);
          notifyBrowsers();
          return () => void browserCallbacks.delete(reportServices);
        },
      },
      getLocalAddresses: async () => [device.address],
      requestAccess: async () => accessAnswer,
      openSystemSettings() {},
      setAddress: (nextAddress) => void (device.address = nextAddress),
      setOnline: (isOnline) => void (device.isOnline = isOnline),
      setAccessAnswer: (answer) => void (accessAnswer = answer),
      failSockets() {
        const failedSockets = [...device.sockets.values()];
        device.sockets.clear();
        failedSockets.forEach((handlers) => handlers.onError(new Error('ENOTCONN')));
      },
      getOpenPorts: () => [...device.sockets.keys()],
    };
  }

  return { addDevice, setLinkModel: (model) => void (linkModel = model) };
}
