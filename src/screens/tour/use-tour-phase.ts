import type { TourStep } from '../../services/tour';
import { useServices } from '../services-context';
import { useProxySelector } from '../use-proxy-selector';

/** A step, or a later moment of a step that has several. */
export type TourPhase = TourStep | 'arpeggioOn' | 'recording' | 'playback';

/** Returns `null` while the tour is not shown. */
export function useTourPhase(): TourPhase | null {
  const { tour, settings, recordings } = useServices();
  const step = useProxySelector(tour.state, (state) => state.step);
  const isArpeggioOn = useProxySelector(
    settings.state,
    (state) => step === 'arpeggio' && state.arpOn,
  );
  const isRecording = useProxySelector(
    recordings.recorder.state,
    (state) => step === 'record' && state.isRecording,
  );
  const hasDraft = useProxySelector(
    recordings.draft.state,
    (state) => step === 'record' && state.draftId !== null,
  );

  if (isArpeggioOn) return 'arpeggioOn';
  if (isRecording) return 'recording';
  return hasDraft ? 'playback' : step;
}
