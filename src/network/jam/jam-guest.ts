import { proxy } from 'valtio/vanilla';
import { createEmitter, type Subscribe, type Unsubscribe } from '../../base/emitter';
import { getElement } from '../../base/get-element';
import type { Clock } from '../../timing/clock';
import type { Scheduler } from '../../timing/scheduler';
import type { NetworkPlatform, SocketAddress } from '../network-platform';
import { formatAddress, parseAddress, type AddressResult } from '../parse-address';
import { createGuestSession, type GuestSession } from './guest-session';
import type {
  Disconnection,
  JamGuestState,
  JamGuestStatus,
  JamSessionSummary,
} from './guest-state';
import type { HostFollowerDependencies } from './host-follower';
import { startHostSearch } from './host-search';
import { createJamTransport } from './jam-transport';
import { createPeerId, type RandomBytesSource } from './peer-identity';
import { JAM_PORT } from './protocol-constants';

export interface JamGuestDependencies extends HostFollowerDependencies {
  network: NetworkPlatform;
  clock: Clock;
  getRandomBytes: RandomBytesSource;
  scheduler: Scheduler;
}

/** The host sees the settings `deviceName` and `instrumentPreset`. */
export interface JamGuest {
  /** A valtio proxy. No note changes it. */
  state: Readonly<JamGuestState>;
  /** Notifies after the status has become `off` (for `hostLeft`) or `searching` (otherwise). */
  subscribeToDisconnections: Subscribe<Disconnection>;
  /** Shows the host list, leaving the current jam or attempt if there is one. */
  startSearching: () => void;
  /** `hostPeerId` is from `state.hosts`; one that has left the list is ignored. */
  joinHost: (hostPeerId: string) => void;
  /** Joins if `input` is an address, and otherwise returns the message for the field. */
  joinAddress: (input: string) => AddressResult;
  /** Leaves the jam, stops searching and restores the user's own settings. */
  stopGuest: () => void;
  /** For the background: ends the notes, closes the socket and pauses the search. */
  suspendConnection: () => void;
  resumeConnection: () => void;
}

/** Uses the network only while its status is not `off`. */
export function createJamGuest(dependencies: JamGuestDependencies): JamGuest {
  const { network, clock, getRandomBytes } = dependencies;
  const state = proxy<JamGuestState>({
    status: 'off',
    hosts: [],
    hasSearchTimedOut: false,
    hasDiscoveryFailed: false,
    session: null,
    disconnection: null,
  });
  const disconnections = createEmitter<Disconnection>();
  const transport = createJamTransport(network, clock);
  /** By the host's IP address, so that no host learns the id used with another. */
  const peerIds = new Map<string, string>();
  let guestSession: GuestSession | null = null;
  let stopSearch: Unsubscribe | null = null;
  let isSuspended = false;

  function updateSearch(): void {
    if (!isSuspended && (state.status === 'searching' || state.status === 'joining')) {
      stopSearch ??= startHostSearch(transport, clock, state);
    } else {
      stopSearch?.();
      stopSearch = null;
    }
  }

  function setStatus(status: JamGuestStatus): void {
    state.status = status;
    updateSearch();
  }

  function endSession(): void {
    guestSession?.endSession();
    guestSession = null;
    state.session = null;
    state.disconnection = null;
  }

  function leaveJam(status: 'off' | 'searching'): void {
    endSession();
    setStatus(status);
  }

  function handleDisconnection(disconnection: Disconnection): void {
    leaveJam(disconnection.reason === 'hostLeft' ? 'off' : 'searching');
    state.disconnection = disconnection;
    disconnections.emit(disconnection);
  }

  function getPeerId({ address }: SocketAddress): string {
    const peerId = peerIds.get(address) ?? createPeerId(getRandomBytes);
    peerIds.set(address, peerId);
    return peerId;
  }

  function joinJam(hostName: string, hostAddresses: SocketAddress[]): void {
    endSession();
    const session = proxy<JamSessionSummary>({
      hostName,
      channel: null,
      guestCount: 0,
      latencyMs: null,
      isMuted: false,
      isFollowingHost: false,
    });
    state.session = session;
    guestSession = createGuestSession({
      ...dependencies,
      peerId: getPeerId(getElement(hostAddresses, 0)),
      transport,
      hostAddresses,
      session,
      onStatus: setStatus,
      onDisconnection: (reason) => handleDisconnection({ reason, hostName: session.hostName }),
    });
    setStatus('joining');
    if (!isSuspended) guestSession.openConnection();
  }

  transport.subscribeToDiscoveryFailures((hasFailed) => (state.hasDiscoveryFailed = hasFailed));

  return {
    state,
    subscribeToDisconnections: disconnections.subscribe,
    startSearching: () => leaveJam('searching'),
    joinHost(hostPeerId) {
      const host = state.hosts.find(({ peerId }) => peerId === hostPeerId);
      if (!host) return;
      // The copies are plain objects; the socket adapters must not receive valtio proxies.
      const addresses = host.addresses.map((address) => ({ ...address }));
      joinJam(host.name, addresses);
    },
    joinAddress(input) {
      const result = parseAddress(input, JAM_PORT);
      if (result.isValid) {
        joinJam(formatAddress(result.socketAddress, JAM_PORT), [result.socketAddress]);
      }
      return result;
    },
    stopGuest() {
      isSuspended = false;
      leaveJam('off');
    },
    suspendConnection() {
      isSuspended = true;
      guestSession?.closeConnection();
      updateSearch();
    },
    resumeConnection() {
      isSuspended = false;
      guestSession?.openConnection();
      updateSearch();
    },
  };
}
