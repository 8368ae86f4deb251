import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { Notice } from '../../../ui/notice';
import { useServices } from '../../services-context';
import { DiscoveryNotice, OfflineNotice } from '../network-notices';
import { GuestsSection } from './guests-section';
import { RemovedGuestsSection } from './removed-guests-section';
import { SessionSection } from './session-section';

export function HostPanel(): ReactElement {
  return (
    <>
      <HostNotice />
      <SessionSection />
      <GuestsSection />
      <RemovedGuestsSection />
    </>
  );
}

function HostNotice(): ReactElement | null {
  const { host } = useServices().connections;
  const { status, addresses, hasDiscoveryFailed } = useSnapshot(host.state);

  if (status === 'failed') {
    return (
      <Notice
        testID="host-failure-notice"
        icon={CircleAlert}
        title="The jam can’t use the network"
        message="Check that Wi-Fi is on. The app keeps trying."
      />
    );
  }
  if (status === 'hosting' && addresses.length === 0) return <OfflineNotice />;
  if (hasDiscoveryFailed) return <DiscoveryNotice message="Guests can still join by address." />;
  return null;
}
