import { BEATS_PER_BAR } from '../../timing/beat-grid';
import type { Clock } from '../../timing/clock';
import type { Sequence } from '../sequence';
import { createModulationEvents, createNoteEvents } from './channel-events';
import { createConductorEvents, createTrackName } from './meta-events';
import { writeMidiFile } from './midi-file-writer';
import { convertTimeToTick, mergeByTick, TICKS_PER_BEAT, type TickedEvent } from './midi-ticks';

/** `singleTrack` is MIDI file type 0; `separateTracks` is type 1. */
export type TrackLayout = 'singleTrack' | 'separateTracks';

const MELODY_CHANNEL = 0;
const CHORD_CHANNEL = 1;
const TICKS_PER_BAR = BEATS_PER_BAR * TICKS_PER_BEAT;

export function encodeSequence(
  clock: Clock,
  sequence: Sequence,
  name: string,
  layout: TrackLayout,
): Promise<Uint8Array> {
  const conductorEvents = createConductorEvents(sequence, name);
  const tracks =
    layout === 'singleTrack'
      ? [mergeByTick(conductorEvents, createSingleChannelEvents(sequence))]
      : [conductorEvents, ...createPartTracks(sequence)];
  return writeMidiFile(clock, tracks, getEndTick(sequence));
}

function createSingleChannelEvents(sequence: Sequence): Iterable<TickedEvent> {
  return mergeByTick(
    createModulationEvents(sequence, MELODY_CHANNEL),
    createNoteEvents(sequence, sequence.notes, MELODY_CHANNEL),
  );
}

/** A part that was not played gets no track. */
function createPartTracks(sequence: Sequence): Iterable<TickedEvent>[] {
  const melodyNotes = sequence.notes.filter(({ part }) => part === 'strip');
  const chordNotes = sequence.notes.filter(({ part }) => part === 'chord');
  const tracks: Iterable<TickedEvent>[] = [];
  if (melodyNotes.length > 0) {
    const events = createSingleChannelEvents({ ...sequence, notes: melodyNotes });
    tracks.push(mergeByTick([createTrackName('Melody')], events));
  }
  if (chordNotes.length > 0) {
    const events = createNoteEvents(sequence, chordNotes, CHORD_CHANNEL);
    tracks.push(mergeByTick([createTrackName('Chords')], events));
  }
  return tracks;
}

/** Returns the first bar line at or after the last note-off. */
function getEndTick({ notes, tempoMap, durationMs }: Sequence): number {
  const lastOffTick = Math.max(
    convertTimeToTick(tempoMap, durationMs),
    convertTimeToTick(tempoMap, notes.at(-1)?.timeMs ?? 0) + 1,
  );
  return Math.ceil(lastOffTick / TICKS_PER_BAR) * TICKS_PER_BAR;
}
