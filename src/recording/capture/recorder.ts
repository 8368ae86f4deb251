import { proxy } from 'valtio/vanilla';
import type { Take } from '../recording';
import type { RecordingLibrary } from '../recording-library';
import {
  startRecordingSession,
  type RecordingSession,
  type SessionDependencies,
} from './recording-session';

const LIMIT_MESSAGE = 'Recording stopped at the 30-minute limit.';

export interface RecorderDependencies extends SessionDependencies {
  saveTake: RecordingLibrary['saveTake'];
}

/** Receives the finished take of a recording that must not reach the database by itself. */
export type DraftHandler = (take: Take) => void;

export interface RecorderState {
  isRecording: boolean;
  /** Whole seconds since Rec was tapped. */
  elapsedSeconds: number;
}

export interface Recorder {
  /** A valtio proxy. */
  state: Readonly<RecorderState>;
  toggleRecording: () => void;
  /** Resolves when the take is saved, or is reported as unsaved. It never rejects. */
  stopRecording: () => Promise<void>;
  /** While a handler is set, each recording that starts is a draft. */
  setDraftHandler: (handler: DraftHandler | null) => void;
  /** Ends a draft that is being recorded and drops it. Any other recording goes on. */
  cancelDraft: () => void;
}

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { notifier, saveTake } = dependencies;
  const state = proxy<RecorderState>({ isRecording: false, elapsedSeconds: 0 });
  let session: RecordingSession | null = null;
  let nextDraftHandler: DraftHandler | null = null;
  let sessionDraftHandler: DraftHandler | null = null;

  function startRecording(): void {
    sessionDraftHandler = nextDraftHandler;
    session = startRecordingSession(dependencies, {
      isPersisted: sessionDraftHandler === null,
      onSecondElapsed(elapsedSeconds) {
        state.elapsedSeconds = elapsedSeconds;
      },
      onLimitReached() {
        notifier.showNotification({ kind: 'info', message: LIMIT_MESSAGE });
        // The save's notification replaces that one, so it gives the reason again.
        void stopRecording((name) => `${LIMIT_MESSAGE} Saved “${name}”.`);
      },
    });
    state.isRecording = true;
  }

  function endSession(): Take | undefined {
    const take = session?.finishTake();
    session = null;
    Object.assign(state, { isRecording: false, elapsedSeconds: 0 });
    return take;
  }

  async function stopRecording(describeSuccess?: (name: string) => string): Promise<void> {
    const take = endSession();
    if (!take) return;
    if (take.events.length === 0) {
      notifier.showNotification({ kind: 'info', message: 'Nothing recorded.' });
    } else if (sessionDraftHandler) {
      sessionDraftHandler(take);
    } else {
      await saveTake(take, describeSuccess);
    }
  }

  return {
    state,
    toggleRecording() {
      if (session) void stopRecording();
      else startRecording();
    },
    stopRecording: () => stopRecording(),
    setDraftHandler(handler) {
      nextDraftHandler = handler;
    },
    cancelDraft() {
      if (sessionDraftHandler) endSession();
    },
  };
}
