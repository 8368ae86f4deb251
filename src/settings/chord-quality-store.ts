import { createEmitter, type Subscribe } from '../base/emitter';
import { getDiatonicQuality, type ChordQualityId } from '../theory/chord-qualities';
import type { Degree, ScaleId } from '../theory/scales';

/** A quality that the user chose for one pad of one scale, in every key. */
export interface ChordPadState {
  scale: ScaleId;
  degree: Degree;
  quality: ChordQualityId;
}

export interface ChordQualityStore {
  /** The chosen quality, or else the diatonic triad. */
  getQuality: (scale: ScaleId, degree: Degree) => ChordQualityId;
  getPadStates: (scale: ScaleId) => ChordPadState[];
  setQuality: (padState: ChordPadState) => void;
  resetQualities: (scale: ScaleId) => void;
  /** Applies values read from storage, without having them saved. */
  restorePadStates: (padStates: readonly ChordPadState[]) => void;
  subscribe: Subscribe<void>;
  /** Notifies of the scale whose qualities the user changed. */
  subscribeToUpdates: Subscribe<ScaleId>;
}

export function createChordQualityStore(): ChordQualityStore {
  const changes = createEmitter();
  const updates = createEmitter<ScaleId>();
  let padStates: readonly ChordPadState[] = [];

  function setPadStates(nextPadStates: readonly ChordPadState[]): void {
    padStates = nextPadStates;
    changes.emit();
  }

  return {
    getQuality: (scale, degree) =>
      padStates.find((pad) => pad.scale === scale && pad.degree === degree)?.quality ??
      getDiatonicQuality(scale, degree),
    getPadStates: (scale) => padStates.filter((pad) => pad.scale === scale),
    setQuality(padState) {
      const otherPads = padStates.filter(
        (pad) => pad.scale !== padState.scale || pad.degree !== padState.degree,
      );
      setPadStates([...otherPads, padState]);
      updates.emit(padState.scale);
    },
    resetQualities(scale) {
      setPadStates(padStates.filter((pad) => pad.scale !== scale));
      updates.emit(scale);
    },
    restorePadStates: setPadStates,
    subscribe: changes.subscribe,
    subscribeToUpdates: updates.subscribe,
  };
}
