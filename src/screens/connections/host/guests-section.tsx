import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Users from 'lucide-react-native/icons/users';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { MAX_GUEST_COUNT } from '../../../network/jam/protocol-constants';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { StatusView } from '../../../ui/status-view';
import { spacing } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { GuestRow } from './guest-row';

function describeAdmission(isLocked: boolean, guestCount: number): string | undefined {
  if (isLocked) return 'The jam is locked, so nobody new can join.';
  return guestCount === MAX_GUEST_COUNT ? 'The jam is full.' : undefined;
}

export function GuestsSection(): ReactElement {
  const { host } = useServices().connections;
  const { guests, isLocked, isMuteAllOn } = useSnapshot(host.state);

  return (
    <Section
      title={`Guests · ${guests.length} of ${MAX_GUEST_COUNT}`}
      footer={describeAdmission(isLocked, guests.length)}
    >
      <View style={styles.toggles}>
        <Button
          testID="mute-all-button"
          role="switch"
          label="Mute all"
          icon={VolumeX}
          isChecked={isMuteAllOn}
          variant={isMuteAllOn ? 'primary' : 'subtle'}
          onPress={() => host.setAllMuted(!isMuteAllOn)}
          style={styles.toggle}
        />
        <Button
          testID="lock-jam-button"
          role="switch"
          label="Lock jam"
          icon={isLocked ? Lock : LockOpen}
          isChecked={isLocked}
          variant={isLocked ? 'primary' : 'subtle'}
          onPress={() => host.setLocked(!isLocked)}
          style={styles.toggle}
        />
      </View>
      <Card style={styles.list}>
        {guests.map((guest) => (
          <GuestRow key={guest.channel} guest={guest} />
        ))}
        {guests.length === 0 && (
          <StatusView
            kind="empty"
            icon={Users}
            title="Waiting for guests"
            message="On their devices, they open Connections, choose Join jam and tap your jam’s name."
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  toggle: { flexGrow: 1 },
  list: { paddingVertical: spacing.small },
});
