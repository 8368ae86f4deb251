import { proxy } from 'valtio/vanilla';
import type { ModeLifecycle } from './connection-controller';
import type { JamGuest } from './jam/jam-guest';
import type { JamHost } from './jam/jam-host';
import type { MidiSender } from './rtp-midi/midi-sender-types';

export interface MidiModeState {
  /** `null` while the mode is off or starting. A change of its `state` is a change of this one. */
  sender: MidiSender | null;
}

export function createJoinMode(guest: JamGuest): ModeLifecycle {
  return {
    startMode: guest.startSearching,
    stopMode: guest.stopGuest,
    suspendMode: guest.suspendConnection,
    resumeMode: guest.resumeConnection,
  };
}

export function createHostMode(host: JamHost): ModeLifecycle {
  return {
    startMode: host.startHosting,
    stopMode: host.stopHosting,
    suspendMode: host.suspendConnection,
    resumeMode: host.resumeConnection,
  };
}

/** `state` is a valtio proxy. */
export function createMidiMode(
  startSender: () => MidiSender,
): ModeLifecycle & { state: Readonly<MidiModeState> } {
  const state = proxy<MidiModeState>({ sender: null });
  let lifecycle: 'stopped' | 'active' | 'suspended' = 'stopped';
  /** A new sender waits for the previous one's ports, so that its port number is the same. */
  let isClosingPorts = false;

  function startSenderIfReady(): void {
    if (lifecycle === 'active' && !isClosingPorts) state.sender ??= startSender();
  }

  function activateMode(): void {
    lifecycle = 'active';
    state.sender?.resumeSender();
    startSenderIfReady();
  }

  async function stopMode(): Promise<void> {
    lifecycle = 'stopped';
    const { sender } = state;
    if (!sender) return;
    state.sender = null;
    isClosingPorts = true;
    await sender.stopSender();
    isClosingPorts = false;
    startSenderIfReady();
  }

  return {
    state,
    startMode: activateMode,
    resumeMode: activateMode,
    stopMode: () => void stopMode(),
    suspendMode() {
      lifecycle = 'suspended';
      state.sender?.suspendSender();
    },
  };
}
