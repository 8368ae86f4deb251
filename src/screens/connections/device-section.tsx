import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { isLocalSoundOn } from '../../network/connection-sound';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Switch } from '../../ui/switch';
import { useServices } from '../services-context';
import { NameRow } from './name-row';
import { OwnAvatar } from './player-avatar';

const MODE_TEXTS = {
  join: { name: 'Your name in a jam', sound: 'As well as on the host' },
  midi: { name: 'Your name on the computer', sound: 'As well as on the computer' },
};

export function DeviceSection({ mode }: { mode: keyof typeof MODE_TEXTS }): ReactElement {
  const { connections, settings } = useServices();
  const { deviceName, localSoundOn } = useSnapshot(settings.state);

  return (
    <Section title="This device">
      <Card>
        <NameRow
          testID="device-name"
          name={deviceName}
          subtitle={MODE_TEXTS[mode].name}
          leading={<OwnAvatar name={deviceName} />}
          dialogTitle="Name this device"
          message="Others on this network can see the name."
          onSubmit={connections.renameDevice}
        />
        <Switch
          testID="local-sound-switch"
          title="Play sound on this device"
          subtitle={MODE_TEXTS[mode].sound}
          isOn={isLocalSoundOn(localSoundOn, mode)}
          onChange={(isOn) => settings.updateSettings({ localSoundOn: isOn })}
        />
      </Card>
    </Section>
  );
}
