import type { Chord } from '../../theory/chords';
import { useServices } from '../services-context';
import { useDeferredSelector } from './use-deferred-selector';

const selectChord = (state: { chord: Chord | null }): Chord | null => state.chord;

/** Returns this device's chord, or else that of the jam's host or of the play-along recording. */
export function useDisplayedChord(): Chord | null {
  const { instrument, accompaniment } = useServices();
  const localChord = useDeferredSelector(instrument.soundingChord.state, selectChord);
  const accompanimentChord = useDeferredSelector(accompaniment.state, selectChord);
  return localChord ?? accompanimentChord;
}
