import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from './phone-file-exporter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MIDI_FILE = { fileName: 'Étude 1.mid', mimeType: 'audio/midi', data: Uint8Array.of(77, 84) };

test('shares a file that holds the exported bytes', async () => {
  await shareFile(MIDI_FILE);

  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(decodeURIComponent(uri)).toMatch(/\/exports\/Étude 1\.mid$/);
  expect(options).toMatchObject({ mimeType: 'audio/midi' });
  expect([...(await new File(uri).bytes())]).toEqual([77, 84]);
});

test('leaves only the latest export in the cache', async () => {
  await shareFile(MIDI_FILE);

  await shareFile({ ...MIDI_FILE, fileName: 'Chorus.mid' });

  const files = new Directory(Paths.cache, 'exports').list();
  expect(files.map(({ name }) => name)).toEqual(['Chorus.mid']);
});
