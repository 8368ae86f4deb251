import { proxy, ref } from 'valtio/vanilla';
import { createEmitter, type Subscribe } from '../base/emitter';
import { getElement } from '../base/get-element';
import type { ChordQualityStore } from '../settings/chord-quality-store';
import { hasSettingChanged, type SettingsStore } from '../settings/settings-store';
import type { ChordQualityId } from '../theory/chord-qualities';
import { buildChord, type Chord } from '../theory/chords';
import { DEGREES, type Degree } from '../theory/scales';

interface PadQuality {
  degree: Degree;
  quality: ChordQualityId;
}

/** The chord of each of the seven pads, built in advance so that a press builds nothing. */
export interface PadChords {
  /** A valtio proxy. `chords[0]` is degree 1. */
  state: Readonly<{ chords: readonly Chord[] }>;
  getChord: (degree: Degree) => Chord;
  chooseQuality: (degree: Degree, quality: ChordQualityId) => void;
  resetQualities: () => void;
  /** Gives pads a progression's qualities, without saving them. A later choice replaces one. */
  setTemporaryQualities: (qualities: readonly PadQuality[]) => void;
  subscribe: Subscribe<void>;
}

export function createPadChords(
  settings: SettingsStore,
  chordQualities: ChordQualityStore,
): PadChords {
  const changes = createEmitter();
  let temporaryQualities: readonly PadQuality[] = [];
  const state = proxy({ chords: ref(buildChords()) });

  function buildChords(): Chord[] {
    const { key, scale, octave, inversion, voicing } = settings.getSettings();
    return DEGREES.map((degree) => {
      const quality =
        temporaryQualities.find((pad) => pad.degree === degree)?.quality ??
        chordQualities.getQuality(scale, degree);
      return buildChord({ key, scale, degree, quality, octave, inversion, voicing });
    });
  }

  function rebuildChords(): void {
    state.chords = ref(buildChords());
    changes.emit();
  }

  chordQualities.subscribe(rebuildChords);
  settings.subscribe((change) => {
    if (hasSettingChanged(change, ['key', 'scale', 'octave', 'inversion', 'voicing'])) {
      rebuildChords();
    }
  });

  return {
    state,
    getChord: (degree) => getElement(state.chords, degree - 1),
    chooseQuality(degree, quality) {
      temporaryQualities = temporaryQualities.filter((pad) => pad.degree !== degree);
      chordQualities.setQuality({ scale: settings.getSettings().scale, degree, quality });
    },
    resetQualities() {
      temporaryQualities = [];
      chordQualities.resetQualities(settings.getSettings().scale);
    },
    setTemporaryQualities(qualities) {
      temporaryQualities = qualities;
      rebuildChords();
    },
    subscribe: changes.subscribe,
  };
}
