import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chord } from '../theory/chords';
import { Text } from './text';
import { colors, fonts } from './tokens';

interface NumeralProps {
  numeral: Chord['numeral'];
  /** In points. The system's font scale does not apply: the caller sizes it to its container. */
  fontSize: number;
  color?: string;
}

const SUFFIX_SCALE = 0.55;

/** A Roman numeral with its suffix raised. The enclosing control names it for screen readers. */
export function Numeral({ numeral, fontSize, color = colors.text }: NumeralProps): ReactElement {
  // The degree sign is a raised glyph already.
  const isSuffixRaised = numeral.suffix !== '' && numeral.suffix !== '°';
  return (
    <View aria-hidden style={styles.row}>
      <Text allowFontScaling={false} color={color} style={[styles.numeral, { fontSize }]}>
        {isSuffixRaised ? numeral.base : numeral.base + numeral.suffix}
      </Text>
      {isSuffixRaised && (
        <Text
          allowFontScaling={false}
          color={color}
          style={[styles.numeral, { fontSize: fontSize * SUFFIX_SCALE, marginTop: fontSize / 10 }]}
        >
          {numeral.suffix}
        </Text>
      )}
    </View>
  );
}

/** Returns the text of a `Numeral`, for the name of its control. The suffix is a word of its own. */
export function formatNumeralLabel({ numeral }: Pick<Chord, 'numeral'>): string {
  return `${numeral.base} ${numeral.suffix}`.trim();
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  numeral: { fontFamily: fonts.numeral },
});
