import Metronome from 'lucide-react-native/icons/metronome';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Slider } from '../../ui/slider';
import { Switch } from '../../ui/switch';
import { colors, spacing } from '../../ui/tokens';
import { useServices } from '../services-context';

export function MetronomeSection(): ReactElement {
  const { settings } = useServices();
  const { metronomeOn, metronomeVolume } = useSnapshot(settings.state, { sync: true });
  const volumePercent = Math.round(metronomeVolume * 100);
  return (
    <Section title="Metronome">
      <Card>
        <Switch
          testID="metronome-switch"
          icon={Metronome}
          title="Click on every beat"
          accessibilityLabel="Metronome: click on every beat"
          isOn={metronomeOn}
          onChange={(isOn) => settings.updateSettings({ metronomeOn: isOn })}
        />
        <View style={styles.volumeRow}>
          <Volume1 aria-hidden size={22} color={colors.secondaryText} />
          <View style={styles.slider}>
            <Slider
              testID="metronome-volume-slider"
              accessibilityLabel="Metronome volume"
              valueText={`${volumePercent} percent`}
              value={volumePercent}
              minimum={0}
              maximum={100}
              step={10}
              onChange={(percent) => settings.updateSettings({ metronomeVolume: percent / 100 })}
            />
          </View>
          <Volume2 aria-hidden size={22} color={colors.secondaryText} />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  volumeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.large,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.small,
  },
  slider: { flex: 1 },
});
