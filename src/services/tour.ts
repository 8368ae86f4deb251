import { proxy } from 'valtio/vanilla';
import type { PerformanceEvent } from '../midi/events';
import type { DraftRecording } from '../recording/draft-recording';
import { hasSettingChanged } from '../settings/settings-store';
import type { CancelTimer } from '../timing/clock';
import type { CoreServices } from './core-services';

export const TOUR_STEPS = ['slide', 'modulation', 'chord', 'arpeggio', 'record'] as const;
export type TourStep = (typeof TOUR_STEPS)[number];

const REQUIRED_SLIDE_NOTE_COUNT = 4;
const REQUIRED_MODULATION = 80;
const REQUIRED_ARPEGGIO_NOTE_COUNT = 3;
/** Time to hear the result of an action before the next step appears. */
const ADVANCE_DELAY_MS = 1400;

export interface TourState {
  /** `null` while the tour is not shown. */
  step: TourStep | null;
  /** The user has done the step's action, and the next step is about to appear. */
  isStepDone: boolean;
}

/** Once the settings are restored, the tour is shown whenever `tourCompleted` is false. */
export interface Tour {
  /** A valtio proxy. */
  state: Readonly<TourState>;
  /** Finishes the tour after its last step. */
  advanceStep: () => void;
  /** A recording made in the tour is discarded unless it has been kept. */
  finishTour: () => void;
}

export function createTour(
  { platform, settings, settingsRestored, scheduler }: CoreServices,
  draft: DraftRecording,
): Tour {
  const state = proxy<TourState>({ step: null, isStepDone: false });
  const stepNotes = new Set<number>();
  let cancelAdvance: CancelTimer | null = null;

  function showStep(step: TourStep | null): void {
    cancelAdvance?.();
    stepNotes.clear();
    state.step = step;
    state.isStepDone = false;
  }

  function finishTour(): void {
    settings.updateSettings({ tourCompleted: true });
  }

  function advanceStep(): void {
    const nextStep = state.step && TOUR_STEPS[TOUR_STEPS.indexOf(state.step) + 1];
    if (nextStep) showStep(nextStep);
    else finishTour();
  }

  function completesStep(event: PerformanceEvent): boolean {
    switch (state.step) {
      case 'slide':
        return (
          event.type === 'noteOn' &&
          event.part === 'strip' &&
          stepNotes.add(event.note).size >= REQUIRED_SLIDE_NOTE_COUNT
        );
      case 'modulation':
        return event.type === 'modulation' && event.value >= REQUIRED_MODULATION;
      case 'chord':
        return event.type === 'chord' && event.chord !== null;
      case 'arpeggio': {
        const isArpeggioNote =
          event.type === 'noteOn' && event.part === 'chord' && settings.getSettings().arpOn;
        return isArpeggioNote && stepNotes.add(event.note).size >= REQUIRED_ARPEGGIO_NOTE_COUNT;
      }
      default:
        return false;
    }
  }

  function applySettings(): void {
    const { tourCompleted } = settings.getSettings();
    if (tourCompleted) draft.discardDraft();
    draft.setDraftModeEnabled(!tourCompleted);
    showStep(tourCompleted ? null : 'slide');
  }

  scheduler.subscribe((event) => {
    if (state.isStepDone || !completesStep(event)) return;
    state.isStepDone = true;
    cancelAdvance = platform.clock.startTimeout(advanceStep, ADVANCE_DELAY_MS);
  });
  draft.subscribeToDrafts(() => {
    showStep('record');
    void draft.playDraft();
  });
  // Before the restore, `tourCompleted` is its default, which would make any recording a draft.
  void settingsRestored.then(() => {
    settings.subscribe((change) => {
      if (hasSettingChanged(change, ['tourCompleted'])) applySettings();
    });
    applySettings();
  });

  return { state, advanceStep, finishTour };
}
