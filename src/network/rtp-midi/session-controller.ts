import type { Datagram } from '../network-platform';
import type { DiscoveredComputer, MidiConnection } from './midi-sender-types';
import type { PortName } from './port-pair';
import { createSession, type ReceivedPacket, type Session } from './session';
import { createRandomUint32, type SessionContext } from './session-context';
import { encodeSessionPacket, parseSessionPacket, type ExchangePacket } from './session-packets';

/** Keeps at most one session, and decides which invitations to accept. */
interface SessionController {
  handleDatagram: (portName: PortName, datagram: Datagram) => void;
  inviteComputer: (computer: DiscoveredComputer) => void;
  /** The computer of the current session or, if that has ended, of the last. */
  getLastComputer: () => DiscoveredComputer | null;
  /** Resolves when every ended session has sent its last packet. It reports no connection. */
  endSession: () => Promise<void>;
}

export function createSessionController(
  context: SessionContext,
  onConnection: (connection: MidiConnection) => void,
): SessionController {
  let session: Session | null = null;
  let lastSession: Session | null = null;
  let isPeerLost = false;
  let draining = Promise.resolve();

  function endSession(): Promise<void> {
    const ending = session?.endSession();
    session = null;
    draining = draining.then(() => ending);
    return draining;
  }

  function startSession(computer: DiscoveredComputer): Session {
    void endSession();
    session = createSession(context, computer, {
      onConnection(connection) {
        isPeerLost = connection.status === 'lost';
        onConnection(connection);
      },
      onEnded(connection) {
        session = null;
        onConnection(connection);
      },
    });
    lastSession = session;
    return session;
  }

  function rejectInvitation({ packet, portName, remote }: ReceivedPacket<ExchangePacket>): void {
    const ssrc = createRandomUint32(context.random);
    const data = encodeSessionPacket({ command: 'NO', token: packet.token, ssrc, name: '' });
    context.sendDatagram(portName, data, remote);
  }

  function handleInvitation(invitation: ReceivedPacket<ExchangePacket>): void {
    const { packet, portName, remote } = invitation;
    if (portName === 'data' || session?.isOwnPacket(packet)) return rejectInvitation(invitation);

    if (session && isSameComputer(session.getComputer(), invitation)) {
      session.abandonSession();
      session = null;
    }
    if (session && !isPeerLost) return rejectInvitation(invitation);

    const computer = { name: remote.address, addresses: [remote.address], port: remote.port };
    startSession(computer).acceptInvitation(invitation);
  }

  return {
    handleDatagram(portName, { data, remote, receivedAtMs }) {
      const packet = parseSessionPacket(data);
      if (!packet || session?.handlePacket({ packet, portName, remote, receivedAtMs })) return;
      if (packet.command === 'IN') handleInvitation({ packet, portName, remote, receivedAtMs });
    },
    inviteComputer: (computer) => startSession(computer).sendInvitation(),
    getLastComputer: () => lastSession?.getComputer() ?? null,
    endSession,
  };
}

/** A program that restarts can invite from another port, but keeps its name. */
function isSameComputer(
  computer: DiscoveredComputer,
  { packet, remote }: ReceivedPacket<ExchangePacket>,
): boolean {
  return (
    computer.addresses.includes(remote.address) &&
    (computer.port === remote.port || computer.name === packet.name)
  );
}
