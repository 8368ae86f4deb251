import * as fc from 'fast-check';
import { snapshot } from 'valtio/vanilla';
import {
  encodeSessionPacket,
  parseSessionPacket,
} from '../../src/network/rtp-midi/session-packets';
import { createConnectedFixture, createSenderFixture, PHONE } from './sender-fixture';
import { COMPUTER_SSRC } from './simulated-computer';

const SAMPLING = { seed: 6295, numRuns: 5000 };

/** Valid packets of the connected computer, whose invitation had token 1. */
const VALID_PACKETS = [
  ...['IN', 'OK', 'NO', 'BY'].map((command) => ({ command, token: 1, name: 'Studio' })),
  ...[0, 1, 2].map((count) => ({ command: 'CK', count, timestamps: [1n, 2n, 3n] })),
].map((fields) => encodeSessionPacket({ ...fields, ssrc: COMPUTER_SSRC }));

const validPacket = fc.constantFrom(...VALID_PACKETS);
const randomData = fc.uint8Array({ maxLength: 2000, size: 'max' });
const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 });

const mutatedPacket = fc.tuple(validPacket, edits, fc.nat(60)).map(([packet, changes, length]) => {
  const data = Uint8Array.from({ length }, (_, index) => packet[index] ?? 0xff);
  changes.forEach(([index, value]) => (data[index % length] = value));
  return data;
});

/** Invalid by construction, independently of the parser. */
const malformedPacket = fc.oneof(
  randomData.filter((data) => data[0] !== 0xff),
  fc.tuple(validPacket, fc.nat(15)).map(([packet, length]) => packet.slice(0, length)),
  fc.integer({ min: 16, max: 35 }).map((length) => VALID_PACKETS[5].slice(0, length)),
  // The signature and command, then an exchange's version, then a clock packet's count.
  fc.tuple(validPacket, fc.nat(3), fc.nat(0x40)).map(replaceOctet),
  fc
    .tuple(
      fc.constantFrom(...VALID_PACKETS.slice(0, 4)),
      fc.integer({ min: 4, max: 7 }),
      fc.integer({ min: 3, max: 255 }),
    )
    .map(replaceOctet),
  fc
    .tuple(fc.constant(VALID_PACKETS[5]), fc.constant(8), fc.integer({ min: 3, max: 255 }))
    .map(replaceOctet),
);

function replaceOctet([packet, index, value]) {
  return packet.map((octet, octetIndex) => (octetIndex === index ? value : octet));
}

/** Returns the states that the sender passed through. An unchanged state has one snapshot. */
function sendToBothPorts({ clock, network, sender }, sendDatagram, arbitrary) {
  network.setLinkModel(() => [0]);
  const states = new Set([snapshot(sender.state)]);
  for (const data of fc.sample(arbitrary, SAMPLING)) {
    for (const port of [PHONE.port, PHONE.port + 1]) {
      sendDatagram(data, { address: PHONE.address, port });
      clock.advanceByMs(0);
      states.add(snapshot(sender.state));
    }
  }
  return states;
}

test('the parser rejects a packet or returns one that survives encoding', () => {
  fc.assert(
    fc.property(fc.oneof(mutatedPacket, randomData), (data) => {
      const packet = parseSessionPacket(data);
      if (packet) expect(parseSessionPacket(encodeSessionPacket(packet))).toEqual(packet);
    }),
    SAMPLING,
  );
});

test.each([
  ['waiting', createSenderFixture],
  ['connected', createConnectedFixture],
])('malformed packets from the computer change nothing while %s', async (_, createFixture) => {
  const fixture = await createFixture();
  const { sendDatagram, sessionPackets } = fixture.computer;
  const initialPacketCount = sessionPackets.length;

  const states = sendToBothPorts(
    fixture,
    (data, remote) => sendDatagram('control', data, remote),
    malformedPacket,
  );

  expect(states.size).toBe(1);
  expect(sessionPackets).toHaveLength(initialPacketCount);
});

test('mutated copies of session packets from another device disturb no held note', async () => {
  const fixture = await createConnectedFixture();
  const { clock, network, computer, player } = fixture;
  const socket = await network.addDevice('10.0.0.9').openSocket(5004, { onDatagram() {} });
  player.pressNote(60);
  clock.advanceByMs(1);

  const states = sendToBothPorts(fixture, socket.sendDatagram, mutatedPacket);
  player.pressNote(64);
  clock.advanceByMs(1);

  expect(states.size).toBe(1);
  expect(computer.takeCommands()).toEqual(['on 60 100', 'on 64 100']);
});
