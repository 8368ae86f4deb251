import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import type { ArpeggioPattern, ArpeggioRate } from '../../theory/arpeggio-patterns';
import { Section } from '../../ui/section';
import { SegmentedControl, type SegmentOption } from '../../ui/segmented-control';
import { spacing } from '../../ui/tokens';
import { useServices } from '../services-context';

const DOT_SIZE = 6;
const DOT_OFFSET_PER_LEVEL = 4;

const PATTERN_OPTIONS: SegmentOption<ArpeggioPattern>[] = [
  { value: 'up', label: 'Up', renderPicture: (color) => renderSteps([0, 1, 2, 3], color) },
  { value: 'down', label: 'Down', renderPicture: (color) => renderSteps([3, 2, 1, 0], color) },
  {
    value: 'upDown',
    label: 'Up-Down',
    renderPicture: (color) => renderSteps([0, 1.5, 3, 1.5, 0], color),
  },
  {
    value: 'random',
    label: 'Random',
    renderPicture: (color) => renderSteps([1, 3, 0, 2, 1], color),
  },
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

/** Draws one dot per step, at a level of 0..3. */
function renderSteps(levels: number[], color: string): ReactElement {
  return (
    <View style={styles.steps}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.step,
            { marginBottom: level * DOT_OFFSET_PER_LEVEL, backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.hairline,
    margin: spacing.hairline,
  },
  step: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
