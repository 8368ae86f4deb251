import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { getProgramFamily, getProgramName } from '../../midi/general-midi';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useServices } from '../services-context';
import { SoundPicture } from './sounds/sound-picture';

export function InstrumentSection(): ReactElement {
  const { instrumentPreset } = useSnapshot(useServices().settings.state);
  return (
    <Section title="Instrument">
      <ListRow
        testID="instrument-button"
        leading={<SoundPicture program={instrumentPreset} size={40} />}
        title={getProgramName(instrumentPreset)}
        subtitle={getProgramFamily(instrumentPreset).name}
        accessibilityHint="Opens the list of sounds."
        onPress={() => router.push('/sounds')}
      />
    </Section>
  );
}
