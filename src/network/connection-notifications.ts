import { subscribe } from 'valtio/vanilla';
import type { Notifier } from '../notifications/notifier';
import { describeDisconnection } from './connection-messages';
import type { MidiModeState } from './connection-modes';
import type { JamGuest } from './jam/jam-guest';

/** Calls `listener` after each batch of changes to the proxy `state` that alters the selection. */
function watchSelection<Value>(
  state: object,
  selectValue: () => Value,
  listener: (current: Value, previous: Value) => void,
): void {
  let current = selectValue();
  subscribe(state, () => {
    const previous = current;
    current = selectValue();
    if (current !== previous) listener(current, previous);
  });
}

/** Reports what the host or the network does to a guest, who is usually on Play. */
export function startGuestNotifications(guest: JamGuest, notifier: Notifier): void {
  const { state } = guest;
  guest.subscribeToDisconnections((disconnection) => {
    const { message, detail } = describeDisconnection(disconnection);
    // For every other reason the mode stays on, and its screen shows the detail.
    const isModeEnding = disconnection.reason === 'hostLeft';
    notifier.showNotification({ kind: 'info', message, ...(isModeEnding && { detail }) });
  });
  watchSelection(
    state,
    () => state.status,
    (status, previousStatus) => {
      const { session } = state;
      if (session && status === 'lost') {
        notifier.showNotification({
          kind: 'error',
          message: `Lost touch with ${session.hostName}`,
          detail: 'Keep playing. You’ll join again when it’s back.',
        });
      } else if (session && status === 'joined' && previousStatus === 'lost') {
        notifier.showNotification({ kind: 'success', message: `Back in ${session.hostName}` });
      }
    },
  );
  watchSelection(
    state,
    () => state.session?.isMuted ?? false,
    (isMuted) => {
      if (!state.session) return;
      const message = isMuted ? 'The host muted you' : 'The host can hear you again';
      notifier.showNotification({ kind: 'info', message });
    },
  );
}

/** A computer can start or lose a session while the user is on Play. */
export function startMidiNotifications(state: MidiModeState, notifier: Notifier): void {
  watchSelection(
    state,
    () => state.sender?.state.connection.status,
    (status, previousStatus) => {
      const connection = state.sender?.state.connection;
      if (connection?.status === 'connected') {
        const message = `Sending MIDI to ${connection.peerName}`;
        notifier.showNotification({ kind: 'success', message });
      } else if (connection?.status === 'lost') {
        notifier.showNotification({
          kind: 'error',
          message: `Lost touch with ${connection.peerName}`,
          detail: 'Check that it’s awake and on the same Wi-Fi.',
        });
      } else if (connection?.status === 'refused' || connection?.status === 'unanswered') {
        const message = `Couldn’t connect to ${connection.peerName}`;
        notifier.showNotification({ kind: 'error', message });
      } else if (status === 'waiting' && previousStatus === 'connected') {
        notifier.showNotification({ kind: 'info', message: 'The computer is disconnected' });
      }
    },
  );
}
