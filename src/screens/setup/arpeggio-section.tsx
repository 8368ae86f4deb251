import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MoveDownRight from 'lucide-react-native/icons/move-down-right';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import type { ArpeggioPattern, ArpeggioRate } from '../../theory/arpeggio-patterns';
import { Section } from '../../ui/section';
import { SegmentedControl, type SegmentOption } from '../../ui/segmented-control';
import { useServices } from '../services-context';

const PATTERN_OPTIONS: SegmentOption<ArpeggioPattern>[] = [
  { value: 'up', label: 'Up', icon: MoveUpRight },
  { value: 'down', label: 'Down', icon: MoveDownRight },
  { value: 'upDown', label: 'Up-Down', icon: ChevronUp },
  { value: 'random', label: 'Random', icon: Shuffle },
];

const RATE_OPTIONS: SegmentOption<ArpeggioRate>[] = [
  { value: '1/4', label: '1/4', accessibilityLabel: '1/4, one note a beat' },
  { value: '1/8', label: '1/8', accessibilityLabel: '1/8, two notes a beat' },
  { value: '1/16', label: '1/16', accessibilityLabel: '1/16, four notes a beat' },
  { value: '1/8T', label: '1/8 triplet', accessibilityLabel: '1/8 triplet, three notes a beat' },
];

export function ArpeggioSection(): ReactElement {
  const { settings } = useServices();
  const { arpPattern, arpRate } = useSnapshot(settings.state);
  return (
    <Section
      title="Arpeggio"
      footer="With Arp on, a chord plays one note at a time, in this order and at this speed."
    >
      <SegmentedControl
        accessibilityLabel="Arpeggio pattern"
        testIDPrefix="arp-pattern-option"
        options={PATTERN_OPTIONS}
        value={arpPattern}
        onChange={(value) => settings.updateSettings({ arpPattern: value })}
      />
      <SegmentedControl
        accessibilityLabel="Arpeggio rate"
        testIDPrefix="arp-rate-option"
        options={RATE_OPTIONS}
        value={arpRate}
        onChange={(value) => settings.updateSettings({ arpRate: value })}
      />
    </Section>
  );
}
