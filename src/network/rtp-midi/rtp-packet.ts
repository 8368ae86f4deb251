import { encodeMidiCommand, type MidiCommand } from './midi-commands';

const RTP_HEADER_LENGTH = 12;
const RTP_VERSION_2 = 0x80;
/** The marker bit stays 0, against RFC 6295: macOS and rtpMIDI otherwise ignore the commands. */
const PAYLOAD_TYPE = 0x61;
const HAS_LONG_HEADER = 0x80;
const HAS_JOURNAL = 0x40;
const MAX_SHORT_LIST_LENGTH = 15;
const ZERO_DELTA_TIME = 0;

interface RtpPacket {
  /** Written modulo 2^16. */
  sequenceNumber: number;
  /** Written modulo 2^32. It is the time of every command. */
  timestamp: number;
  ssrc: number;
  commands: MidiCommand[];
  journal: number[];
}

export function encodeRtpPacket(packet: RtpPacket): Uint8Array {
  const payload = [...encodeCommandSection(packet.commands), ...packet.journal];
  const data = new Uint8Array(RTP_HEADER_LENGTH + payload.length);
  const view = new DataView(data.buffer);
  view.setUint8(0, RTP_VERSION_2);
  view.setUint8(1, PAYLOAD_TYPE);
  view.setUint16(2, packet.sequenceNumber);
  view.setUint32(4, packet.timestamp);
  view.setUint32(8, packet.ssrc);
  data.set(payload, RTP_HEADER_LENGTH);
  return data;
}

function encodeCommandSection(commands: MidiCommand[]): number[] {
  // The first command has no delta time.
  const list = commands
    .flatMap((command) => [ZERO_DELTA_TIME, ...encodeMidiCommand(command)])
    .slice(1);
  if (list.length <= MAX_SHORT_LIST_LENGTH) return [HAS_JOURNAL | list.length, ...list];
  return [HAS_LONG_HEADER | HAS_JOURNAL | (list.length >> 8), list.length & 0xff, ...list];
}
