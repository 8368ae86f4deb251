import { createVirtualNetwork } from '../network/virtual-network';
import { startPeer, startSender } from './participants';

const CONNECTED = { status: 'connected', peerName: 'Studio', latencyMs: expect.any(Number) };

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
    connect: (_sender, peer) => peer.sendInvitation(phoneHost.ipv4Address),
  },
  'is invited over IPv4': {
    ipVersion: 4,
    connect: (sender) => sender.sendRequests(['connectToAddress', computerHost.ipv4Address]),
  },
  'invites over link-local IPv6': {
    ipVersion: 6,
    connect: (_sender, peer) => peer.sendInvitation(phoneHost.linkLocalAddress),
  },
  'is invited over link-local IPv6': {
    ipVersion: 6,
    connect: (sender) => sender.sendRequests(['connectToAddress', computerHost.linkLocalAddress]),
  },
};

test.each(Object.keys(CONNECTIONS))('rtpmidi %s and receives what was played', async (name) => {
  const { ipVersion, connect } = CONNECTIONS[name];
  const [sender, peer] = await Promise.all([
    startSender(phoneHost),
    startPeer(computerHost, ipVersion),
  ]);
  connect(sender, peer);
  expect(await sender.waitForConnection()).toEqual(CONNECTED);

  sender.sendRequests(
    ['setProgram', 0x18],
    ['setModulation', 0x5a],
    ['pressNote', 0x48, 0x40],
    ['releaseNote', 0x48],
    ...[0x30, 0x34, 0x37, 0x3b].map((note) => ['pressNote', note, 0x64]),
    ['scheduleNote', 0x3c, 0, 45],
    ['scheduleNote', 0x40, 50, 45],
  );
  await peer.waitForMessage('80 40 40');
  sender.sendRequests(['stopSender']);
  await peer.waitForSessionEnd();

  const expectedMessages = [
    ...['b0 7b 00', 'b0 7b 00', 'c0 00', 'b0 01 00'],
    ...['c0 18', 'b0 01 5a', '90 48 40', '80 48 40'],
    ...['90 30 64', '90 34 64', '90 37 64', '90 3b 64'],
    ...['90 3c 64', '80 3c 40', '90 40 64', '80 40 40'],
    ...['80 30 40', '80 34 40', '80 37 40', '80 3b 40', 'b0 01 00'],
  ];
  const messages = peer.getMessages();
  expect(messages.slice(0, expectedMessages.length)).toEqual(expectedMessages);
  // A slow peer reads BY before some of the repeats of All Notes Off, so their number varies.
  expect(new Set(messages.slice(expectedMessages.length))).toEqual(new Set(['b0 7b 00']));
});
