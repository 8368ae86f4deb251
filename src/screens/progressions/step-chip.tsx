import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chord } from '../../theory/chords';
import { fitNumeralFontSize, Numeral } from '../../ui/numeral';
import { colors, getDegreePalette, spacing } from '../../ui/tokens';

const DEFAULT_WIDTH = 46;

/** One bar of a progression, as a numeral in its degree's colour. */
export function StepChip({
  chord,
  isHighlighted = false,
  width = DEFAULT_WIDTH,
}: {
  chord: Chord;
  isHighlighted?: boolean;
  width?: number;
}): ReactElement {
  const { vivid, tint } = getDegreePalette(chord.specification.degree);
  return (
    <View style={[styles.chip, { width, backgroundColor: isHighlighted ? vivid : tint }]}>
      <Numeral
        numeral={chord.numeral}
        fontSize={fitNumeralFontSize(chord.numeral, width - spacing.small, 18)}
        color={isHighlighted ? colors.inverseText : vivid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.medium,
  },
});
