import { createEmitter, type Subscribe, type Unsubscribe } from '../../base/emitter';
import type { Clock } from '../../timing/clock';
import type {
  Datagram,
  DiscoveredService,
  NetworkPlatform,
  SocketAddress,
} from '../network-platform';
import { restartOnError } from '../restart-on-error';
import type { JamMessage } from './jam-message';
import { sanitizeName } from './jam-name';
import { decodeMessage, encodeMessage } from './message-codec';
import { createRateLimiter } from './rate-limiter';
import { createReopeningSocket, type PortListener } from './reopening-socket';

const SERVICE_TYPE = 'theory-jam';
const MAX_LISTED_HOST_COUNT = 50;
/** Per source address, applied before parsing. Ten sliding fingers stay below it. */
const PACKET_RATE_LIMIT = { maxCount: 100, windowMs: 100 };
/** How long `send` uses one address of a connected peer before it tries the next. */
const ADDRESS_ATTEMPT_MS = 500;
/** Nothing acknowledges a `bye` or a `kick`, and no later packet repeats it. */
const FINAL_MESSAGE_COPY_COUNT = 3;

export interface DiscoveredHost {
  /** The service's instance name. */
  peerId: string;
  name: string;
  /** IPv4 first; never empty. */
  addresses: SocketAddress[];
}

export interface ReceivedMessage {
  message: JamMessage;
  remote: SocketAddress;
  receivedAtMs: number;
}

export interface JamTransport {
  /** Keeps a socket open until `closeSocket`, and replaces it if it fails. */
  openSocket: (preferredPort: number, onPort: PortListener) => void;
  closeSocket: () => void;
  advertise: (host: { peerId: string; name: string; port: number }) => Unsubscribe;
  browse: (onHosts: (hosts: DiscoveredHost[]) => void) => Unsubscribe;
  /** Notifies whether `advertise` or `browse` is failing. Both restart by themselves. */
  subscribeToDiscoveryFailures: Subscribe<boolean>;
  /** Sets the default destination of `send`, which tries each of the peer's addresses in turn. */
  connect: (peer: Pick<DiscoveredHost, 'addresses'>) => void;
  send: (message: JamMessage, destination?: SocketAddress) => void;
  /** Notifies of every valid message, whoever sent it. */
  onMessage: Subscribe<ReceivedMessage>;
}

export function createJamTransport(network: NetworkPlatform, clock: Clock): JamTransport {
  const messages = createEmitter<ReceivedMessage>();
  const discoveryFailures = createEmitter<boolean>();
  const packetLimiter = createRateLimiter(clock, PACKET_RATE_LIMIT);
  const socket = createReopeningSocket(network, clock, handleDatagram);
  let peerAddresses: SocketAddress[] = [];
  let connectedAtMs = 0;

  function handleDatagram({ data, remote, receivedAtMs }: Datagram): void {
    if (!packetLimiter.tryAcquire(`${remote.address} ${remote.port}`)) return;
    const message = decodeMessage(data);
    if (message) messages.emit({ message, remote, receivedAtMs });
  }

  function getPeerAddress(): SocketAddress | undefined {
    const attemptIndex = Math.floor((clock.getTimeMs() - connectedAtMs) / ADDRESS_ATTEMPT_MS);
    return peerAddresses[attemptIndex % peerAddresses.length];
  }

  return {
    openSocket: socket.openSocket,
    closeSocket: socket.closeSocket,
    advertise({ peerId, name, port }) {
      const service = { type: SERVICE_TYPE, name: peerId, port, txt: { v: '1', name } } as const;
      return restartOnError(
        clock,
        (onError) => network.discovery.advertiseService(service, onError),
        discoveryFailures.emit,
      );
    },
    browse(onHosts) {
      const onServices = (services: DiscoveredService[]): void => onHosts(listHosts(services));
      return restartOnError(
        clock,
        (onError) => {
          onHosts([]);
          return network.discovery.browseServices(SERVICE_TYPE, onServices, onError);
        },
        discoveryFailures.emit,
      );
    },
    subscribeToDiscoveryFailures: discoveryFailures.subscribe,
    connect({ addresses }) {
      peerAddresses = addresses;
      connectedAtMs = clock.getTimeMs();
    },
    send(message, destination = getPeerAddress()) {
      if (!destination) return;
      const data = encodeMessage(message);
      const copyCount = message.t === 'bye' || message.t === 'kick' ? FINAL_MESSAGE_COPY_COUNT : 1;
      for (let index = 0; index < copyCount; index += 1) socket.sendDatagram(data, destination);
    },
    onMessage: messages.subscribe,
  };
}

function listHosts(services: DiscoveredService[]): DiscoveredHost[] {
  return services
    .filter(({ addresses, txt }) => addresses.length > 0 && (txt.v ?? '1') === '1')
    .slice(0, MAX_LISTED_HOST_COUNT)
    .map(({ name, port, addresses, txt }) => ({
      peerId: name,
      name: sanitizeName(txt.name ?? '') || sanitizeName(name),
      addresses: addresses.map((address) => ({ address, port })),
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
}
