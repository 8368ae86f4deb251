import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chord } from '../../theory/chords';
import { Numeral } from '../../ui/numeral';
import { colors, getDegreePalette, spacing } from '../../ui/tokens';

export const STEP_CHIP_WIDTH = 46;

/** One bar of a progression, as a numeral in its degree's colour. */
export function StepChip({
  chord,
  isHighlighted = false,
}: {
  chord: Chord;
  isHighlighted?: boolean;
}): ReactElement {
  const { vivid, tint } = getDegreePalette(chord.specification.degree);
  const { base, suffix } = chord.numeral;
  return (
    <View style={[styles.chip, { backgroundColor: isHighlighted ? vivid : tint }]}>
      <Numeral
        numeral={chord.numeral}
        fontSize={base.length + suffix.length > 4 ? 11 : 16}
        color={isHighlighted ? colors.inverseText : vivid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: STEP_CHIP_WIDTH,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.medium,
  },
});
