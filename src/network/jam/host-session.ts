import { LOCAL_CHANNEL } from '../../midi/events';
import type { CancelTimer } from '../../timing/clock';
import type { SocketAddress } from '../network-platform';
import { createGuestRoster } from './guest-roster';
import type { JamHostState } from './host-state';
import type { HelloMessage, KickReason } from './jam-message';
import type { JamTransport, ReceivedMessage } from './jam-transport';
import { createHeaderFactory, isSequenceStale } from './message-header';
import { isFullLengthPeerId, isSameAddress } from './peer-identity';
import { HEARTBEAT_INTERVAL_MS, PEER_TIMEOUT_MS } from './protocol-constants';
import { createRateLimiter } from './rate-limiter';
import type { RemoteGuest, RemoteGuestDependencies } from './remote-guest';
import { createRepeater } from './repeater';
import { watchSharedState, type SharedStateDependencies } from './shared-state-source';

/** Per IP address. It bounds the renders, loads and replies that a non-member can cause. */
const JOIN_RATE_LIMIT = { maxCount: 20, windowMs: 1000 };

export interface HostSessionOptions extends RemoteGuestDependencies, SharedStateDependencies {
  peerId: string;
  transport: JamTransport;
  state: JamHostState;
  getSessionName: () => string;
}

/** The host's side of the protocol, for one jam. */
export interface HostSession {
  removeGuest: (channel: number) => void;
  allowGuest: (removalId: number) => void;
  setGuestMuted: (channel: number, isMuted: boolean) => void;
  setAllMuted: (isMuted: boolean) => void;
  /** The socket is open: guests have the whole peer timeout to answer. */
  startHeartbeats: () => void;
  /** The socket is closed: notes end, and guests keep their channels however long that lasts. */
  stopHeartbeats: () => void;
  endSession: () => void;
}

export function createHostSession(options: HostSessionOptions): HostSession {
  const { peerId, transport, clock, state, getSessionName } = options;
  const createHeader = createHeaderFactory(peerId, clock);
  const roster = createGuestRoster(options, state);
  const joinLimiter = createRateLimiter(clock, JOIN_RATE_LIMIT);
  const repeater = createRepeater(clock, broadcastHello);
  const sharedStateSource = watchSharedState(options, publishChange);
  const unsubscribeFromMessages = transport.onMessage(handleMessage);
  let cancelHeartbeats: CancelTimer | null = null;

  function sendHello(guest: RemoteGuest): void {
    const hello: HelloMessage = {
      t: 'hello',
      ...createHeader(guest.summary.channel),
      recipientId: guest.peerId,
      name: getSessionName(),
      guestCount: roster.guests.size,
      isMuted: guest.summary.isMuted,
      echo: guest.clockSync.getEcho(),
      sharedState: sharedStateSource.getSharedState(),
    };
    transport.send(hello, guest.address);
  }

  function sendKick(recipientId: string, address: SocketAddress, reason: KickReason): void {
    transport.send({ t: 'kick', ...createHeader(LOCAL_CHANNEL), recipientId, reason }, address);
  }

  function broadcastHello(): void {
    roster.guests.forEach(sendHello);
  }

  function publishChange(): void {
    broadcastHello();
    repeater.scheduleRepeats();
  }

  function kickGuest(guest: RemoteGuest, reason: 'removed' | 'timeout'): void {
    roster.dropGuest(guest, reason);
    sendKick(guest.peerId, guest.address, reason);
  }

  function runHeartbeat(): void {
    for (const guest of roster.guests.values()) {
      if (clock.getTimeMs() - guest.lastPacketAtMs >= PEER_TIMEOUT_MS) kickGuest(guest, 'timeout');
      else guest.updateStatus();
    }
    broadcastHello();
  }

  function handleMessage(received: ReceivedMessage): void {
    const { message } = received;
    // Only a host addresses a message, so one host never admits another.
    if (message.t === 'kick' || message.recipientId !== undefined) return;
    const guest = roster.guests.get(message.from);
    if (guest) handleGuestMessage(guest, received);
    else if (message.t === 'hello') handleJoinRequest(message, received);
  }

  function handleJoinRequest(hello: HelloMessage, received: ReceivedMessage): void {
    if (!joinLimiter.tryAcquire(received.remote.address)) return;
    const admission = roster.admitGuest(hello, received.remote);
    if (admission.result === 'refused') sendKick(hello.from, received.remote, admission.reason);
    if (admission.result !== 'admitted') return;
    handleGuestMessage(admission.guest, received);
    sendHello(admission.guest);
  }

  function handleGuestMessage(guest: RemoteGuest, received: ReceivedMessage): void {
    const { message, remote, receivedAtMs } = received;
    if (isSameAddress(remote, guest.address)) {
      if (isSequenceStale(message.seq, guest.lastSequence)) return;
    } else if (message.t === 'hello' && isFullLengthPeerId(guest.peerId)) {
      guest.address = remote;
    } else {
      return;
    }
    guest.lastSequence = message.seq;
    guest.lastPacketAtMs = clock.getTimeMs();
    if (message.t === 'bye') roster.dropGuest(guest, 'left');
    else if (message.t !== 'kick') guest.applyMessage(message, receivedAtMs);
  }

  function stopHeartbeats(): void {
    cancelHeartbeats?.();
    repeater.cancelRepeats();
    roster.guests.forEach((guest) => guest.releaseNotes());
  }

  return {
    removeGuest(channel) {
      const guest = roster.findGuestOnChannel(channel);
      if (guest) kickGuest(guest, 'removed');
    },
    allowGuest: roster.allowGuest,
    setGuestMuted: (channel, isMuted) => roster.findGuestOnChannel(channel)?.setMuted(isMuted),
    setAllMuted: roster.setAllMuted,
    startHeartbeats() {
      cancelHeartbeats?.();
      roster.guests.forEach((guest) => (guest.lastPacketAtMs = clock.getTimeMs()));
      cancelHeartbeats = clock.startInterval(runHeartbeat, HEARTBEAT_INTERVAL_MS);
    },
    stopHeartbeats,
    endSession() {
      sharedStateSource.stopWatching();
      unsubscribeFromMessages();
      stopHeartbeats();
      for (const guest of roster.guests.values()) {
        const header = createHeader(LOCAL_CHANNEL);
        transport.send({ t: 'bye', ...header, recipientId: guest.peerId }, guest.address);
        roster.dropGuest(guest, 'left');
      }
    },
  };
}
