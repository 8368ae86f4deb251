import Users from 'lucide-react-native/icons/users';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { formatGuestCount } from '../../../network/connection-messages';
import type { JamGuestStatus, JamSessionSummary } from '../../../network/jam/guest-state';
import { useServices } from '../../services-context';
import { PLAY_ACTION, StatusCard, type StatusCardProps } from '../status-card';
import { useMusicSummary } from '../use-music-summary';

function describeSession(
  status: JamGuestStatus,
  session: JamSessionSummary,
  musicSummary: string,
): Omit<StatusCardProps, 'title'> {
  if (status === 'joining') return { icon: 'spinner', subtitle: 'Joining…' };
  if (status === 'reconnecting') {
    return {
      icon: 'spinner',
      tone: 'warning',
      subtitle: 'Reconnecting…',
      message: 'Your place is kept. Until then, your notes play on this device.',
    };
  }
  if (status === 'lost') {
    return {
      icon: WifiOff,
      tone: 'warning',
      subtitle: 'Connection lost',
      message: 'Check the Wi-Fi on both devices. You’ll join again when the host is back.',
    };
  }
  const { isMuted, isFollowingHost, guestCount, latencyMs } = session;
  if (isMuted) {
    return {
      icon: VolumeX,
      tone: 'warning',
      latencyMs,
      subtitle: 'Muted by the host',
      message: 'Your notes don’t play on the host until they unmute you.',
    };
  }
  return {
    icon: Users,
    tone: 'success',
    latencyMs,
    subtitle: `Joined · ${formatGuestCount(guestCount)}`,
    message: isFollowingHost
      ? `Your notes play on the host, and everyone is in ${musicSummary}.`
      : 'Your notes play on the host, in your own key and tempo.',
  };
}

/** The jam that this device is joining or is in. */
export function JamCard(): ReactElement | null {
  const { guest } = useServices().connections;
  const { status, session } = useSnapshot(guest.state);
  const musicSummary = useMusicSummary();
  if (!session) return null;

  const leaveAction = {
    label: status === 'joining' ? 'Cancel' : 'Leave jam',
    testID: 'leave-jam-button',
    onPress: guest.startSearching,
  };
  return (
    <StatusCard
      testID={`jam-${status}`}
      title={session.hostName}
      actions={status === 'joined' ? [leaveAction, PLAY_ACTION] : [leaveAction]}
      {...describeSession(status, session, musicSummary)}
    />
  );
}
