import type { Services } from '../../services/create-services';

/** Saves the tour's draft, and then finishes the tour, which would otherwise discard it. */
export function keepTourRecording({ recordings, tour }: Services): void {
  void recordings.draft.keepDraft();
  tour.finishTour();
}
