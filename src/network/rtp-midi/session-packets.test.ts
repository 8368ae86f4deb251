import { encodeSessionPacket, parseSessionPacket } from './session-packets';

test('parses a packet that is a view into a larger buffer', () => {
  const packet = { command: 'IN', token: 1, ssrc: 0xc0ffee, name: 'Studio' } as const;
  const buffer = Uint8Array.of(9, 9, 9, ...encodeSessionPacket(packet), 9);

  expect(parseSessionPacket(buffer.subarray(3, -1))).toEqual(packet);
});
