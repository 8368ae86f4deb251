import type { DiscoveredHost } from './jam-transport';

/**
 * `reconnecting`: no packet from the host for 1.5 s, or the app is suspended.
 * `lost`: no packet from the host for 10 s. The user's own settings are restored, and the guest
 * still rejoins if the host answers.
 */
export type ConnectionStatus = 'joining' | 'joined' | 'reconnecting' | 'lost';

export type JamGuestStatus = 'off' | 'searching' | ConnectionStatus;

/** `unanswered`: no reply within 10 s of joining. `socketFailed`: no socket opened in that time. */
export type DisconnectionReason =
  'full' | 'locked' | 'removed' | 'hostLeft' | 'unanswered' | 'socketFailed';

export interface Disconnection {
  reason: DisconnectionReason;
  hostName: string;
}

export interface JamSessionSummary {
  /** The typed address until a host that was joined by address answers. */
  hostName: string;
  /** 1..8; `null` while joining. */
  channel: number | null;
  guestCount: number;
  /** One way, updated once a second; `null` while joining. */
  latencyMs: number | null;
  /** The host has muted this guest. */
  isMuted: boolean;
  /** The host's key, scale and tempo override the user's own. */
  isFollowingHost: boolean;
}

export interface JamGuestState {
  status: JamGuestStatus;
  /** In name order. Filled while searching and joining. */
  hosts: DiscoveredHost[];
  /** The search has run for 15 s and `hosts` is empty. */
  hasSearchTimedOut: boolean;
  /** The search is failing and being restarted; joining by address still works. */
  hasDiscoveryFailed: boolean;
  /** `null` while the status is `off` or `searching`. */
  session: JamSessionSummary | null;
  /** Why the last attempt or jam ended, unless the user ended it. */
  disconnection: Disconnection | null;
}
