import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { MAX_OCTAVE, MIN_OCTAVE } from '../../settings/settings-schema';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { useServices } from '../services-context';

const OCTAVE_OPTIONS = Array.from({ length: MAX_OCTAVE - MIN_OCTAVE + 1 }, (_, index) => {
  const octave = MIN_OCTAVE + index;
  return { value: octave, label: String(octave), accessibilityLabel: `Octave ${octave}` };
});

export function OctaveSection(): ReactElement {
  const { settings } = useServices();
  const { octave } = useSnapshot(settings.state);
  return (
    <Section title="Octave">
      <SegmentedControl
        accessibilityLabel="Octave"
        testIDPrefix="octave-option"
        options={OCTAVE_OPTIONS}
        value={octave}
        onChange={(value) => settings.updateSettings({ octave: value })}
      />
    </Section>
  );
}
