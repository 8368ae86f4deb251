import { proxy } from 'valtio/vanilla';
import type { Clock } from '../timing/clock';
import type { Recorder } from './capture/recorder';
import type { Player } from './playback/player';
import type { Take } from './recording';
import type { RecordingLibrary } from './recording-library';
import { buildSequence } from './sequence';

export interface DraftDependencies {
  clock: Clock;
  recorder: Recorder;
  player: Player;
  library: RecordingLibrary;
}

/** A recording that leaves no row, and uses no "Sketch N", unless the user keeps it. */
export interface DraftRecording {
  /** A valtio proxy. `draftId` is the player's `recordingId` while the draft plays. */
  state: Readonly<{ draftId: string | null }>;
  /** While enabled, a recording that starts becomes the draft when it stops, replacing the last. */
  setDraftModeEnabled: (isEnabled: boolean) => void;
  playDraft: () => Promise<void>;
  keepDraft: () => Promise<void>;
  /** Also ends a draft that is still being recorded. */
  discardDraft: () => void;
}

export function createDraftRecording(dependencies: DraftDependencies): DraftRecording {
  const { clock, recorder, player, library } = dependencies;
  const state = proxy<{ draftId: string | null }>({ draftId: null });
  let draft: Take | null = null;

  function setDraft(take: Take | null): void {
    if (draft && player.state.recordingId === draft.id) player.closeRecording();
    draft = take;
    state.draftId = take?.id ?? null;
  }

  return {
    state,
    setDraftModeEnabled: (isEnabled) => recorder.setDraftHandler(isEnabled ? setDraft : null),
    async playDraft() {
      if (draft) await player.openRecording(draft.id, buildSequence(clock, draft.events));
    },
    async keepDraft() {
      const take = draft;
      setDraft(null);
      if (take) await library.saveTake(take);
    },
    discardDraft() {
      recorder.cancelDraft();
      setDraft(null);
    },
  };
}
