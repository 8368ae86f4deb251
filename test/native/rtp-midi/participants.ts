import type { MidiSenderState } from '../../../src/network/rtp-midi/midi-sender-types';
import { waitUntil } from '../../contracts/socket-recorder';
import type { VirtualHost } from '../network/virtual-network';
import { readJsonLines } from './process-output';

type PeerEvent =
  { type: 'ready' } | { type: 'midi'; hex: string } | { type: 'ended'; peerName: string };

function startScript(host: VirtualHost, scriptPath: string, ...args: string[]) {
  return host.startProcess(process.execPath, '--import=tsx', scriptPath, ...args);
}

export async function startSender(host: VirtualHost) {
  const child = startScript(host, require.resolve('./sender-process.ts'));
  const { waitForRecord: waitForState } = readJsonLines<MidiSenderState>(child);
  await waitForState((state) => state.connection.status === 'waiting');

  return {
    waitForState,
    waitForConnection: async () =>
      (await waitForState((state) => state.connection.status === 'connected')).connection,
    /** Each request is a handler's name and its arguments. */
    sendRequests(...requests: [string, ...unknown[]][]) {
      child.stdin.write(`${JSON.stringify(requests)}\n`);
    },
  };
}

export async function startPeer(host: VirtualHost, ipVersion: 4 | 6 = 4) {
  const child = startScript(host, require.resolve('./peer-process.ts'), String(ipVersion));
  const { records, waitForRecord } = readJsonLines<PeerEvent>(child);
  await waitForRecord((event) => event.type === 'ready');

  const getMessages = () => records.flatMap((event) => (event.type === 'midi' ? [event.hex] : []));

  return {
    sendInvitation(address: string) {
      child.stdin.write(`${JSON.stringify({ address, port: 5004 })}\n`);
    },
    getMessages,
    /** Resolves with every MIDI message so far, once there are at least `count`. */
    async waitForMessages(count: number) {
      await waitUntil(() => getMessages().length >= count);
      return getMessages();
    },
    waitForSessionEnd: () => waitForRecord((event) => event.type === 'ended'),
  };
}
