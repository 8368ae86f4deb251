import { proxy } from 'valtio/vanilla';
import { createEmitter, type Subscribe } from '../base/emitter';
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
  /** Notifies synchronously when a recording has become the draft. */
  subscribeToDrafts: Subscribe<void>;
  playDraft: () => Promise<void>;
  keepDraft: () => Promise<void>;
  /** Also ends a draft that is still being recorded. */
  discardDraft: () => void;
}

export function createDraftRecording(dependencies: DraftDependencies): DraftRecording {
  const { clock, recorder, player, library } = dependencies;
  const state = proxy<{ draftId: string | null }>({ draftId: null });
  const drafts = createEmitter();
  let draft: Take | null = null;

  function setDraft(take: Take | null): void {
    if (draft && player.state.recordingId === draft.id) player.closeRecording();
    draft = take;
    state.draftId = take?.id ?? null;
    if (take) drafts.emit();
  }

  return {
    state,
    setDraftModeEnabled: (isEnabled) => recorder.setDraftHandler(isEnabled ? setDraft : null),
    subscribeToDrafts: drafts.subscribe,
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
