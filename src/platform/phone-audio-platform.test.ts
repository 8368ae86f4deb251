import { File } from 'expo-file-system';
import { AudioManager } from 'react-native-audio-api';
import { createPhoneAudioPlatform } from './phone-audio-platform';

const mockCalls = [];

jest.mock('../../generated/sound-bank/piano.bin', () => 'piano');
jest.mock('../../generated/sound-bank/instruments.bin', () => 'instruments');
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: name }) }) },
}));
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: jest.fn((name) => ({
    open(mode) {
      if (mode !== 'r') throw new Error(`a bundled asset cannot be opened in mode ${mode}`);
      const filePath = `${__dirname}/../../generated/sound-bank/${name}.bin`;
      const bytes = jest.requireActual('node:fs').readFileSync(filePath);
      return {
        readBytes(length) {
          return new Uint8Array(bytes.subarray(this.offset, this.offset + length));
        },
      };
    },
  })),
}));
jest.mock('react-native-audio-api', () => ({
  AudioContext: class {
    constructor() {
      mockCalls.push(`create with ${globalThis.audioBufferFrames} frames`);
    }
    resume() {
      mockCalls.push('resume');
    }
    suspend() {
      mockCalls.push('suspend');
    }
  },
  AudioManager: {
    setAudioSessionOptions: () => {},
    observeAudioInterruptions: () => {},
    setAudioSessionActivity: (isActive) => mockCalls.push(isActive ? 'activate' : 'deactivate'),
    addSystemEventListener: jest.fn(),
  },
}));

const createPlatform = () => createPhoneAudioPlatform({ isTablet: false });

beforeEach(() => {
  mockCalls.length = 0;
  jest.clearAllMocks();
});

test('the latency mode sets the buffer size before the context is created', () => {
  createPlatform().createGraph('low');
  createPlatform().createGraph('normal');

  expect(mockCalls).toEqual(['create with 256 frames', 'create with 1024 frames']);
});

test('a resume that follows a suspend at once leaves the session active', async () => {
  const { context } = createPlatform().createGraph('low');

  await Promise.all([context.suspend(), context.resume()]);

  expect(mockCalls.slice(1)).toEqual(['suspend', 'deactivate', 'activate', 'resume']);
});

test.each([
  ['interruption', { type: 'began' }, ['interruptionBegan']],
  ['interruption', { type: 'ended' }, ['interruptionEnded']],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, ['routeChanged']],
  ['routeChange', { reason: 'CategoryChange' }, []],
])('the system event %s %j is reported as %j', (name, systemEvent, expectedEvents) => {
  const events = [];
  createPlatform().subscribeToOutputEvents((event) => events.push(event));

  new Map(AudioManager.addSystemEventListener.mock.calls).get(name)(systemEvent);

  expect(events).toEqual(expectedEvents);
});

test('loading the piano opens only its own file, once', async () => {
  const { soundBank } = createPlatform();

  const { samples } = await soundBank.readPreset(0);
  await Promise.all(samples.map(soundBank.readSample));

  expect(File.mock.calls).toEqual([['piano']]);
});
