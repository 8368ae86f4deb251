import type { Chord } from '../../theory/chords';
import { useServices } from '../services-context';
import { useProxySelector } from '../use-proxy-selector';

/** Returns this device's chord, or else that of the jam's host or of the play-along recording. */
export function useDisplayedChord(): Chord | null {
  const { instrument, accompaniment } = useServices();
  const localChord = useProxySelector(instrument.soundingChord.state, (state) => state.chord);
  const accompanimentChord = useProxySelector(accompaniment.state, (state) => state.chord);
  return localChord ?? accompanimentChord;
}
