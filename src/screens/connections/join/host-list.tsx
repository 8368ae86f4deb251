import RadioTower from 'lucide-react-native/icons/radio-tower';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { StatusView } from '../../../ui/status-view';
import { useServices } from '../../services-context';
import { AddressRow } from '../address-row';
import { IconBadge } from '../icon-badge';

export function HostList(): ReactElement {
  const { guest } = useServices().connections;
  const { hosts, hasSearchTimedOut, hasDiscoveryFailed } = useSnapshot(guest.state);

  return (
    <Section title="Jams nearby">
      <Card>
        {hosts.map(({ peerId, name, addresses }) => (
          <ListRow
            key={peerId}
            testID="host-row"
            leading={<IconBadge icon={RadioTower} tone="success" />}
            title={name}
            subtitle={addresses[0]?.address}
            accessibilityHint="Joins this jam"
            onPress={() => guest.joinHost(peerId)}
          />
        ))}
        {hosts.length === 0 && !hasDiscoveryFailed && (
          <SearchStatus hasTimedOut={hasSearchTimedOut} />
        )}
      </Card>
      <AddressRow
        testID="join-address"
        title="Join by address"
        message="Type the address that the host’s Connections screen shows."
        submitLabel="Join"
        onSubmit={guest.joinAddress}
      />
    </Section>
  );
}

function SearchStatus({ hasTimedOut }: { hasTimedOut: boolean }): ReactElement {
  return hasTimedOut ? (
    <StatusView
      kind="empty"
      icon={SearchX}
      title="No hosts found on this network."
      message="Some school and guest Wi-Fi hides devices. Join by address, or put everyone on one phone’s hotspot."
    />
  ) : (
    <StatusView
      kind="loading"
      title="Searching…"
      message="A jam shows up here when someone on this Wi-Fi hosts one."
    />
  );
}
