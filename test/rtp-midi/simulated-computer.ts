import type { Datagram, NetworkPlatform, SocketAddress } from '../../src/network/network-platform';
import { openPortPair, type PortName } from '../../src/network/rtp-midi/port-pair';
import {
  encodeSessionPacket,
  parseSessionPacket,
  type ClockPacket,
  type ExchangePacket,
  type SessionPacket,
} from '../../src/network/rtp-midi/session-packets';
import { createMidiReceiver, type MidiReceiverOptions } from './midi-receiver';

export const COMPUTER_SSRC = 0xc0ffee;

export interface SimulatedComputerOptions extends MidiReceiverOptions {
  name: string;
  /** How it answers an invitation. The default is `OK`. */
  answer?: 'OK' | 'NO' | 'none';
  ignoresClockRequests?: boolean;
}

/** A computer with one network MIDI session. It leaves notes sounding when the session ends. */
export async function startSimulatedComputer(
  network: NetworkPlatform,
  options: SimulatedComputerOptions,
) {
  const { name } = options;
  const receiver = createMidiReceiver(options);
  const sessionPackets: SessionPacket[] = [];
  const ssrc = COMPUTER_SSRC;
  let token = 0;
  let peer: { ssrc: number; control: SocketAddress } | null = null;

  const ports = await openPortPair(network, {
    onDatagram: handleDatagram,
    onError(error) {
      throw error;
    },
  });

  function sendPacket(portName: PortName, packet: SessionPacket, control: SocketAddress) {
    const port = portName === 'control' ? control.port : control.port + 1;
    ports.sendDatagram(portName, encodeSessionPacket(packet), { ...control, port });
  }

  function sendClockPacket(count: ClockPacket['count'], timestamps: ClockPacket['timestamps']) {
    if (peer) sendPacket('data', { command: 'CK', ssrc, count, timestamps }, peer.control);
  }

  function handleClockPacket({ count, timestamps: [first, second] }: ClockPacket) {
    if (count === 0 && !options.ignoresClockRequests) sendClockPacket(1, [first, 2n, 0n]);
    if (count === 1) sendClockPacket(2, [first, second, 3n]);
  }

  function handleExchange(portName: PortName, packet: ExchangePacket, remote: SocketAddress) {
    const { answer = 'OK' } = options;
    const isAccepted = packet.command === 'OK' || (packet.command === 'IN' && answer === 'OK');
    if (isAccepted && portName === 'control' && packet.ssrc !== peer?.ssrc) {
      peer = { ssrc: packet.ssrc, control: remote };
      receiver.startStream();
    }
    if (packet.command === 'IN' && answer !== 'none') {
      const data = encodeSessionPacket({ command: answer, token: packet.token, ssrc, name });
      ports.sendDatagram(portName, data, remote);
    } else if (packet.command === 'OK' && portName === 'control') {
      sendPacket('data', { command: 'IN', token, ssrc, name }, remote);
    } else if (packet.command === 'OK') {
      sendClockPacket(0, [1n, 0n, 0n]);
    } else if (packet.command === 'BY' && packet.ssrc === peer?.ssrc) {
      peer = null;
    }
  }

  function handleDatagram(portName: PortName, { data, remote }: Datagram) {
    const packet = parseSessionPacket(data);
    if (!packet) {
      const senderSsrc = new DataView(data.buffer, data.byteOffset).getUint32(8);
      if (senderSsrc === peer?.ssrc) receiver.receivePacket(data);
      return;
    }
    sessionPackets.push(packet);
    if (packet.command !== 'CK') handleExchange(portName, packet, remote);
    else if (packet.ssrc === peer?.ssrc) handleClockPacket(packet);
  }

  const port = ports.controlPort;
  network.discovery.advertiseService({ type: 'apple-midi', name, port, txt: {} }, () => {});

  return {
    ...receiver,
    sessionPackets,
    sendDatagram: ports.sendDatagram,
    hasSession: () => peer !== null,
    sendInvitation(control: SocketAddress, invitationToken = token + 1) {
      token = invitationToken;
      sendPacket('control', { command: 'IN', token, ssrc, name }, control);
    },
    requestClockExchange: (timestamp = 1n) => sendClockPacket(0, [timestamp, 0n, 0n]),
    endSession() {
      if (peer) sendPacket('control', { command: 'BY', token, ssrc, name: '' }, peer.control);
      peer = null;
    },
  };
}
