/** `failed`: the socket has failed or could not be opened, and is retried each second. */
export type JamHostStatus = 'off' | 'starting' | 'hosting' | 'suspended' | 'failed';

export interface GuestSummary {
  /** 1..8. It identifies the guest in `JamHost`'s functions. */
  channel: number;
  name: string;
  /** General MIDI program, 0..127. */
  instrumentPreset: number;
  /** One way, updated once a second; `null` until measured, and for a client that echoes no clock. */
  latencyMs: number | null;
  isMuted: boolean;
  /** `false` while its heartbeats are missing. It leaves the list after 10 s. */
  isReachable: boolean;
}

export interface RemovedGuest {
  removalId: number;
  name: string;
}

export interface JamHostState {
  status: JamHostStatus;
  /** What a guest types to join, with the port unless it is the default. Empty with no network. */
  addresses: string[];
  /** Guests cannot find the jam in their list, but can join by address. */
  hasDiscoveryFailed: boolean;
  /** In channel order. */
  guests: GuestSummary[];
  /** They cannot join until `allowGuest` or the end of the jam. */
  removedGuests: RemovedGuest[];
  isLocked: boolean;
  /** The last value passed to `setAllMuted`. A new guest starts with it. */
  isMuteAllOn: boolean;
}

export interface GuestActivity {
  channel: number;
  /** The notes that the guest holds or has scheduled, whether or not it is muted. */
  noteCount: number;
}

export function createInitialHostState(): JamHostState {
  return {
    status: 'off',
    addresses: [],
    hasDiscoveryFailed: false,
    guests: [],
    removedGuests: [],
    isLocked: false,
    isMuteAllOn: false,
  };
}
