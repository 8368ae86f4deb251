import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/notice';

export function OfflineNotice(): ReactElement {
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
