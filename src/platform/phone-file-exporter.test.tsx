import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from './phone-file-exporter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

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

test('does not fail when a second tap arrives while Android opens the share sheet', async () => {
  const error = new Error('Another share request is being processed now.');
  shareAsync.mockRejectedValueOnce(Object.assign(error, { code: 'ERR_SHARING_IN_PROGRESS' }));

  await expect(shareFile(MIDI_FILE)).resolves.toBeUndefined();
});

test('keeps the file of a share sheet that is still open', async () => {
  let closeShareSheet;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => (closeShareSheet = resolve)));
  const firstShare = shareFile(MIDI_FILE);

  await shareFile({ ...MIDI_FILE, fileName: 'Chorus.mid' });
  closeShareSheet();
  await firstShare;

  expect(new File(Paths.cache, 'exports', MIDI_FILE.fileName).exists).toBe(true);
});

test('rejects when the share sheet cannot open', async () => {
  const error = new Error('Failed to share the file');
  shareAsync.mockRejectedValueOnce(Object.assign(error, { code: 'ERR_SHARING_FAILED' }));

  await expect(shareFile(MIDI_FILE)).rejects.toBe(error);
});
