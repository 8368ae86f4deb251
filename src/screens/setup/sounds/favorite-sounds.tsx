import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getProgramName } from '../../../midi/general-midi';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { colors, LARGE_FONT_SCALE, radii, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { getSoundPalette, SoundPicture } from './sound-picture';
import type { SoundSelection } from './use-sound-selection';

const FAVORITE_PROGRAMS = [0, 4, 12, 19, 24, 40, 46, 56, 73, 81, 114, 65];

export function FavoriteSounds({ selection }: { selection: SoundSelection }): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const columnStyle = hasLargeText ? styles.halfWidth : styles.thirdWidth;
  return (
    <Section title="Favourites">
      <View role="radiogroup" aria-label="Favourite sounds" style={styles.grid}>
        {FAVORITE_PROGRAMS.map((program) => {
          const isSelected = program === selection.selectedProgram;
          const isLoading = isSelected && selection.isLoading;
          const { vivid, tint } = getSoundPalette(program);
          return (
            <Touchable
              key={program}
              testID={`favorite-sound-${program}`}
              role="radio"
              accessibilityLabel={getProgramName(program)}
              isChecked={isSelected}
              aria-busy={isLoading}
              onPress={() => selection.selectProgram(program)}
              style={[styles.tile, columnStyle, { backgroundColor: isSelected ? vivid : tint }]}
            >
              <SoundPicture program={program} size={56} isInverted={isSelected} />
              <Text
                variant="label"
                color={isSelected ? colors.inverseText : colors.text}
                style={styles.name}
              >
                {getProgramName(program)}
              </Text>
              {isLoading && (
                <ActivityIndicator aria-hidden color={colors.inverseText} style={styles.spinner} />
              )}
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.small,
  },
  tile: {
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.large,
    borderRadius: radii.large,
  },
  thirdWidth: { width: '32%', paddingHorizontal: spacing.small },
  halfWidth: { width: '49%', paddingHorizontal: spacing.large },
  name: { fontSize: 13, textAlign: 'center' },
  spinner: { position: 'absolute', top: spacing.medium, right: spacing.medium },
});
