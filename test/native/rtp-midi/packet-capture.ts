import type { VirtualHost } from '../network/virtual-network';
import { readJsonLines } from './process-output';

const DISCARD_PORT = 9;

const FIELDS = {
  protocols: 'frame.protocols',
  source: 'ip.src',
  destinationPort: 'udp.dstport',
  expertMessages: '_ws.expert.message',
  command: 'applemidi.command',
  clockCount: 'applemidi.count',
  name: 'applemidi.name',
  marker: 'rtp.marker',
  hasJournal: 'rtpmidi.j_flag',
  commandStatuses: 'rtpmidi.channel_status',
  commandNotes: 'rtpmidi.note',
  program: 'rtpmidi.cj_chapter_p_program',
  controllers: 'rtpmidi.cj_chapter_c_number',
  controllerValues: 'rtpmidi.cj_chapter_c_value',
  loggedNotes: 'rtpmidi.cj_chapter_n_log_note',
  loggedVelocities: 'rtpmidi.cj_chapter_n_log_velocity',
  offBitsLow: 'rtpmidi.cj_chapter_n_low',
  offBits: 'rtpmidi.cj_chapter_n_log_octet',
};

/** Every occurrence of each field, as tshark prints it. */
type DecodedPacket = Record<keyof typeof FIELDS, string[]>;

interface TsharkRecord {
  layers?: Record<string, string[]>;
}

function parseRecord({ layers = {} }: TsharkRecord) {
  const entries = Object.entries(FIELDS).map(([name, field]) => [
    name,
    layers[field.replaceAll('.', '_')] ?? [],
  ]);
  return Object.fromEntries(entries) as DecodedPacket;
}

/** Resolves when tshark on `host` is decoding the session ports' traffic with `remoteHost`. */
export async function startCapture(host: VirtualHost, remoteHost: VirtualHost) {
  // The namespace's private /run keeps the temporary capture file off the machine.
  const tshark = host.startProcess(
    ...['env', 'TMPDIR=/run', 'tshark', '-n', '-l', '-i', 'eth0', '-T', 'ek'],
    ...['-f', `udp portrange 5004-5005 or udp dst port ${DISCARD_PORT}`],
    ...Object.values(FIELDS).flatMap((field) => ['-e', field]),
  );
  const { records, waitForRecord } = readJsonLines<TsharkRecord>(tshark);

  // tshark announces the capture before it has begun, so probes show when it has.
  const probeTarget = `/dev/udp/${remoteHost.ipv4Address}/${DISCARD_PORT}`;
  const prober = host.startProcess('bash', '-c', `while sleep 0.1; do echo >${probeTarget}; done`);
  await waitForRecord((record) => record.layers);
  prober.kill();

  return {
    waitForPacket: (isMatch: (packet: DecodedPacket) => unknown) =>
      waitForRecord((record) => isMatch(parseRecord(record))),
    getPackets: () =>
      records
        .filter((record) => record.layers)
        .map(parseRecord)
        .filter((packet) => Number(packet.destinationPort) !== DISCARD_PORT),
  };
}
