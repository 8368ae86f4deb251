import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chord } from '../theory/chords';
import { Text } from './text';
import { colors, fonts, MIN_FONT_SIZE } from './tokens';

interface NumeralProps {
  numeral: Chord['numeral'];
  /** In points. The system's font scale does not apply: the caller sizes it to its container. */
  fontSize: number;
  color?: string;
}

const SUFFIX_SCALE = 0.55;
/** Approximate advance widths in the numeral font. */
const GLYPH_WIDTHS_EM: Record<string, number> = { I: 0.42, V: 0.74, i: 0.32, '♭': 0.42 };
const DEFAULT_GLYPH_WIDTH_EM = 0.58;

/** A Roman numeral with its suffix raised. The enclosing control names it for screen readers. */
export function Numeral({ numeral, fontSize, color = colors.text }: NumeralProps): ReactElement {
  const isSuffixRaised = hasRaisedSuffix(numeral);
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

/** Returns the largest font size, up to `maxFontSize`, at which `numeral` fits in `width`. */
export function fitNumeralFontSize(
  numeral: Chord['numeral'],
  width: number,
  maxFontSize: number,
): number {
  const suffixScale = hasRaisedSuffix(numeral) ? SUFFIX_SCALE : 1;
  const widthEm = estimateWidthEm(numeral.base) + estimateWidthEm(numeral.suffix) * suffixScale;
  return Math.max(Math.min(maxFontSize, width / widthEm), MIN_FONT_SIZE);
}

function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (sum, glyph) => sum + (GLYPH_WIDTHS_EM[glyph] ?? DEFAULT_GLYPH_WIDTH_EM),
    0,
  );
}

function hasRaisedSuffix({ suffix }: Chord['numeral']): boolean {
  // The degree sign is a raised glyph already.
  return suffix !== '' && suffix !== '°';
}

/** Returns the text of a `Numeral`, for the name of its control. The suffix is a word of its own. */
export function formatNumeralLabel({ numeral }: Pick<Chord, 'numeral'>): string {
  return `${numeral.base} ${numeral.suffix}`.trim();
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  numeral: { fontFamily: fonts.numeral },
});
