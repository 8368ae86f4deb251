import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { buildChord } from '../../theory/chords';
import { formatNumeralLabel, Numeral } from '../../ui/numeral';
import { Text } from '../../ui/text';
import { colors, getDegreePalette, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../services-context';

const CHORDS_PER_PAGE = 4;

/** The open recording's chords around the playhead. Tapping one seeks to it. */
export function ChordChips(): ReactElement | null {
  const { player } = useServices().recordings;
  const { sequence, chordIndex } = useSnapshot(player.state);
  if (!sequence || sequence.chords.length === 0) return null;

  const pageStartIndex = Math.floor(Math.max(chordIndex, 0) / CHORDS_PER_PAGE) * CHORDS_PER_PAGE;
  // The last page overlaps the one before it, so that the row stays full.
  const startIndex = Math.max(
    Math.min(pageStartIndex, sequence.chords.length - CHORDS_PER_PAGE),
    0,
  );
  const visibleChords = sequence.chords.slice(startIndex, startIndex + CHORDS_PER_PAGE);

  return (
    <View style={styles.row}>
      {visibleChords.map(({ timeMs, chord: specification }, offset) => {
        const chord = buildChord(specification);
        const palette = getDegreePalette(specification.degree);
        const isCurrent = startIndex + offset === chordIndex;
        const color = isCurrent ? colors.inverseText : palette.vivid;
        return (
          <Touchable
            key={offset}
            testID={isCurrent ? 'current-chord' : undefined}
            accessibilityLabel={`${formatNumeralLabel(chord)} ${chord.symbol}, ${chord.description}`}
            accessibilityHint="Moves the playhead to this chord"
            onPress={() => player.seekTo(timeMs)}
            style={[styles.chip, { backgroundColor: isCurrent ? palette.vivid : palette.tint }]}
          >
            <Numeral numeral={chord.numeral} fontSize={16} color={color} />
            <Text variant="label" color={color} allowFontScaling={false} style={styles.symbol}>
              {chord.symbol}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  chip: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.small,
    paddingHorizontal: spacing.hairline,
    borderRadius: radii.small,
  },
  symbol: { fontSize: 13 },
});
