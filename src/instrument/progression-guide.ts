import { proxy, ref } from 'valtio/vanilla';
import { hasSettingChanged, type SettingsChange } from '../settings/settings-store';
import type { Chord } from '../theory/chords';
import { getProgressions, type Progression } from '../theory/progressions';
import { chooseSmoothChord } from '../theory/smooth-voicing';
import type { ChordPads } from './chord-pads';
import type { InstrumentContext } from './instrument-context';
import type { PadChords } from './pad-chords';
import { startProgressionLoop, type ProgressionLoop } from './progression-loop';
import type { SoundingChord } from './sounding-chord';

export interface ProgressionGuideState {
  progression: Progression | null;
  /** The index in `progression.steps` of the chord to play next. */
  nextStepIndex: number;
  /** "Play it for me". */
  isLooping: boolean;
}

export interface ProgressionGuide {
  /** A valtio proxy. */
  state: Readonly<ProgressionGuideState>;
  chooseProgression: (progression: Progression | null) => void;
  /** Ignored with no progression chosen. Pressing a pad stops the loop. */
  startLoop: () => void;
  stopLoop: () => void;
}

interface GuideParts {
  padChords: PadChords;
  chordPads: ChordPads;
  soundingChord: SoundingChord;
}

export function createProgressionGuide(
  context: InstrumentContext,
  { padChords, chordPads, soundingChord }: GuideParts,
): ProgressionGuide {
  const { clock, settings } = context;
  const state = proxy<ProgressionGuideState>({
    progression: null,
    nextStepIndex: 0,
    isLooping: false,
  });
  let loop: ProgressionLoop | null = null;

  function buildLoopChords(): Chord[] {
    const chords: Chord[] = [];
    for (const { degree } of state.progression?.steps ?? []) {
      const padChord = padChords.getChord(degree);
      const { smoothChordsOn } = settings.getSettings();
      chords.push(
        smoothChordsOn
          ? chooseSmoothChord(padChord.specification, chords.at(-1) ?? null)
          : padChord,
      );
    }
    return chords;
  }

  function completeStep(stepIndex: number): void {
    state.nextStepIndex = (stepIndex + 1) % (state.progression?.steps.length ?? 1);
  }

  function startLoop(): void {
    if (loop || !state.progression) return;
    chordPads.releaseAll();
    loop = startProgressionLoop(context, buildLoopChords(), (chordIndex, chord, timeMs) => {
      soundingChord.publishChord(chord, timeMs);
      completeStep(chordIndex);
    });
    state.isLooping = true;
  }

  function stopLoop(): void {
    if (!loop) return;
    loop.stopLoop();
    loop = null;
    soundingChord.publishChord(null, clock.getTimeMs());
    state.isLooping = false;
  }

  function chooseProgression(progression: Progression | null): void {
    const wasLooping = state.isLooping;
    stopLoop();
    state.progression = progression && ref(progression);
    state.nextStepIndex = 0;
    padChords.setTemporaryQualities(progression?.steps ?? []);
    if (wasLooping) startLoop();
  }

  function applySettingsToLoop(change: SettingsChange): void {
    if (!loop) return;
    if (hasSettingChanged(change, ['key', 'octave'])) {
      loop.releaseNotes();
      soundingChord.publishChord(null, clock.getTimeMs());
    } else if (hasSettingChanged(change, ['arpOn'])) {
      loop.releaseNotes();
    } else if (
      hasSettingChanged(change, ['arpPattern', 'arpRate', 'instrumentPreset', 'smoothChordsOn'])
    ) {
      loop.replaceChords(buildLoopChords());
    }
  }

  chordPads.subscribeToPresses((degree) => {
    stopLoop();
    if (state.progression?.steps[state.nextStepIndex]?.degree === degree) {
      completeStep(state.nextStepIndex);
    }
  });
  padChords.subscribe(() => loop?.replaceChords(buildLoopChords()));
  settings.subscribe((change) => {
    if (state.progression && hasSettingChanged(change, ['scale'])) {
      const { id } = state.progression;
      chooseProgression(
        getProgressions(change.current.scale).find((candidate) => candidate.id === id) ?? null,
      );
    } else {
      applySettingsToLoop(change);
    }
  });

  return { state, chooseProgression, startLoop, stopLoop };
}
