import { createEmitter, type Subscribe } from '../base/emitter';
import { getDiatonicQuality, type ChordQualityId } from '../theory/chord-qualities';
import { DEGREES, type Degree, type ScaleId } from '../theory/scales';

/** A quality that the user chose for one pad of one scale, in every key. */
export interface ChordPadState {
  scale: ScaleId;
  degree: Degree;
  quality: ChordQualityId;
}

/** A change of one pad. A `null` quality restores its diatonic triad. */
export interface ChordPadUpdate extends Omit<ChordPadState, 'quality'> {
  quality: ChordQualityId | null;
}

export interface ChordQualityStore {
  /** The chosen quality, or else the diatonic triad. */
  getQuality: (scale: ScaleId, degree: Degree) => ChordQualityId;
  setQuality: (padState: ChordPadState) => void;
  resetQualities: (scale: ScaleId) => void;
  /** Applies values read from storage, in order, without having them saved. */
  restorePadStates: (padUpdates: readonly ChordPadUpdate[]) => void;
  subscribe: Subscribe<void>;
  /** Notifies of the pads that the user changed. */
  subscribeToUpdates: Subscribe<readonly ChordPadUpdate[]>;
}

export function createChordQualityStore(): ChordQualityStore {
  const changes = createEmitter();
  const updates = createEmitter<readonly ChordPadUpdate[]>();
  const qualitiesByPad = new Map<string, ChordQualityId | null>();

  function applyUpdates(padUpdates: readonly ChordPadUpdate[]): void {
    for (const { scale, degree, quality } of padUpdates) {
      qualitiesByPad.set(getPadKey(scale, degree), quality);
    }
    changes.emit();
  }

  function updatePads(padUpdates: readonly ChordPadUpdate[]): void {
    applyUpdates(padUpdates);
    updates.emit(padUpdates);
  }

  return {
    getQuality: (scale, degree) =>
      qualitiesByPad.get(getPadKey(scale, degree)) ?? getDiatonicQuality(scale, degree),
    setQuality: (padState) => updatePads([padState]),
    resetQualities: (scale) =>
      updatePads(DEGREES.map((degree) => ({ scale, degree, quality: null }))),
    restorePadStates: applyUpdates,
    subscribe: changes.subscribe,
    subscribeToUpdates: updates.subscribe,
  };
}

function getPadKey(scale: ScaleId, degree: Degree): string {
  return `${scale} ${degree}`;
}
