import { proxy } from 'valtio/vanilla';
import type { ConnectionMode } from '../settings/settings-schema';
import type { SettingsStore } from '../settings/settings-store';
import type { NetworkPlatform } from './network-platform';

export type NetworkMode = Exclude<ConnectionMode, 'off'>;

/** The controller stops, suspends and resumes only the mode that it has started. */
export interface ModeLifecycle {
  startMode: () => void;
  stopMode: () => void;
  suspendMode: () => void;
  resumeMode: () => void;
}

export interface AccessRequest {
  /** `explaining` waits for `acceptExplanation`, and `prompting` for the system's answer. */
  status: 'explaining' | 'prompting' | 'denied';
  requestedMode: NetworkMode;
}

export interface ConnectionState {
  /** The running mode. It is `off` while there is an `accessRequest`. */
  mode: ConnectionMode;
  accessRequest: AccessRequest | null;
}

export interface ConnectionController {
  /** A valtio proxy. */
  state: Readonly<ConnectionState>;
  /** Stops the running mode and, once local network access is granted, starts `mode`. */
  selectMode: (mode: ConnectionMode) => void;
  /** Proceeds from the permission explanation to the system's prompt. */
  acceptExplanation: () => void;
  /** Stops the running mode, and leaves it in the `connectionMode` setting to be resumed. */
  stopRunningMode: () => void;
  /** The system invalidates a backgrounded app's sockets, so the running mode closes its own. */
  setSuspended: (isSuspended: boolean) => void;
}

interface ConnectionControllerDependencies {
  network: Pick<NetworkPlatform, 'requestAccess'>;
  settings: SettingsStore;
  modes: Record<NetworkMode, ModeLifecycle>;
}

/** Runs at most one mode. It starts `off`, whatever the `connectionMode` setting holds. */
export function createConnectionController({
  network,
  settings,
  modes,
}: ConnectionControllerDependencies): ConnectionController {
  const state = proxy<ConnectionState>({ mode: 'off', accessRequest: null });
  let isSuspended = false;
  let isAwaitingAnswer = false;

  function getRunningMode(): ModeLifecycle | null {
    return state.mode === 'off' ? null : modes[state.mode];
  }

  function stopRunningMode(): void {
    getRunningMode()?.stopMode();
    state.mode = 'off';
  }

  function switchMode(mode: ConnectionMode): void {
    stopRunningMode();
    state.mode = mode;
    state.accessRequest = null;
    settings.updateSettings({ connectionMode: mode });
    getRunningMode()?.startMode();
    if (isSuspended) getRunningMode()?.suspendMode();
  }

  /** Selections made while the system has not answered share its one answer. */
  async function requestAccess(requestedMode: NetworkMode): Promise<void> {
    state.accessRequest = { status: 'prompting', requestedMode };
    if (isAwaitingAnswer) return;
    isAwaitingAnswer = true;
    // A check that fails is not a refusal, and each mode reports its own socket errors.
    const answer = await network.requestAccess().catch(() => 'granted');
    isAwaitingAnswer = false;
    handleAnswer(answer === 'granted');
  }

  function handleAnswer(isGranted: boolean): void {
    if (!state.accessRequest) return;
    const { requestedMode } = state.accessRequest;
    switchMode(isGranted ? requestedMode : 'off');
    if (!isGranted) state.accessRequest = { status: 'denied', requestedMode };
  }

  return {
    state,
    selectMode(mode) {
      if (mode !== 'off' && mode === state.mode) return;
      if (mode === 'off' || state.mode !== 'off') {
        switchMode(mode);
      } else if (settings.getSettings().networkPermissionExplained) {
        // The system prompts once. Later requests only detect a change made in its settings.
        void requestAccess(mode);
      } else {
        state.accessRequest = { status: 'explaining', requestedMode: mode };
      }
    },
    acceptExplanation() {
      if (state.accessRequest?.status !== 'explaining') return;
      settings.updateSettings({ networkPermissionExplained: true });
      void requestAccess(state.accessRequest.requestedMode);
    },
    stopRunningMode,
    setSuspended(nextIsSuspended) {
      if (nextIsSuspended === isSuspended) return;
      isSuspended = nextIsSuspended;
      if (isSuspended) getRunningMode()?.suspendMode();
      else getRunningMode()?.resumeMode();
    },
  };
}
