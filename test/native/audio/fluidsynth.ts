import { writeMidi, type MidiEvent } from 'midi-file';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readStereoFile, runInTemporaryDirectory, SAMPLE_RATE } from './phone-core';

export interface ReferenceNote {
  program: number;
  note: number;
  velocity: number;
  startMs: number;
  releaseMs: number;
  /** When the note's tail is cut off. */
  silenceMs: number;
}

const VOLUME_CONTROLLER = 7;
const ALL_SOUND_OFF_CONTROLLER = 120;
/** One tick is 1 ms at the default tempo of 120 BPM. */
const TICKS_PER_BEAT = 500;

function createMidiFile(notes: ReferenceNote[]) {
  const events = [
    { timeMs: 0, type: 'controller', controllerType: VOLUME_CONTROLLER, value: 127 },
    ...notes.flatMap(({ program, note, velocity, startMs, releaseMs, silenceMs }) => [
      { timeMs: startMs, type: 'programChange', programNumber: program },
      { timeMs: startMs, type: 'noteOn', noteNumber: note, velocity },
      { timeMs: releaseMs, type: 'noteOff', noteNumber: note, velocity: 0 },
      { timeMs: silenceMs, type: 'controller', controllerType: ALL_SOUND_OFF_CONTROLLER, value: 0 },
    ]),
  ].toSorted((first, second) => first.timeMs - second.timeMs);
  const track = events.map((event, index) => ({
    ...event,
    channel: 0,
    deltaTime: event.timeMs - (events[index - 1]?.timeMs ?? 0),
  }));

  return writeMidi({
    header: { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT },
    tracks: [[...(track as MidiEvent[]), { deltaTime: 0, type: 'endOfTrack' }]],
  });
}

/** Writes `notes` into `directory`, and returns the arguments that render them to `output.f32`. */
export function prepareFluidSynthRun(directory: string, notes: ReferenceNote[], gain: number) {
  const midiPath = path.join(directory, 'notes.mid');
  writeFileSync(midiPath, Buffer.from(createMidiFile(notes)));
  return [
    ...['-ni', '-q', '-R0', '-C0', `-g${gain}`, `-r${SAMPLE_RATE}`],
    ...['-T', 'raw', '-O', 'float', '-F', path.join(directory, 'output.f32')],
    require.resolve('generaluser/GeneralUser.sf2'),
    midiPath,
  ];
}

/** Renders `notes` from the original SoundFont, without reverb or chorus. */
export function renderWithFluidSynth(notes: ReferenceNote[], gain: number) {
  return runInTemporaryDirectory((directory) => {
    execFileSync('fluidsynth', prepareFluidSynthRun(directory, notes, gain));
    return readStereoFile(path.join(directory, 'output.f32'));
  });
}
