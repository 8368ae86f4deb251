import Laptop from 'lucide-react-native/icons/laptop';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import type { MidiSender } from '../../../network/rtp-midi/midi-sender-types';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { AddressRow } from '../address-row';
import { IconBadge } from '../icon-badge';

export function ComputerList({ sender }: { sender: MidiSender }): ReactElement {
  const { computers } = useSnapshot(sender.state);

  return (
    <Section title="Computers nearby">
      <Card>
        {computers.map((computer) => (
          <ListRow
            key={computer.name}
            testID="computer-row"
            leading={<IconBadge icon={Laptop} tone="success" />}
            title={computer.name}
            subtitle={computer.addresses[0]}
            accessibilityHint="Connects to this computer"
            onPress={() => sender.connectToComputer(computer)}
          />
        ))}
        {computers.length === 0 && (
          <ListRow
            leading={<IconBadge icon={Search} />}
            title="None found yet"
            subtitle="A computer shows up once it’s set up. The steps are below."
          />
        )}
      </Card>
      <AddressRow
        testID="midi-address"
        title="Connect by address"
        message="Type the computer’s address. If its port isn’t 5004, add a colon and the port."
        submitLabel="Connect"
        onSubmit={sender.connectToAddress}
      />
    </Section>
  );
}
