import { createMidiFileName } from './file-name';

test.each([
  ['Sketch 1', 'Sketch 1.mid'],
  ['a/b:c?', 'a-b-c-.mid'],
  ['..', 'Recording.mid'],
  ['../../etc', '-..-etc.mid'],
  ['CON', '_CON.mid'],
  ['nul.txt', '_nul.txt.mid'],
  ['Concerto', 'Concerto.mid'],
  ['Étude ♭7 🎹', 'Étude ♭7 🎹.mid'],
  ["'); DROP TABLE", "'); DROP TABLE.mid"],
  ['Verse [2] 50%', 'Verse -2- 50-.mid'],
])('names the file of "%s" %s', (name, expectedFileName) => {
  expect(createMidiFileName(name)).toBe(expectedFileName);
});

test('cuts a long name between characters, within the file system’s limit', () => {
  expect(createMidiFileName('👨‍👩‍👧'.repeat(60))).toBe(`${'👨‍👩‍👧'.repeat(11)}.mid`);
});
