import { sanitizePeerName } from './names';

// The layouts are those of Apple's "MIDI Network Driver Protocol".

const SIGNATURE = 0xffff;
const PROTOCOL_VERSION = 2;
const EXCHANGE_HEADER_LENGTH = 16;
const CLOCK_PACKET_LENGTH = 36;
/** Above any real name; it bounds the work on an oversize packet. */
const MAX_PACKET_LENGTH = 1500;

/** Invitation, accepted, rejected and end of session. */
const EXCHANGE_COMMANDS = ['IN', 'OK', 'NO', 'BY'] as const;

export interface ExchangePacket {
  command: (typeof EXCHANGE_COMMANDS)[number];
  /** Chosen by the initiator, and echoed by the responder. */
  token: number;
  /** The sender's synchronisation source identifier. */
  ssrc: number;
  /** Empty if omitted. */
  name: string;
}

export interface ClockPacket {
  command: 'CK';
  ssrc: number;
  /** The step of the exchange, which is also the index of the sender's timestamp. */
  count: 0 | 1 | 2;
  timestamps: [bigint, bigint, bigint];
}

export type SessionPacket = ExchangePacket | ClockPacket;

/** Returns `null` for malformed data and for what the sender ignores: MIDI, `RS` and `RL`. */
export function parseSessionPacket(data: Uint8Array): SessionPacket | null {
  if (data.length < EXCHANGE_HEADER_LENGTH || data.length > MAX_PACKET_LENGTH) return null;
  const view = new DataView(data.buffer, data.byteOffset, data.byteLength);
  if (view.getUint16(0) !== SIGNATURE) return null;

  const commandText = String.fromCharCode(view.getUint8(2), view.getUint8(3));
  if (commandText === 'CK') return parseClockPacket(view);

  const command = EXCHANGE_COMMANDS.find((candidate) => candidate === commandText);
  if (!command || view.getUint32(4) !== PROTOCOL_VERSION) return null;
  const [name = ''] = new TextDecoder().decode(data.subarray(EXCHANGE_HEADER_LENGTH)).split('\0');
  return {
    command,
    token: view.getUint32(8),
    ssrc: view.getUint32(12),
    name: sanitizePeerName(name),
  };
}

function parseClockPacket(view: DataView): ClockPacket | null {
  if (view.byteLength < CLOCK_PACKET_LENGTH) return null;
  const count = view.getUint8(8);
  if (count !== 0 && count !== 1 && count !== 2) return null;
  return {
    command: 'CK',
    ssrc: view.getUint32(4),
    count,
    timestamps: [view.getBigUint64(12), view.getBigUint64(20), view.getBigUint64(28)],
  };
}

export function encodeSessionPacket(packet: SessionPacket): Uint8Array {
  const data = packet.command === 'CK' ? encodeClockFields(packet) : encodeExchangeFields(packet);
  new DataView(data.buffer).setUint16(0, SIGNATURE);
  data.set(new TextEncoder().encode(packet.command), 2);
  return data;
}

function encodeExchangeFields({ token, ssrc, name }: ExchangePacket): Uint8Array {
  const nameOctets = new TextEncoder().encode(name === '' ? '' : `${name}\0`);
  const data = new Uint8Array(EXCHANGE_HEADER_LENGTH + nameOctets.length);
  const view = new DataView(data.buffer);
  view.setUint32(4, PROTOCOL_VERSION);
  view.setUint32(8, token);
  view.setUint32(12, ssrc);
  data.set(nameOctets, EXCHANGE_HEADER_LENGTH);
  return data;
}

function encodeClockFields({ ssrc, count, timestamps }: ClockPacket): Uint8Array {
  const data = new Uint8Array(CLOCK_PACKET_LENGTH);
  const view = new DataView(data.buffer);
  view.setUint32(4, ssrc);
  view.setUint8(8, count);
  timestamps.forEach((timestamp, index) => view.setBigUint64(12 + index * 8, timestamp));
  return data;
}
