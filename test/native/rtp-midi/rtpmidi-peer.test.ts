import { DRAIN_DURATION_MS } from '../../../src/network/rtp-midi/data-link';
import { createVirtualNetwork } from '../network/virtual-network';
import { startPeer, startSender } from './participants';

let network;
let phoneHost;
let computerHost;

beforeEach(async () => {
  network = await createVirtualNetwork();
  phoneHost = await network.addHost();
  computerHost = await network.addHost();
});
afterEach(() => network.destroy());

const CONNECTIONS = {
  'invites over IPv4': {
    ipVersion: 4,
    sendInvitation: (_sender, peer) => peer.sendInvitation(phoneHost.ipv4Address),
  },
  'is invited over IPv4': {
    ipVersion: 4,
    sendInvitation: (sender) => sender.sendRequests(['connectToAddress', computerHost.ipv4Address]),
  },
  'invites over link-local IPv6': {
    ipVersion: 6,
    sendInvitation: (_sender, peer) => peer.sendInvitation(phoneHost.linkLocalAddress),
  },
  'is invited over link-local IPv6': {
    ipVersion: 6,
    sendInvitation: (sender) =>
      sender.sendRequests(['connectToAddress', computerHost.linkLocalAddress]),
  },
};

async function connectPeer({ ipVersion, sendInvitation }) {
  const [sender, peer] = await Promise.all([
    startSender(phoneHost),
    startPeer(computerHost, ipVersion),
  ]);
  sendInvitation(sender, peer);
  expect(await sender.waitForConnection()).toMatchObject({
    peerName: 'Studio',
    latencyMs: expect.any(Number),
  });
  return { sender, peer };
}

describe.each(Object.entries(CONNECTIONS))('rtpmidi %s', (_name, connection) => {
  test('and receives what was played', async () => {
    const { sender, peer } = await connectPeer(connection);

    sender.sendRequests(
      ['setProgram', 0x18],
      ['setModulation', 0x5a],
      ['pressNote', 0x48, 0x40],
      ['releaseNote', 0x48],
      ...[0x30, 0x34, 0x37, 0x3b].map((note) => ['pressNote', note, 0x64]),
      ['scheduleNote', 0x3c, 0, 45],
      ['scheduleNote', 0x40, 50, 45],
      ['advanceByMs', 100],
      ['stopSender'],
      ['advanceByMs', DRAIN_DURATION_MS - 1],
    );

    const expectedMessages = [
      ...['b0 7b 00', 'b0 7b 00', 'c0 00', 'b0 01 00'],
      ...['c0 18', 'b0 01 5a', '90 48 40', '80 48 40'],
      ...['90 30 64', '90 34 64', '90 37 64', '90 3b 64'],
      ...['90 3c 64', '80 3c 40', '90 40 64', '80 40 40'],
      ...['80 30 40', '80 34 40', '80 37 40', '80 3b 40', 'b0 01 00'],
      ...Array(4).fill('b0 7b 00'),
    ];
    await peer.waitForMessages(expectedMessages.length);
    sender.sendRequests(['advanceByMs', 1]);
    await peer.waitForSessionEnd();
    expect(peer.getMessages()).toEqual(expectedMessages);
  });

  test('and ends the session when the sender stops', async () => {
    const { sender, peer } = await connectPeer(connection);

    sender.sendRequests(['stopSender'], ['advanceByMs', DRAIN_DURATION_MS]);

    expect(await peer.waitForSessionEnd()).toEqual({ type: 'ended', peerName: 'Zoë’s Fox 🎹' });
  });
});
