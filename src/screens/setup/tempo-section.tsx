import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../settings/settings-schema';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Section } from '../../ui/section';
import { Slider } from '../../ui/slider';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/tokens';
import { useServices } from '../services-context';
import { OVERRIDE_TEXTS } from './override-notice';
import { createTapTempo } from './tap-tempo';

export function TempoSection(): ReactElement {
  const { settings, platform } = useServices();
  const { tempo, overrideSource } = useSnapshot(settings.state, { sync: true });
  const [tapTempo] = useState(createTapTempo);
  const isLocked = overrideSource !== null;

  function setTempo(tempoBpm: number): void {
    settings.updateSettings({ tempo: tempoBpm });
  }

  function handleTap(): void {
    const tappedTempoBpm = tapTempo.addTap(platform.clock.getTimeMs());
    if (tappedTempoBpm !== null) setTempo(tappedTempoBpm);
  }

  return (
    <Section
      title="Tempo"
      footer={isLocked ? OVERRIDE_TEXTS[overrideSource].tempoReason : undefined}
    >
      <Card isPadded style={styles.card}>
        <View style={styles.row}>
          <View accessible aria-live="polite" style={styles.value}>
            <Text testID="tempo-value" variant="display">
              {tempo}
            </Text>
            <Text variant="caption" color={colors.secondaryText}>
              BPM
            </Text>
          </View>
          <View style={styles.buttons}>
            <Button
              testID="tap-tempo-button"
              label="Tap"
              accessibilityLabel="Tap tempo"
              accessibilityHint="Tap a few times, on the beat."
              isDisabled={isLocked}
              onPress={handleTap}
            />
            <IconButton
              testID="tempo-down"
              accessibilityLabel="Slower"
              icon={Minus}
              variant="secondary"
              shape="square"
              isDisabled={isLocked || tempo <= MIN_TEMPO_BPM}
              onPress={() => setTempo(tempo - 1)}
            />
            <IconButton
              testID="tempo-up"
              accessibilityLabel="Faster"
              icon={Plus}
              variant="secondary"
              shape="square"
              isDisabled={isLocked || tempo >= MAX_TEMPO_BPM}
              onPress={() => setTempo(tempo + 1)}
            />
          </View>
        </View>
        <Slider
          testID="tempo-slider"
          accessibilityLabel="Tempo"
          valueText={`${tempo} beats per minute`}
          value={tempo}
          minimum={MIN_TEMPO_BPM}
          maximum={MAX_TEMPO_BPM}
          step={5}
          isDisabled={isLocked}
          onChange={setTempo}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.hairline, paddingBottom: spacing.hairline },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.small },
  buttons: { flexDirection: 'row', gap: spacing.small },
});
