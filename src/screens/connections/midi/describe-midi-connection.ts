import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Laptop from 'lucide-react-native/icons/laptop';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { MidiConnection, MidiSender } from '../../../network/rtp-midi/midi-sender-types';
import { PLAY_ACTION, type StatusCardProps } from '../status-card';

const PEER_FAILURES = {
  refused: {
    icon: CircleAlert,
    subtitle: 'Refused the connection',
    message: 'On the computer, set “Who may connect to me” to Anyone, then try again.',
  },
  unanswered: {
    icon: CircleAlert,
    subtitle: 'Didn’t answer',
    message: 'Check that its network session is on, and that both devices are on the same Wi-Fi.',
  },
  lost: {
    icon: WifiOff,
    subtitle: 'Connection lost',
    message: 'Check that the computer is awake and on the same Wi-Fi.',
  },
};

export function describeMidiConnection(
  connection: MidiConnection,
  sender: MidiSender,
): StatusCardProps {
  const disconnectAction = { testID: 'midi-disconnect-button', onPress: sender.disconnectPeer };
  const retryAction = {
    label: 'Try again',
    variant: 'primary',
    testID: 'midi-retry-button',
    onPress: sender.retryConnection,
  } as const;

  switch (connection.status) {
    case 'closed':
      return { icon: 'spinner', title: 'Starting…' };
    case 'failed':
      return {
        icon: CircleAlert,
        tone: 'warning',
        title: 'Can’t use the network',
        subtitle: 'Check that Wi-Fi is on.',
        actions: [retryAction],
      };
    case 'waiting':
      return {
        icon: 'spinner',
        title: 'Waiting for a computer',
        subtitle: 'Tap one below, or connect from the computer.',
      };
    case 'connecting':
      return {
        icon: 'spinner',
        title: connection.peerName,
        subtitle: 'Connecting…',
        actions: [{ ...disconnectAction, label: 'Cancel' }],
      };
    case 'connected':
      return {
        icon: Laptop,
        tone: 'success',
        title: connection.peerName,
        subtitle: 'Connected',
        latencyMs: connection.latencyMs,
        message: 'In your music program, choose the network session as the MIDI input.',
        actions: [{ ...disconnectAction, label: 'Disconnect' }, PLAY_ACTION],
      };
    case 'refused':
    case 'unanswered':
    case 'lost':
      return {
        ...PEER_FAILURES[connection.status],
        tone: 'warning',
        title: connection.peerName,
        actions: [{ ...disconnectAction, label: 'Cancel' }, retryAction],
      };
  }
}
