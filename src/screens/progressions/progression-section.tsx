import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useServices } from '../services-context';
import { useProxySelector } from '../use-proxy-selector';

/** Setup's entry to the progression guide. */
export function ProgressionSection(): ReactElement {
  const name = useProxySelector(
    useServices().instrument.guide.state,
    (state) => state.progression?.name,
  );
  return (
    <Section title="Progression guide">
      <ListRow
        testID="progression-button"
        icon={Footprints}
        title={name ?? 'Choose a progression'}
        subtitle="Follow the chords, or solo over them"
        onPress={() => router.push('/progressions')}
      />
    </Section>
  );
}
