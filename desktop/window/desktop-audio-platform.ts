import type { Asset } from 'expo-asset';
import { createAudioGraph } from '../../src/audio/audio-graph';
import type { AudioPlatform } from '../../src/audio/audio-platform';
import { createBundledSoundBank, type ReadRange } from '../../src/platform/bundled-sound-bank';
import type { LatencyMode } from '../../src/settings/settings-schema';

const MAX_VOICE_COUNT = 96;
/** 0 asks for the smallest buffer that the device supports. */
const LATENCY_HINTS: Record<LatencyMode, AudioContextOptions['latencyHint']> = {
  low: 0,
  normal: 'interactive',
};

/** A blob stays outside the JavaScript heap, and needs no range requests from the server. */
async function openAsset(asset: Asset): Promise<ReadRange> {
  const response = await fetch(asset.uri);
  if (!response.ok) throw new Error(`GET ${asset.uri} returned status ${response.status}`);
  const blob = await response.blob();

  return async ({ byteOffset, byteLength }) =>
    new Uint8Array(await blob.slice(byteOffset, byteOffset + byteLength).arrayBuffer());
}

export function createDesktopAudioPlatform(): AudioPlatform {
  return {
    createGraph: (latencyMode) =>
      createAudioGraph(new AudioContext({ latencyHint: LATENCY_HINTS[latencyMode] }), window),
    soundBank: createBundledSoundBank(openAsset),
    // A desktop has no interruptions, and the browser follows a change of device by itself.
    subscribeToOutputEvents: () => () => {},
    maxVoiceCount: MAX_VOICE_COUNT,
  };
}
