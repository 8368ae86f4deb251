import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { buildChord } from '../../theory/chords';
import { formatTonality } from '../../theory/note-names';
import { getProgressions, type Progression } from '../../theory/progressions';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { returnToPlay } from '../../ui/sheet-navigation';
import { Text } from '../../ui/text';
import { colors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../services-context';
import { useProxySelector } from '../use-proxy-selector';
import { StepChip } from './step-chip';

export function ProgressionsScreen(): ReactElement {
  const services = useServices();
  const { settings, instrument } = services;
  const { key, scale, octave, inversion, voicing } = useSnapshot(settings.state);
  const chosenId = useProxySelector(instrument.guide.state, (state) => state.progression?.id);

  function chooseProgression(progression: Progression | null): void {
    services.chooseProgression(progression);
    returnToPlay();
  }

  return (
    <Sheet title="Progressions" testID="progressions-screen">
      <Text color={colors.secondaryText}>
        Pick a well-known run of chords. The app marks the next pad, or plays them all while you
        solo.
      </Text>
      {chosenId !== undefined && (
        <Button
          testID="progression-off-button"
          label="Turn the guide off"
          onPress={() => chooseProgression(null)}
        />
      )}
      <Section
        title="For this scale"
        footer={`They follow your key, now ${formatTonality({ key, scale })}.`}
      >
        <View role="radiogroup" aria-label="Progression" style={styles.options}>
          {getProgressions(scale).map((progression) => {
            const chords = progression.steps.map((step) =>
              buildChord({ key, scale, octave, inversion, voicing, ...step }),
            );
            const isChosen = progression.id === chosenId;
            return (
              <Touchable
                key={progression.id}
                testID={`progression-option-${progression.id}`}
                role="radio"
                isChecked={isChosen}
                accessibilityLabel={`${progression.name}: ${chords.map((chord) => chord.description).join(', ')}`}
                onPress={() => chooseProgression(progression)}
                style={[styles.option, isChosen && styles.chosenOption]}
              >
                <Text variant="label">{progression.name}</Text>
                <View style={styles.chips}>
                  {chords.map((chord, index) => (
                    <StepChip key={index} chord={chord} />
                  ))}
                </View>
              </Touchable>
            );
          })}
        </View>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.medium },
  option: {
    gap: spacing.medium,
    padding: 12,
    borderRadius: radii.large,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  chosenOption: { borderColor: colors.text },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
