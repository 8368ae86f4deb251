import { createUnisonMerger } from './unison-merger';

test('a pitch with two owners alternates on and off, and ends with the last owner', () => {
  const merger = createUnisonMerger();

  const messages = (['noteOn', 'noteOn', 'noteOff', 'noteOff'] as const).map((type) =>
    merger.mergeMessage({ type, note: 64 }),
  );

  expect(messages).toEqual([['noteOn'], ['noteOff', 'noteOn'], [], ['noteOff']]);
});

test('a note-off without a note-on is dropped', () => {
  expect(createUnisonMerger().mergeMessage({ type: 'noteOff', note: 64 })).toEqual([]);
});
