import type { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';
import {
  AudioBufferSourceNode,
  AudioContext,
  AudioManager,
  BiquadFilterNode,
  GainNode,
  StereoPannerNode,
  WaveShaperNode,
} from 'react-native-audio-api';
import { createAudioGraph } from '../audio/audio-graph';
import type { AudioPlatform, OutputEvent } from '../audio/audio-platform';
import type { Unsubscribe } from '../base/emitter';
import type { LatencyMode } from '../settings/settings-schema';
import { createBundledSoundBank, type ReadRange } from './bundled-sound-bank';

const PHONE_MAX_VOICE_COUNT = 32;
const TABLET_MAX_VOICE_COUNT = 64;
const BUFFER_FRAME_COUNTS: Record<LatencyMode, number> = { low: 256, normal: 1024 };

/** Holds iOS's audio session while it runs. Each resume requests Android's audio focus. */
class SessionAudioContext extends AudioContext {
  private lastTransition: Promise<unknown> = Promise.resolve();

  override resume(): Promise<void> {
    return this.enqueueTransition(async () => {
      AudioManager.observeAudioInterruptions(true);
      await AudioManager.setAudioSessionActivity(true);
      await super.resume();
    });
  }

  /** Keeps observing, so that the end of an interruption is reported. */
  override suspend(): Promise<void> {
    return this.enqueueTransition(async () => {
      await super.suspend();
      await AudioManager.setAudioSessionActivity(false);
    });
  }

  /** iOS takes a new buffer size only when its session is activated again. */
  override close(): Promise<void> {
    return this.enqueueTransition(async () => {
      await super.close();
      await AudioManager.setAudioSessionActivity(false);
    });
  }

  /** The library runs transitions on a thread pool, where they could overtake each other. */
  private enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    const transition = this.lastTransition.then(runTransition, runTransition);
    this.lastTransition = transition;
    return transition;
  }
}

async function openAsset(asset: Asset): Promise<ReadRange> {
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`asset ${asset.name} has no localUri after downloadAsync`);
  // iOS reads a bundled asset in place, where the default read-write mode is refused.
  const fileHandle = new File(localUri).open(FileMode.ReadOnly);

  return async ({ byteOffset, byteLength }) => {
    // `readBytes` blocks, so pending touch events are handled before each read.
    await new Promise((resolve) => setTimeout(resolve, 0));
    fileHandle.offset = byteOffset;
    return fileHandle.readBytes(byteLength);
  };
}

/** Android reports no route change: the library reopens its stream, and the notes go on. */
function subscribeToOutputEvents(listener: (event: OutputEvent) => void): Unsubscribe {
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) =>
      listener(type === 'began' ? 'interruptionBegan' : 'interruptionEnded'),
    ),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      // The other reasons include this app's own changes to the session.
      if (reason === 'NewDeviceAvailable' || reason === 'OldDeviceUnavailable') {
        listener('routeChanged');
      }
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createPhoneAudioPlatform({ isTablet }: { isTablet: boolean }): AudioPlatform {
  // The silent switch does not mute the playback category.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });

  return {
    createGraph(latencyMode) {
      // Read by the library's patched context constructor; see docs/audio.md.
      Object.assign(globalThis, { audioBufferFrames: BUFFER_FRAME_COUNTS[latencyMode] });
      return createAudioGraph<AudioContext>(new SessionAudioContext(), {
        AudioBufferSourceNode,
        BiquadFilterNode,
        GainNode,
        StereoPannerNode,
        WaveShaperNode,
      });
    },
    soundBank: createBundledSoundBank(openAsset),
    subscribeToOutputEvents,
    maxVoiceCount: isTablet ? TABLET_MAX_VOICE_COUNT : PHONE_MAX_VOICE_COUNT,
  };
}
