import Hand from 'lucide-react-native/icons/hand';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Switch } from '../../ui/switch';
import { useServices } from '../services-context';

export function PlayingAidsSection(): ReactElement {
  const { settings } = useServices();
  const { smoothChordsOn, stripOctaveCount } = useSnapshot(settings.state);
  return (
    <Section title="Easier playing">
      <Card>
        <Switch
          testID="smooth-chords-switch"
          icon={Spline}
          title="Smooth chord changes"
          subtitle="Each chord stays close to the last one"
          isOn={smoothChordsOn}
          onChange={(isOn) => settings.updateSettings({ smoothChordsOn: isOn })}
        />
        <Switch
          testID="one-octave-switch"
          icon={Hand}
          title="One-octave strip"
          subtitle="Fewer, wider notes"
          isOn={stripOctaveCount === 1}
          onChange={(isOn) => settings.updateSettings({ stripOctaveCount: isOn ? 1 : 2 })}
        />
      </Card>
    </Section>
  );
}
