import { proxy } from 'valtio/vanilla';
import type { DisplayNameResult } from '../../base/display-name';
import { createEmitter, type Subscribe, type Unsubscribe } from '../../base/emitter';
import { hasSettingChanged } from '../../settings/settings-store';
import type { Clock } from '../../timing/clock';
import type { NetworkPlatform } from '../network-platform';
import { formatAddress } from '../parse-address';
import { watchLocalAddresses } from '../watch-local-addresses';
import { createHostSession, type HostSession } from './host-session';
import { createInitialHostState, type GuestActivity, type JamHostState } from './host-state';
import { parseJamName, sanitizeName } from './jam-name';
import { createJamTransport } from './jam-transport';
import { createPeerId, type RandomBytesSource } from './peer-identity';
import { JAM_PORT } from './protocol-constants';
import type { JamSoundEngine } from './remote-guest';
import type { SharedStateDependencies } from './shared-state-source';

const FALLBACK_SESSION_NAME = 'Jam';

export interface JamHostDependencies extends SharedStateDependencies {
  network: NetworkPlatform;
  clock: Clock;
  getRandomBytes: RandomBytesSource;
  soundEngine: JamSoundEngine;
}

/** The session name and whether guests follow are the settings `jamSessionName` and `guestsFollowHost`. */
export interface JamHost {
  /** A valtio proxy. No note changes it. */
  state: Readonly<JamHostState>;
  /** Notifies of each note's start and end, outside React. */
  subscribeToActivity: Subscribe<GuestActivity>;
  startHosting: () => void;
  /** Sends `bye` to every guest and resets `state`. */
  stopHosting: () => void;
  /** For the background: ends the notes and closes the socket. Guests keep their channels. */
  suspendConnection: () => void;
  resumeConnection: () => void;
  /** Saves a valid name as `jamSessionName`. */
  renameSession: (input: string) => DisplayNameResult;
  removeGuest: (channel: number) => void;
  allowGuest: (removalId: number) => void;
  setGuestMuted: (channel: number, isMuted: boolean) => void;
  /** Applies to present and future guests; `setGuestMuted` can then make an exception. */
  setAllMuted: (isMuted: boolean) => void;
  /** A locked jam refuses new guests, but not one that returns after a timeout. */
  setLocked: (isLocked: boolean) => void;
}

/** Uses the network only from `startHosting` to `stopHosting`. */
export function createJamHost(dependencies: JamHostDependencies): JamHost {
  const { network, clock, getRandomBytes, settings } = dependencies;
  const state = proxy(createInitialHostState());
  const activities = createEmitter<GuestActivity>();
  const transport = createJamTransport(network, clock);
  let session: HostSession | null = null;
  let peerId = '';
  let port = JAM_PORT;
  let sessionName = readSessionName();
  let stopAdvertising: Unsubscribe | null = null;
  let stopWatchingAddresses: Unsubscribe | null = null;

  function readSessionName(): string {
    return sanitizeName(settings.getSettings().jamSessionName) || FALLBACK_SESSION_NAME;
  }

  function advertiseSession(): void {
    stopAdvertising?.();
    stopAdvertising = transport.advertise({ peerId, name: sessionName, port });
  }

  function openSocket(): void {
    state.status = 'starting';
    transport.openSocket(port, (openPort) => {
      if (openPort === null) stopServing('failed');
      else startServing(openPort);
    });
  }

  function startServing(openPort: number): void {
    port = openPort;
    state.status = 'hosting';
    session?.startHeartbeats();
    advertiseSession();
    stopWatchingAddresses = watchLocalAddresses(network, clock, (addresses) => {
      state.addresses = addresses.map((address) => formatAddress({ address, port }, JAM_PORT));
    });
  }

  function stopServing(status: 'off' | 'suspended' | 'failed'): void {
    state.status = status;
    session?.stopHeartbeats();
    stopAdvertising?.();
    stopWatchingAddresses?.();
  }

  transport.subscribeToDiscoveryFailures((hasFailed) => (state.hasDiscoveryFailed = hasFailed));
  settings.subscribe((change) => {
    if (!hasSettingChanged(change, ['jamSessionName'])) return;
    sessionName = readSessionName();
    if (state.status === 'hosting') advertiseSession();
  });

  return {
    state,
    subscribeToActivity: activities.subscribe,
    startHosting() {
      if (session) return;
      peerId = `jam-${createPeerId(getRandomBytes).slice(0, 8)}`;
      port = JAM_PORT;
      session = createHostSession({
        ...dependencies,
        peerId,
        transport,
        state,
        getSessionName: () => sessionName,
        onActivity: activities.emit,
      });
      openSocket();
    },
    stopHosting() {
      session?.endSession();
      session = null;
      stopServing('off');
      transport.closeSocket();
      Object.assign(state, createInitialHostState());
    },
    suspendConnection() {
      if (!session) return;
      stopServing('suspended');
      transport.closeSocket();
    },
    resumeConnection() {
      if (state.status === 'suspended') openSocket();
    },
    renameSession(input) {
      const result = parseJamName(input);
      if (result.isValid) settings.updateSettings({ jamSessionName: result.name });
      return result;
    },
    removeGuest: (channel) => session?.removeGuest(channel),
    allowGuest: (removalId) => session?.allowGuest(removalId),
    setGuestMuted: (channel, isMuted) => session?.setGuestMuted(channel, isMuted),
    setAllMuted: (isMuted) => session?.setAllMuted(isMuted),
    setLocked(isLocked) {
      if (session) state.isLocked = isLocked;
    },
  };
}
