import { createRecoveryJournal } from './recovery-journal';

const FIRST_SEQUENCE_NUMBER = 0x1234;

/** Returns, in hexadecimal, the journal of the packet that follows `packets`, all sent at time 0. */
function encodeJournalAfter(packets, timeMs = 0) {
  const journal = createRecoveryJournal(FIRST_SEQUENCE_NUMBER);
  packets.forEach((commands, index) =>
    journal.recordCommands(commands, FIRST_SEQUENCE_NUMBER + index, 0),
  );
  const octets = journal.encodeJournal(FIRST_SEQUENCE_NUMBER + packets.length, timeMs);
  return Buffer.from(octets).toString('hex');
}

const createNoteOn = (note) => ({ type: 'noteOn', note, velocity: 0x64 });
const joinHex = (...fields) => fields.join('');

test('is only a header before the first command', () => {
  expect(encodeJournalAfter([])).toBe('801234');
});

test('codes chapters P, C and N in that order', () => {
  const packets = [
    [createNoteOn(0x3c)],
    [{ type: 'modulation', value: 0x40 }],
    [{ type: 'programChange', program: 5 }],
    [],
  ];

  expect(encodeJournalAfter(packets)).toBe(
    joinHex('a01234', '800dc8', '850000', '808140', '81f1', 'bce4'),
  );
});

test('clears the S bits of the last packet’s command and of what contains it', () => {
  expect(encodeJournalAfter([[createNoteOn(0x3c)], [createNoteOn(0x30)]])).toBe(
    joinHex('201234', '000908', '82f1', 'bce4', '30e4'),
  );
});

test('moves a released note from the logs to the bitfield, and clears the B bit', () => {
  expect(encodeJournalAfter([[createNoteOn(9)], [{ type: 'noteOff', note: 9 }]])).toBe(
    joinHex('201234', '001508', '000f', '0040', '00'.repeat(14)),
  );
});

test('lists a re-struck note last and not in the bitfield', () => {
  const restrike = [{ type: 'noteOff', note: 1 }, createNoteOn(1)];

  expect(encodeJournalAfter([[createNoteOn(1), createNoteOn(2)], restrike, []])).toBe(
    joinHex('a01234', '801908', '820f', '82e4', '81e4', '00'.repeat(16)),
  );
});

test('clears the Y bit of a note older than 100 ms', () => {
  expect(encodeJournalAfter([[createNoteOn(0x3c)], []], 101)).toMatch(/bc64$/);
});

test.each([
  [127, joinHex('810308', 'fff1')],
  [128, joinHex('810508', 'fff0')],
])('codes the length of %i note logs', (noteCount, expectedHeaders) => {
  const noteOns = Array.from({ length: noteCount }, (_, note) => createNoteOn(note));

  expect(encodeJournalAfter([noteOns, []]).slice(6, 16)).toBe(expectedHeaders);
});
