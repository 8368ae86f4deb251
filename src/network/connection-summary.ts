import type { Snapshot } from 'valtio/vanilla';
import type { ConnectionMode } from '../settings/settings-schema';
import { formatGuestCount } from './connection-messages';
import type { JamGuestState } from './jam/guest-state';
import type { JamHostState } from './jam/host-state';
import type { MidiConnection } from './rtp-midi/midi-sender-types';

export interface ConnectionSummary {
  activity: 'off' | 'searching' | 'advertising' | 'jam' | 'muted' | 'midi';
  health: 'idle' | 'pending' | 'connected' | 'impaired';
  guestCount?: number;
  /** For a screen reader. */
  description: string;
}

interface ConnectionSnapshots {
  mode: ConnectionMode;
  guest: Snapshot<JamGuestState>;
  host: Snapshot<JamHostState>;
  midiConnection: MidiConnection | undefined;
}

function summarizeGuest({ status, session }: Snapshot<JamGuestState>): ConnectionSummary {
  if (!session || status === 'joining') {
    return { activity: 'searching', health: 'pending', description: 'looking for a jam' };
  }
  const { hostName } = session;
  if (status !== 'joined') {
    return { activity: 'jam', health: 'impaired', description: `reconnecting to ${hostName}` };
  }
  if (session.isMuted) {
    return { activity: 'muted', health: 'impaired', description: `muted in ${hostName}` };
  }
  const { guestCount } = session;
  const description = `in ${hostName}, ${formatGuestCount(guestCount)}`;
  return { activity: 'jam', health: 'connected', guestCount, description };
}

function summarizeHost({ status, guests }: Snapshot<JamHostState>): ConnectionSummary {
  if (status === 'failed') {
    return { activity: 'advertising', health: 'impaired', description: 'the jam is offline' };
  }
  const guestCount = guests.length;
  if (guestCount === 0) {
    return { activity: 'advertising', health: 'pending', description: 'waiting for guests' };
  }
  const description = `hosting ${formatGuestCount(guestCount)}`;
  return { activity: 'jam', health: 'connected', guestCount, description };
}

function summarizeMidi(connection: MidiConnection | undefined): ConnectionSummary {
  switch (connection?.status) {
    case 'connected':
      return {
        activity: 'midi',
        health: 'connected',
        description: `sending MIDI to ${connection.peerName}`,
      };
    case 'failed':
    case 'refused':
    case 'unanswered':
    case 'lost':
      return { activity: 'midi', health: 'impaired', description: 'can’t reach the computer' };
    default:
      return { activity: 'midi', health: 'pending', description: 'waiting for a computer' };
  }
}

/** Reduces the running mode's state to what an indicator shows. */
export function summarizeConnection(snapshots: ConnectionSnapshots): ConnectionSummary {
  switch (snapshots.mode) {
    case 'off':
      return { activity: 'off', health: 'idle', description: 'off' };
    case 'join':
      return summarizeGuest(snapshots.guest);
    case 'host':
      return summarizeHost(snapshots.host);
    case 'midi':
      return summarizeMidi(snapshots.midiConnection);
  }
}
