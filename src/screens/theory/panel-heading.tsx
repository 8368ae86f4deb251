import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampNumber } from '../../base/clamp-number';
import { getNoteLabel, type NoteLabelStyle } from '../../theory/note-labels';
import type { DegreeTone, Tonality } from '../../theory/scales';
import { Text } from '../../ui/text';
import { colors, getDegreePalette } from '../../ui/tokens';
import { fitFontSize } from './fit-font-size';
import { NoteDot } from './note-dot';
import type { Frame } from './panel-layout';
import type { HeadingText } from './panel-text';

interface PanelHeadingProps {
  frame: Frame;
  text: HeadingText;
  /** From the bass up. */
  tones: readonly DegreeTone[];
  tonality: Tonality;
  noteLabels: NoteLabelStyle;
}

const DOT_GAP = 2;
const TITLE_GAP = 10;

export const PanelHeading = memo(function PanelHeading({
  frame,
  text,
  tones,
  tonality,
  noteLabels,
}: PanelHeadingProps): ReactElement {
  // Row heights depend on the frame alone, so no line moves from one chord to the next.
  const lineFontSize = clampNumber(Math.min(frame.height / 4.8, frame.width / 17.5), 12, 16);
  const lineHeight = Math.round(lineFontSize * (frame.height > 100 ? 1.45 : 1.3));
  const titleHeight = Math.min(frame.height - 2 * lineHeight, frame.width / 4.8, 64);

  const distinctTones = tones.filter(
    (tone) => tone === tones.find((other) => other.name === tone.name),
  );
  const dotDiameter = Math.min(
    clampNumber(titleHeight * 0.46, 21, 28),
    (frame.width * 0.55) / distinctTones.length - DOT_GAP,
  );
  const titleWidth = frame.width - TITLE_GAP - distinctTones.length * (dotDiameter + DOT_GAP);
  const titleFontSize = fitFontSize(text.title, titleWidth, titleHeight / 1.2);

  const renderLine = (line: string, color: string): ReactElement => (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      color={color}
      style={{
        fontSize: fitFontSize(line, frame.width, lineFontSize),
        lineHeight,
        height: lineHeight,
      }}
    >
      {line}
    </Text>
  );

  return (
    <View style={[styles.heading, frame]}>
      <View style={[styles.titleRow, { height: titleHeight }]}>
        <Text
          variant="title"
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.title, { fontSize: titleFontSize }]}
        >
          {text.title}
        </Text>
        {distinctTones.map((tone) => (
          <NoteDot
            key={tone.name}
            label={getNoteLabel(tone, tonality, noteLabels)}
            diameter={dotDiameter}
            color={colors.inverseText}
            backgroundColor={getDegreePalette(tone.degree, tone.isBlueNote).vivid}
          />
        ))}
      </View>
      {renderLine(text.detail, colors.text)}
      {renderLine(text.caption, colors.secondaryText)}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { position: 'absolute', justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: DOT_GAP },
  title: { flexShrink: 1, marginRight: TITLE_GAP - DOT_GAP },
});
