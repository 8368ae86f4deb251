import { DEFAULT_VELOCITY, type NoteIdentity } from '../midi/events';
import { hasSettingChanged } from '../settings/settings-store';
import type { Chord } from '../theory/chords';
import { createArpeggiator } from './arpeggiator';
import type { InstrumentContext } from './instrument-context';
import { createLocalNote, sendNoteOff, sendNoteOn } from './local-notes';
import type { SoundingChord } from './sounding-chord';

/** Sounds one chord at a time, as a block or as an arpeggio according to the `arpOn` setting. */
export interface ChordPlayer {
  playChord: (chord: Chord, velocity: number) => void;
  /** Changes the notes of the sounding chord. An arpeggio keeps its position in the pattern. */
  revoiceChord: (chord: Chord) => void;
  stopChord: () => void;
}

export function createChordPlayer(
  context: InstrumentContext,
  soundingChord: SoundingChord,
): ChordPlayer {
  const { clock, settings } = context;
  const arpeggiator = createArpeggiator(context);
  let activeChord: Chord | null = null;
  let activeVelocity = DEFAULT_VELOCITY;
  let blockNotes: NoteIdentity[] = [];

  function endBlockNotes(timeMs: number): void {
    blockNotes.forEach((note) => sendNoteOff(context, note, timeMs));
    blockNotes = [];
  }

  function playChord(chord: Chord, velocity: number): void {
    activeChord = chord;
    activeVelocity = velocity;
    const timeMs = clock.getTimeMs();
    endBlockNotes(timeMs);
    if (settings.getSettings().arpOn) {
      soundingChord.publishChord(chord, arpeggiator.startChord(chord, velocity));
      return;
    }
    arpeggiator.stopChord();
    const notes = chord.tones.map((tone) => createLocalNote(context, 'chord', tone.note, velocity));
    blockNotes = notes;
    notes.forEach((note) => sendNoteOn(context, note, timeMs));
    soundingChord.publishChord(chord, timeMs);
  }

  settings.subscribe((change) => {
    if (activeChord && hasSettingChanged(change, ['arpOn'])) playChord(activeChord, activeVelocity);
  });

  return {
    playChord,
    revoiceChord(chord) {
      if (!activeChord) return;
      if (!settings.getSettings().arpOn) {
        playChord(chord, activeVelocity);
        return;
      }
      activeChord = chord;
      arpeggiator.replaceChord(chord);
      soundingChord.publishChord(chord, clock.getTimeMs());
    },
    stopChord() {
      if (!activeChord) return;
      activeChord = null;
      arpeggiator.stopChord();
      const timeMs = clock.getTimeMs();
      endBlockNotes(timeMs);
      soundingChord.publishChord(null, timeMs);
    },
  };
}
