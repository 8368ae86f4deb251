import { proxy } from 'valtio/vanilla';
import { createEmitter, type Subscribe } from '../base/emitter';
import type { SettingsStore } from '../settings/settings-store';
import { isSameSpecification, type Chord, type ChordSpecification } from '../theory/chords';
import type { Degree } from '../theory/scales';
import { chooseSmoothChord } from '../theory/smooth-voicing';
import type { ChordPlayer } from './chord-player';
import type { InputId } from './instrument-context';
import type { PadChords } from './pad-chords';

export interface ChordPadsState {
  /** The Hold button. */
  isLatchEnabled: boolean;
  /** The pad whose chord sounds with no input holding it. */
  latchedDegree: Degree | null;
}

/** Decides which pad sounds: the latest of those held, or else the latched one. */
export interface ChordPads {
  /** A valtio proxy. */
  state: Readonly<ChordPadsState>;
  /** Pressing the latched pad stops it instead. */
  pressPad: (inputId: InputId, degree: Degree, velocity: number) => void;
  /** Ignored for an input that holds no pad. */
  moveInput: (inputId: InputId, degree: Degree) => void;
  releaseInput: (inputId: InputId) => void;
  releaseLatchedChord: () => void;
  releaseAll: () => void;
  setLatchEnabled: (isEnabled: boolean) => void;
  /** Notifies just before a pressed pad sounds. */
  subscribeToPresses: Subscribe<Degree>;
}

interface PadPress {
  inputId: InputId;
  degree: Degree;
  velocity: number;
}

export function createChordPads(
  settings: SettingsStore,
  padChords: PadChords,
  chordPlayer: ChordPlayer,
): ChordPads {
  const state = proxy<ChordPadsState>({ isLatchEnabled: false, latchedDegree: null });
  const pressEvents = createEmitter<Degree>();
  /** Oldest first. */
  let presses: PadPress[] = [];
  /** The last chord played, before smoothing. */
  let lastPadSpecification: ChordSpecification | null = null;
  /** The last chord played, after smoothing; the next smooth chord moves from it. */
  let lastChord: Chord | null = null;

  function selectChord(degree: Degree): Chord {
    const padChord = padChords.getChord(degree);
    lastPadSpecification = padChord.specification;
    lastChord = settings.getSettings().smoothChordsOn
      ? chooseSmoothChord(padChord.specification, lastChord)
      : padChord;
    return lastChord;
  }

  function addPress(press: PadPress): void {
    pressEvents.emit(press.degree);
    presses = [...presses.filter(({ inputId }) => inputId !== press.inputId), press];
    chordPlayer.playChord(selectChord(press.degree), press.velocity);
    state.latchedDegree = null;
  }

  function releaseAll(): void {
    presses = [];
    chordPlayer.stopChord();
    state.latchedDegree = null;
  }

  function releaseLatchedChord(): void {
    if (state.latchedDegree !== null) releaseAll();
  }

  padChords.subscribe(() => {
    const previous = lastPadSpecification;
    if (!previous) return;
    const current = padChords.getChord(previous.degree).specification;
    if (isSameSpecification(current, previous)) return;

    // Any change but the quality sets a new register, from which smoothing restarts.
    const hasOnlyQualityChanged = isSameSpecification(current, {
      ...previous,
      quality: current.quality,
    });
    if (!hasOnlyQualityChanged) lastChord = null;

    const isTransposed =
      current.key !== previous.key ||
      current.scale !== previous.scale ||
      current.octave !== previous.octave;
    const isSounding = presses.length > 0 || state.latchedDegree !== null;
    if (isTransposed) releaseAll();
    else if (isSounding) chordPlayer.revoiceChord(selectChord(current.degree));
  });

  return {
    state,
    pressPad(inputId, degree, velocity) {
      if (degree === state.latchedDegree) releaseAll();
      else addPress({ inputId, degree, velocity });
    },
    moveInput(inputId, degree) {
      const press = presses.find((candidate) => candidate.inputId === inputId);
      if (press && press.degree !== degree) addPress({ ...press, degree });
    },
    releaseInput(inputId) {
      const soundingPress = presses.at(-1);
      presses = presses.filter((press) => press.inputId !== inputId);
      if (soundingPress?.inputId !== inputId) return;

      const nextPress = presses.at(-1);
      if (!nextPress) {
        if (state.isLatchEnabled) state.latchedDegree = soundingPress.degree;
        else releaseAll();
      } else if (nextPress.degree !== soundingPress.degree) {
        chordPlayer.playChord(selectChord(nextPress.degree), nextPress.velocity);
      }
    },
    releaseLatchedChord,
    releaseAll,
    setLatchEnabled(isEnabled) {
      state.isLatchEnabled = isEnabled;
      if (!isEnabled) releaseLatchedChord();
    },
    subscribeToPresses: pressEvents.subscribe,
  };
}
