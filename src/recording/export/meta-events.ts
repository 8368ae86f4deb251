import type { MidiEvent } from 'midi-file';
import { getElement } from '../../base/get-element';
import { buildChord } from '../../theory/chords';
import { getSignatureSharpCount } from '../../theory/key-signature';
import { getParentTonality, getScaleTones, type Tonality } from '../../theory/scales';
import { BEATS_PER_BAR } from '../../timing/beat-grid';
import type { Timed } from '../find-index-at-time';
import type { Sequence } from '../sequence';
import { convertTimeToTick, mergeByTick, type TickedEvent } from './midi-ticks';

const MICROSECONDS_PER_MINUTE = 60_000_000;
const MINOR_THIRD_SEMITONES = 3;

export function createTrackName(name: string): TickedEvent {
  // midi-file writes one byte per character, so each UTF-8 byte is passed as a character.
  const text = String.fromCharCode(...new TextEncoder().encode(name));
  return { tick: 0, event: { deltaTime: 0, type: 'trackName', text } };
}

/** The recording's name, time signature, tempo map, key signatures and chord markers. */
export function createConductorEvents(sequence: Sequence, name: string): Iterable<TickedEvent> {
  const timeSignature: MidiEvent = {
    deltaTime: 0,
    type: 'timeSignature',
    numerator: BEATS_PER_BAR,
    denominator: 4,
    metronome: 24,
    thirtyseconds: 8,
  };
  const streams: Iterable<TickedEvent>[] = [
    [createTrackName(name), { tick: 0, event: timeSignature }],
    convertChanges(sequence, sequence.tempoMap, ({ tempoBpm }) => ({
      deltaTime: 0,
      type: 'setTempo',
      microsecondsPerBeat: Math.round(MICROSECONDS_PER_MINUTE / tempoBpm),
    })),
    convertChanges(sequence, sequence.tonalities, ({ value }) => createKeySignature(value)),
    convertChanges(sequence, sequence.chords, ({ chord }) => ({
      deltaTime: 0,
      type: 'marker',
      // Music programs disagree on the encoding of text, and all of them read ASCII.
      text: buildChord(chord).slashSymbol.replaceAll('♭', 'b').replaceAll('♯', '#'),
    })),
  ];
  return streams.reduce(mergeByTick);
}

/** Of several changes at one time, only the last is converted. */
function* convertChanges<Change extends Timed>(
  sequence: Sequence,
  changes: readonly Change[],
  createEvent: (change: Change) => MidiEvent,
): Generator<TickedEvent> {
  for (const [index, change] of changes.entries()) {
    if (changes[index + 1]?.timeMs === change.timeMs) continue;
    yield { tick: convertTimeToTick(sequence.tempoMap, change.timeMs), event: createEvent(change) };
  }
}

/** A MIDI key is major or minor, so a mode gets its own sharps or flats and its third's quality. */
function createKeySignature(tonality: Tonality): MidiEvent {
  const tones = getScaleTones(getParentTonality(tonality));
  const isMinor = getElement(tones, 2).semitones === MINOR_THIRD_SEMITONES;
  return {
    deltaTime: 0,
    type: 'keySignature',
    key: getSignatureSharpCount(tonality),
    scale: isMinor ? 1 : 0,
  };
}
