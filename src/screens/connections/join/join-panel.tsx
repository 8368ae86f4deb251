import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { describeDisconnection } from '../../../network/connection-messages';
import type { Disconnection } from '../../../network/jam/guest-state';
import { Notice } from '../../../ui/notice';
import { useServices } from '../../services-context';
import { DeviceSection } from '../device-section';
import { DiscoveryNotice } from '../network-notices';
import { HostList } from './host-list';
import { JamCard } from './jam-card';

export function JoinPanel(): ReactElement {
  const { guest } = useServices().connections;
  const { status, disconnection, hasDiscoveryFailed } = useSnapshot(guest.state);
  const isChoosingHost = status === 'searching' || status === 'joining';

  return (
    <>
      {disconnection && <DisconnectionNotice disconnection={disconnection} />}
      <JamCard />
      {isChoosingHost && hasDiscoveryFailed && (
        <DiscoveryNotice message="Join by the address on the host’s screen." />
      )}
      {isChoosingHost && <HostList />}
      <DeviceSection mode="join" />
    </>
  );
}

function DisconnectionNotice({ disconnection }: { disconnection: Disconnection }): ReactElement {
  const { message, detail } = describeDisconnection(disconnection);
  return (
    <Notice testID="disconnection-notice" icon={CircleAlert} title={message} message={detail} />
  );
}
