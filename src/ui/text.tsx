import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { formatSpokenText } from '../theory/note-names';
import { BOLD_FONT_FAMILY, REGULAR_FONT_FAMILY } from './font-families';
import { colors, fonts } from './tokens';

export type TextVariant = keyof typeof typeScale;

export interface TextProps extends Omit<NativeTextProps, 'children'> {
  variant?: TextVariant;
  color?: string;
  children: string | number | readonly (string | number)[];
}

/** WCAG asks for text at 200%. Beyond that, a 320 pt screen holds less than a word per line. */
export const MAX_FONT_SCALE = 2;

const ACCIDENTALS_PATTERN = /([♭♯]+)/;

/** All of the app's text. It sets ♭ and ♯ in their own font and has screen readers say them. */
export function Text({
  variant = 'body',
  color = colors.text,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const content = typeof children === 'object' ? children.join('') : String(children);
  const hasAccidentals = ACCIDENTALS_PATTERN.test(content);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      aria-label={hasAccidentals ? formatSpokenText(content) : undefined}
      style={[styles.text, typeScale[variant], { color }, style]}
      {...textProps}
    >
      {hasAccidentals ? renderAccidentals(content) : content}
    </NativeText>
  );
}

function renderAccidentals(content: string): ReactNode[] {
  // Splitting on a capturing group puts the matches at the odd indexes.
  return content.split(ACCIDENTALS_PATTERN).map((segment, index) =>
    index % 2 === 0 ? (
      segment
    ) : (
      <NativeText key={index} style={styles.accidental}>
        {segment}
      </NativeText>
    ),
  );
}

// No variant sets `lineHeight`, so a caller can override `fontSize` alone.
const typeScale = StyleSheet.create({
  display: { fontFamily: BOLD_FONT_FAMILY, fontSize: 32, fontVariant: ['tabular-nums'] },
  title: { fontFamily: BOLD_FONT_FAMILY, fontSize: 26 },
  heading: { fontFamily: BOLD_FONT_FAMILY, fontSize: 18 },
  label: { fontFamily: BOLD_FONT_FAMILY, fontSize: 15 },
  body: { fontFamily: REGULAR_FONT_FAMILY, fontSize: 15 },
  caption: { fontFamily: REGULAR_FONT_FAMILY, fontSize: 13 },
  overline: {
    fontFamily: BOLD_FONT_FAMILY,
    fontSize: 12,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  accidental: { fontFamily: fonts.accidentals },
});
