import type { AddressResult } from '../parse-address';

export interface DiscoveredComputer {
  /** The service instance name, which is unique on the network. */
  name: string;
  /** IPv4 first; never empty. */
  addresses: readonly string[];
  port: number;
}

/** `peerName` is the computer's own name or, until it has answered, its listed name or address. */
export type MidiConnection =
  /** The ports are being opened, or are closed because the sender is suspended or stopped. */
  | { status: 'closed' }
  /** The ports could not be opened, or failed. `reason` is technical. It is retried every 2 s. */
  | { status: 'failed'; reason: string }
  /** No session: a computer can invite this device, or the user can pick one. */
  | { status: 'waiting' }
  | { status: 'connecting'; peerName: string }
  /** `latencyMs` is half the last round trip. */
  | { status: 'connected'; peerName: string; latencyMs: number }
  /**
   * `refused`: the computer rejected the invitation. `unanswered`: it never replied. `lost`: it
   * stopped replying during a session, which resumes if it replies again. Invitations are still
   * accepted, as in `waiting`.
   */
  | { status: 'refused' | 'unanswered' | 'lost'; peerName: string };

export interface MidiSenderState {
  /** The name under which computers list this device. */
  deviceName: string;
  /** This device's IPv4 addresses, to type on the computer. Empty without a network. */
  addresses: readonly string[];
  /** This device's control port; `null` while the ports are closed. */
  port: number | null;
  /** Sorted by name, without this device. */
  computers: readonly DiscoveredComputer[];
  /** Advertising or browsing is failing, and is being retried. Addresses still work. */
  hasDiscoveryFailed: boolean;
  connection: MidiConnection;
}

/** Sends what this device plays to one computer over RTP-MIDI. */
export interface MidiSender {
  /** A valtio proxy. */
  state: Readonly<MidiSenderState>;
  /** Ends the current session, if any, and invites `computer`. */
  connectToComputer: (computer: DiscoveredComputer) => void;
  /** As `connectToComputer`, for an address as the user typed it. The port defaults to 5004. */
  connectToAddress: (input: string) => AddressResult;
  /** After `refused`, `unanswered` or `lost`, invites that computer again; after `failed`, reopens. */
  retryConnection: () => void;
  /** Ends the session, cancels an invitation or dismisses a failure, and returns to `waiting`. */
  disconnectPeer: () => void;
  /** On entering the background: ends the notes and the session, and closes the ports. */
  suspendSender: () => void;
  /** On return to the foreground: reopens the ports and invites the computer that was connected. */
  resumeSender: () => void;
  /** Ends the notes and the session permanently. It resolves when the ports close, after 250 ms. */
  stopSender: () => Promise<void>;
}
