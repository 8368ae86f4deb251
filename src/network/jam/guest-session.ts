import type { CancelTimer } from '../../timing/clock';
import type { SocketAddress } from '../network-platform';
import { createClockSync } from './clock-sync';
import { createGuestMessenger, type GuestMessengerOptions } from './guest-messenger';
import type { ConnectionStatus, DisconnectionReason, JamSessionSummary } from './guest-state';
import { createHostFollower, type HostFollowerDependencies } from './host-follower';
import type { HelloMessage } from './jam-message';
import type { ReceivedMessage } from './jam-transport';
import { isSequenceStale } from './message-header';
import { isSameAddress } from './peer-identity';
import {
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TIMEOUT_MS,
  LATENCY_UPDATE_INTERVAL_MS,
  PEER_TIMEOUT_MS,
} from './protocol-constants';
import { ANY_PORT } from './reopening-socket';

export interface GuestSessionOptions extends GuestMessengerOptions, HostFollowerDependencies {
  hostAddresses: SocketAddress[];
  /** A valtio proxy, which the session keeps current. */
  session: JamSessionSummary;
  onStatus: (status: ConnectionStatus) => void;
  /** The listener must call `endSession`. */
  onDisconnection: (reason: DisconnectionReason) => void;
}

/** The guest's side of the protocol, from its first `hello` to its `bye`. */
export interface GuestSession {
  /** Opens a socket and starts the heartbeats; the host has the whole peer timeout to answer. */
  openConnection: () => void;
  closeConnection: () => void;
  endSession: () => void;
}

export function createGuestSession(options: GuestSessionOptions): GuestSession {
  const { peerId, transport, clock, hostAddresses, session, onStatus, onDisconnection } = options;
  const clockSync = createClockSync();
  const messenger = createGuestMessenger(options, clockSync);
  const follower = createHostFollower(options);
  const unsubscribeFromMessages = transport.onMessage(handleMessage);
  let status: ConnectionStatus = 'joining';
  let hostAddress: SocketAddress | null = null;
  let port = ANY_PORT;
  let isSocketOpen = false;
  let lastSequence: number | undefined;
  let lastPacketAtMs = 0;
  let latencyUpdatedAtMs = -Infinity;
  let cancelHeartbeats: CancelTimer | null = null;

  function setStatus(nextStatus: ConnectionStatus): void {
    if (nextStatus === status) return;
    status = nextStatus;
    onStatus(status);
  }

  function stopFollowing(): void {
    follower.stopFollowing();
    session.isFollowingHost = false;
  }

  function runHeartbeat(): void {
    const idleDurationMs = clock.getTimeMs() - lastPacketAtMs;
    if (idleDurationMs >= PEER_TIMEOUT_MS) {
      if (status === 'joining') {
        return onDisconnection(isSocketOpen ? 'unanswered' : 'socketFailed');
      }
      stopFollowing();
      setStatus('lost');
    } else if (idleDurationMs >= HEARTBEAT_TIMEOUT_MS && status === 'joined') {
      setStatus('reconnecting');
    }
    messenger.sendHello();
  }

  function handleMessage({ message, remote, receivedAtMs }: ReceivedMessage): void {
    // `peerId` is sent only to the host.
    if (message.recipientId !== peerId) return;
    const isFromHost = hostAddress === null || isSameAddress(remote, hostAddress);
    if (message.t === 'hello') {
      const isInSequence = isFromHost && !isSequenceStale(message.seq, lastSequence);
      // While not joined, the host may answer from another address, or with a restarted `seq`.
      if (isInSequence || status !== 'joined') handleHello(message, remote, receivedAtMs);
    } else if (isFromHost && message.t === 'bye') {
      onDisconnection('hostLeft');
    } else if (isFromHost && message.t === 'kick' && message.reason !== 'timeout') {
      // After a timeout, the next heartbeat reclaims the channel.
      onDisconnection(message.reason ?? 'removed');
    }
  }

  function handleHello(hello: HelloMessage, remote: SocketAddress, receivedAtMs: number): void {
    hostAddress = remote;
    lastSequence = hello.seq;
    lastPacketAtMs = clock.getTimeMs();
    transport.connect({ addresses: [remote] });
    clockSync.recordHello(hello, receivedAtMs);
    updateSummary(hello);

    const offsetMs = clockSync.getOffsetMs();
    if (hello.sharedState && offsetMs !== null) {
      follower.followHost(hello.sharedState, offsetMs);
      session.isFollowingHost = true;
    } else {
      stopFollowing();
    }
    messenger.attachOutput();
    setStatus('joined');
  }

  function updateSummary({ name, ch, guestCount, isMuted }: HelloMessage): void {
    session.hostName = name || session.hostName;
    session.channel = ch ?? null;
    session.guestCount = guestCount ?? 1;
    session.isMuted = isMuted ?? false;
    if (clock.getTimeMs() - latencyUpdatedAtMs < LATENCY_UPDATE_INTERVAL_MS) return;
    latencyUpdatedAtMs = clock.getTimeMs();
    session.latencyMs = clockSync.getLatencyMs();
  }

  function handlePort(openPort: number | null): void {
    isSocketOpen = openPort !== null;
    port = openPort ?? port;
    if (isSocketOpen) messenger.sendHello();
    else if (status === 'joined') setStatus('reconnecting');
  }

  function closeSocket(): void {
    cancelHeartbeats?.();
    cancelHeartbeats = null;
    isSocketOpen = false;
    transport.closeSocket();
  }

  transport.connect({ addresses: hostAddresses });
  return {
    openConnection() {
      if (cancelHeartbeats) return;
      lastPacketAtMs = clock.getTimeMs();
      cancelHeartbeats = clock.startInterval(runHeartbeat, HEARTBEAT_INTERVAL_MS);
      transport.openSocket(port, handlePort);
    },
    closeConnection() {
      messenger.detachOutput();
      closeSocket();
      if (status === 'joined') setStatus('reconnecting');
    },
    endSession() {
      unsubscribeFromMessages();
      messenger.detachOutput();
      messenger.sendBye();
      closeSocket();
      stopFollowing();
    },
  };
}
