import * as fc from 'fast-check';
import type { JamMessage } from './jam-message';
import { decodeMessage, encodeMessage } from './message-codec';
import {
  MAX_ACTIVE_NOTE_COUNT,
  MAX_NAME_CODE_UNITS,
  MAX_SCHEDULED_NOTE_COUNT,
} from './protocol-constants';

const NOTE = { v: 1, t: 'note', from: 'g3', ch: 2, n: 64, vel: 96, ts: 1034 };

const decodeText = (text: string) => decodeMessage(new TextEncoder().encode(text));
const decodeValue = (value: unknown) => decodeText(JSON.stringify(value));

test('decodes a note with only the seven basic fields', () => {
  expect(decodeValue(NOTE)).toEqual(NOTE);
});

test('drops unknown fields', () => {
  expect(decodeValue({ ...NOTE, aftertouch: 3 })).toEqual(NOTE);
});

test.each([
  { v: 2 },
  { v: '1' },
  { t: 'sysex' },
  { from: '' },
  { from: 'x'.repeat(65) },
  { ch: 16 },
  { n: 128 },
  { n: 60.5 },
  { n: undefined },
  { vel: -1 },
  { ts: -1 },
  { seq: -1 },
  { preset: 128 },
  { activeNotes: [[1, 60, 0, 0]] },
  { activeNotes: [[1, 60, 100, 2]] },
  { activeNotes: Array(MAX_ACTIVE_NOTE_COUNT + 1).fill([1, 60, 100, 0]) },
  { scheduledNotes: [[1, 60, 100, 0, 5000, 30_001]] },
  { t: 'hello', name: 'line\nbreak' },
  { t: 'hello', name: 'x'.repeat(MAX_NAME_CODE_UNITS + 1) },
  { t: 'hello', sharedState: { key: 12 } },
])('ignores out-of-range message %#', (fields) => {
  expect(decodeValue({ ...NOTE, ...fields })).toBeNull();
});

test.each(['', '{', 'null', '[]', '"note"', '['.repeat(1200)])(
  'ignores malformed text %#',
  (text) => {
    expect(decodeText(text)).toBeNull();
  },
);

test('ignores a number that overflows to infinity', () => {
  expect(decodeText(JSON.stringify(NOTE).replace('1034', '1e999'))).toBeNull();
});

test('accepts 1,200 bytes and ignores 1,201', () => {
  expect(decodeText(JSON.stringify(NOTE).padEnd(1200))).toEqual(NOTE);
  expect(decodeText(JSON.stringify(NOTE).padEnd(1201))).toBeNull();
});

test('fits the largest hello of a guest in one datagram', () => {
  const timeMs = 99_999_999_999; // Three years of uptime.
  const hello: JamMessage = {
    v: 1,
    t: 'hello',
    from: 'f'.repeat(32),
    ch: 8,
    n: 0,
    vel: 0,
    ts: timeMs,
    seq: 2 ** 32 - 1,
    name: '語'.repeat(MAX_NAME_CODE_UNITS),
    preset: 127,
    modulation: 127,
    echo: { sentAtMs: timeMs, receivedAtMs: timeMs },
    activeNotes: Array(MAX_ACTIVE_NOTE_COUNT).fill([65_535, 127, 127, 1]),
    scheduledNotes: Array(MAX_SCHEDULED_NOTE_COUNT).fill([
      65_535,
      127,
      127,
      1,
      timeMs + 0.5,
      30_000,
    ]),
  };

  expect(decodeMessage(encodeMessage(hello))).toEqual(hello);
});

test('ignores random bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 1300, size: 'max' }), (data) => {
      expect(decodeMessage(data)).toBeNull();
    }),
    { seed: 5, numRuns: 1000 },
  );
});
