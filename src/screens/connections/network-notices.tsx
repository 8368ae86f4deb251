import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { Notice } from '../../ui/notice';
import { useServices } from '../services-context';

/** A mode has no address until it has read them, which must not flash this notice. */
const OFFLINE_NOTICE_DELAY_MS = 500;

export function OfflineNotice(): ReactElement | null {
  const { clock } = useServices().platform;
  const [isDue, setIsDue] = useState(false);
  useEffect(() => clock.startTimeout(() => setIsDue(true), OFFLINE_NOTICE_DELAY_MS), [clock]);
  if (!isDue) return null;

  return (
    <Notice
      testID="offline-notice"
      icon={WifiOff}
      title="This device isn’t on a network"
      message="Join a Wi-Fi network or a phone’s hotspot. It doesn’t need internet."
    />
  );
}

/** `message` says how to connect without discovery. */
export function DiscoveryNotice({ message }: { message: string }): ReactElement {
  return (
    <Notice
      testID="discovery-notice"
      icon={SearchX}
      title="Devices can’t find each other"
      message={message}
    />
  );
}
