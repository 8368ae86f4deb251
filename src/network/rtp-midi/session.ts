import { getElement } from '../../base/get-element';
import type { CancelTimer } from '../../timing/clock';
import type { SocketAddress } from '../network-platform';
import { startDataLink, type DataLink } from './data-link';
import type { DiscoveredComputer, MidiConnection } from './midi-sender-types';
import type { PortName } from './port-pair';
import { createRandomUint32, type SessionContext } from './session-context';
import { encodeSessionPacket, type ExchangePacket, type SessionPacket } from './session-packets';

const INVITATION_INTERVAL_MS = 1000;
const MAX_INVITATION_COUNT = 12;

export interface ReceivedPacket<Packet = SessionPacket> {
  packet: Packet;
  portName: PortName;
  remote: SocketAddress;
  receivedAtMs: number;
}

/** One session with one computer, from the first invitation to `BY`. */
export interface Session {
  /** Once the computer has answered: its own name, and the address that it answered from. */
  getComputer: () => DiscoveredComputer;
  /** `true` for this session's own invitation, which returns if it is sent to this device. */
  isOwnPacket: (packet: SessionPacket) => boolean;
  /** Takes the initiator's role. */
  sendInvitation: () => void;
  /** Takes the responder's role. */
  acceptInvitation: (invitation: ReceivedPacket<ExchangePacket>) => void;
  /** Returns `false`, and does nothing, if the packet does not belong to this session. */
  handlePacket: (received: ReceivedPacket) => boolean;
  /** Ends the notes, then sends `BY` and resolves. */
  endSession: () => Promise<void>;
  /** Ends the notes without `BY`, for a peer that has already left the session. */
  abandonSession: () => void;
}

interface SessionHandlers {
  onConnection: (connection: MidiConnection) => void;
  /** The session has ended by itself, and `connection` says why. */
  onEnded: (connection: MidiConnection) => void;
}

export function createSession(
  context: SessionContext,
  initialComputer: DiscoveredComputer,
  handlers: SessionHandlers,
): Session {
  const { clock } = context;
  // Each session has its own SSRC, so that the `BY` of one cannot end the next.
  const localSsrc = createRandomUint32(context.random);
  let token = createRandomUint32(context.random);
  let computer = initialComputer;
  let peer: { ssrc: number; control: SocketAddress } | null = null;
  /** The port on which this device awaits an answer to its own invitation. */
  let invitedPortName: PortName | null = null;
  let cancelHandshakeTimer: CancelTimer | null = null;
  let link: DataLink | null = null;

  function sendExchange(
    portName: PortName,
    fields: Pick<ExchangePacket, 'command' | 'token'>,
    remote: SocketAddress,
  ): void {
    const name = fields.command === 'BY' ? '' : context.getLocalName();
    const data = encodeSessionPacket({ ...fields, ssrc: localSsrc, name });
    context.sendDatagram(portName, data, remote);
  }

  function setHandshakeTimer(callback: () => void, delayMs: number): void {
    cancelHandshakeTimer?.();
    cancelHandshakeTimer = clock.startTimeout(callback, delayMs);
  }

  function setPeer({ packet, remote }: ReceivedPacket<ExchangePacket>): void {
    peer = { ssrc: packet.ssrc, control: remote };
    computer = {
      name: packet.name || computer.name,
      addresses: [remote.address],
      port: remote.port,
    };
    handlers.onConnection({ status: 'connecting', peerName: computer.name });
  }

  function repeatInvitation(portName: PortName, attemptIndex: number): void {
    if (attemptIndex === MAX_INVITATION_COUNT) return failSession('unanswered');
    invitedPortName = portName;
    const address = getElement(computer.addresses, attemptIndex % computer.addresses.length);
    const port = portName === 'control' ? computer.port : computer.port + 1;
    sendExchange(portName, { command: 'IN', token }, { address, port });
    setHandshakeTimer(() => repeatInvitation(portName, attemptIndex + 1), INVITATION_INTERVAL_MS);
  }

  function startLink(remote: SocketAddress): void {
    cancelHandshakeTimer?.();
    invitedPortName = null;
    let hasConnected = false;
    link = startDataLink(context, {
      ssrc: localSsrc,
      remote,
      onLatency(latencyMs) {
        hasConnected = true;
        handlers.onConnection({ status: 'connected', peerName: computer.name, latencyMs });
      },
      onTimeout() {
        if (hasConnected) handlers.onConnection({ status: 'lost', peerName: computer.name });
        else failSession('unanswered');
      },
    });
  }

  function handleAnswer(answer: ReceivedPacket<ExchangePacket>): boolean {
    if (answer.portName !== invitedPortName || answer.packet.token !== token) return false;
    if (answer.packet.command === 'NO') {
      failSession('refused');
    } else if (answer.portName === 'data') {
      startLink(answer.remote);
    } else {
      setPeer(answer);
      repeatInvitation('data', 0);
    }
    return true;
  }

  function handlePacket(received: ReceivedPacket): boolean {
    const { packet, portName, remote } = received;
    if (packet.command === 'OK' || packet.command === 'NO') {
      return handleAnswer({ ...received, packet });
    }
    if (packet.ssrc !== peer?.ssrc || remote.address !== peer.control.address) return false;

    if (packet.command === 'CK') {
      link?.handleClockPacket(packet, received.receivedAtMs);
    } else if (packet.command === 'BY') {
      abandonSession();
      handlers.onEnded(
        link ? { status: 'waiting' } : { status: 'refused', peerName: computer.name },
      );
    } else {
      if (portName === 'control' && packet.token !== token) return false;
      sendExchange(portName, { command: 'OK', token: packet.token }, remote);
      if (portName === 'data' && !link) startLink(remote);
    }
    return true;
  }

  function sendBye(): void {
    if (peer) sendExchange('control', { command: 'BY', token }, peer.control);
  }

  function abandonSession(): void {
    cancelHandshakeTimer?.();
    link?.closeLink();
  }

  function failSession(status: 'refused' | 'unanswered'): void {
    abandonSession();
    sendBye();
    handlers.onEnded({ status, peerName: computer.name });
  }

  return {
    getComputer: () => computer,
    isOwnPacket: (packet) => packet.ssrc === localSsrc,
    sendInvitation() {
      handlers.onConnection({ status: 'connecting', peerName: computer.name });
      repeatInvitation('control', 0);
    },
    acceptInvitation(invitation) {
      token = invitation.packet.token;
      setPeer(invitation);
      sendExchange('control', { command: 'OK', token }, invitation.remote);
      const timeoutMs = MAX_INVITATION_COUNT * INVITATION_INTERVAL_MS;
      setHandshakeTimer(() => failSession('unanswered'), timeoutMs);
    },
    handlePacket,
    endSession: () =>
      new Promise((resolve) => {
        function finishSession(): void {
          sendBye();
          resolve();
        }
        cancelHandshakeTimer?.();
        if (link) link.drainLink(finishSession);
        else finishSession();
      }),
    abandonSession,
  };
}
