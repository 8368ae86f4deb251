import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useServices } from '../../services-context';
import { PlayerAvatar } from '../player-avatar';

export function RemovedGuestsSection(): ReactElement | null {
  const { host } = useServices().connections;
  const { removedGuests } = useSnapshot(host.state);
  if (removedGuests.length === 0) return null;

  return (
    <Section title="Removed" footer="They can’t join this jam again until you allow it.">
      <Card>
        {removedGuests.map(({ removalId, name }) => (
          <ListRow
            key={removalId}
            testID="removed-guest-row"
            leading={<PlayerAvatar name={name} isDimmed />}
            title={name}
            trailing={
              <Button
                label="Allow"
                accessibilityLabel={`Allow ${name}`}
                onPress={() => host.allowGuest(removalId)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
