import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { getScaleName, getScaleTones, SCALE_IDS, type ScaleId } from '../../theory/scales';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { colors, getDegreePalette, LARGE_FONT_SCALE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../services-context';

export function ScaleSection(): ReactElement {
  const { settings } = useServices();
  const { scale: selectedScale, overrideSource } = useSnapshot(settings.state);
  const { fontScale } = useWindowDimensions();
  const optionWidth = fontScale >= LARGE_FONT_SCALE ? '100%' : '49%';
  return (
    <Section title="Scale">
      <View role="radiogroup" aria-label="Scale" style={styles.grid}>
        {SCALE_IDS.map((scale) => (
          <Touchable
            key={scale}
            testID={`scale-option-${scale}`}
            role="radio"
            accessibilityLabel={getScaleName(scale)}
            isChecked={scale === selectedScale}
            isDisabled={overrideSource !== null}
            onPress={() => settings.updateSettings({ scale })}
            style={[
              styles.option,
              { width: optionWidth },
              scale === selectedScale && styles.selectedOption,
            ]}
          >
            <Text variant="label" style={styles.name}>
              {getScaleName(scale)}
            </Text>
            <ScalePattern scale={scale} />
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

/** The twelve semitones of an octave, with the scale's tones in their degree colours. */
function ScalePattern({ scale }: { scale: ScaleId }): ReactElement {
  const tones = getScaleTones({ key: 0, scale });
  return (
    <View style={styles.pattern}>
      {Array.from({ length: 12 }, (_, semitones) => {
        const tone = tones.find((candidate) => candidate.semitones === semitones);
        const backgroundColor = tone
          ? getDegreePalette(tone.degree, tone.isBlueNote).vivid
          : colors.raised;
        return <View key={semitones} style={[styles.semitone, { backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.small,
  },
  option: {
    justifyContent: 'space-between',
    gap: spacing.small,
    padding: spacing.medium + 1,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.text },
  name: { fontSize: 14 },
  pattern: { flexDirection: 'row', gap: 3 },
  semitone: { flex: 1, height: 9, borderRadius: 3 },
});
