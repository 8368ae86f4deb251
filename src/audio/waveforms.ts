import type { AudioGraph, SampleBuffer, SourceNode } from './audio-graph';
import { convertRatioToCents } from './audio-units';

export const CYCLE_FRAME_COUNT = 256;
export const CYCLE_LOOP = { startFrame: 0, endFrame: CYCLE_FRAME_COUNT };

/** The rate at which the click's frames give the pitch of an unaccented beat. */
export const CLICK_FRAMES_PER_SECOND = 44_100;
const CLICK_FRAME_COUNT = 2600;

/** All have a peak of at most 1. The sine and triangle are one cycle, rising from 0. */
export interface Waveforms {
  sine: SampleBuffer;
  triangle: SampleBuffer;
  click: SampleBuffer;
}

function getSineFrame(frameIndex: number): number {
  return Math.sin((2 * Math.PI * frameIndex) / CYCLE_FRAME_COUNT);
}

function getTriangleFrame(frameIndex: number): number {
  return Math.asin(getSineFrame(frameIndex)) / (Math.PI / 2);
}

/** Two inharmonic partials that die away, like a wood block: it suggests no note of the scale. */
function getClickFrame(frameIndex: number): number {
  const seconds = frameIndex / CLICK_FRAMES_PER_SECOND;
  const getPartial = (frequencyHz: number, timeConstant: number): number =>
    Math.sin(2 * Math.PI * frequencyHz * seconds) * Math.exp(-seconds / timeConstant);
  return 0.7 * getPartial(1150, 0.009) + 0.3 * getPartial(2710, 0.004);
}

export function createWaveforms(graph: AudioGraph): Waveforms {
  const createBuffer = (length: number, getFrame: (frameIndex: number) => number): SampleBuffer =>
    graph.createBuffer(Float32Array.from({ length }, (_, frameIndex) => getFrame(frameIndex)));

  return {
    sine: createBuffer(CYCLE_FRAME_COUNT, getSineFrame),
    triangle: createBuffer(CYCLE_FRAME_COUNT, getTriangleFrame),
    click: createBuffer(CLICK_FRAME_COUNT, getClickFrame),
  };
}

/** Loops one cycle, which costs the phone library far less than an `OscillatorNode`. */
export function createOscillator(
  graph: AudioGraph,
  cycle: SampleBuffer,
  frequencyHz: number,
): SourceNode {
  const playbackRate = (frequencyHz * CYCLE_FRAME_COUNT) / graph.context.sampleRate;
  return graph.createSource(cycle, convertRatioToCents(playbackRate), CYCLE_LOOP);
}
