import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { Switch } from '../../../ui/switch';
import { useServices } from '../../services-context';
import { IconBadge } from '../icon-badge';
import { LocalAddressRow } from '../local-address-row';
import { NameRow } from '../name-row';
import { useMusicSummary } from '../use-music-summary';

export function SessionSection(): ReactElement {
  const { connections, settings } = useServices();
  const { jamSessionName, guestsFollowHost } = useSnapshot(settings.state);
  const { status, addresses } = useSnapshot(connections.host.state);
  const musicSummary = useMusicSummary();
  const isReachable = status === 'hosting' && addresses.length > 0;

  return (
    <Section title="Session">
      <Card>
        <NameRow
          testID="session-name"
          name={jamSessionName}
          subtitle={musicSummary}
          leading={<IconBadge icon={RadioTower} tone={isReachable ? 'success' : 'neutral'} />}
          dialogTitle="Name your jam"
          message="Guests pick this name from their list."
          onSubmit={connections.host.renameSession}
        />
        <LocalAddressRow addresses={addresses} subtitle="For guests who join by address" />
        <Switch
          testID="guests-follow-switch"
          title="Guests follow my key and tempo"
          isOn={guestsFollowHost}
          onChange={(isOn) => settings.updateSettings({ guestsFollowHost: isOn })}
        />
      </Card>
    </Section>
  );
}
