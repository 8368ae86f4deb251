import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getElement } from '../../base/get-element';
import { TOP_LINE_POSITION, type Clef } from '../../theory/clefs';
import type { SpelledNote } from '../../theory/note-names';
import type { LedgerLine } from '../../theory/note-stack';
import type { DegreeTone, Tonality } from '../../theory/scales';
import { CLEF_WIDTH, CLEF_X, layOutStaff } from '../../theory/staff-layout';
import { colors, getDegreePalette } from '../../ui/tokens';
import type { Frame } from './panel-layout';
import { GLYPH_UNITS_PER_SPACE, STAFF_GLYPHS } from './staff-glyphs';

interface StaffProps {
  frame: Frame;
  tonality: Tonality;
  tones: readonly (SpelledNote & DegreeTone)[];
}

interface GlyphProps {
  name: keyof typeof STAFF_GLYPHS;
  x: number;
  position: number;
  color: string;
  scale?: number;
}

// The drawing's unit is the staff space, and y is 0 on the middle line.
/** Holds two ledger lines, or an octave mark, on each side. */
const MIN_HEIGHT = 10.4;
const MIN_WIDTH = 14;
const NOTEHEAD_MARGIN = 0.7;
const ACCIDENTAL_MARGIN = 1.9;
const LINE_POSITIONS = [0, 2, 4, 6, 8];

const CLEF_GLYPHS = {
  treble: { name: 'trebleClef', position: 2, markAbove: 11.2, markBelow: -5.9 },
  bass: { name: 'bassClef', position: 6, markAbove: 8.6, markBelow: -2.8 },
} as const;
const OCTAVE_MARKS = [
  { name: 'eight', width: 1.22 },
  { name: 'fifteen', width: 2.3 },
  { name: 'twentyTwo', width: 2.5 },
] as const;
const OCTAVE_MARK_SCALE = 0.72;

export const Staff = memo(function Staff({ frame, tonality, tones }: StaffProps): ReactElement {
  const pointsPerSpace = Math.min(frame.height / MIN_HEIGHT, frame.width / MIN_WIDTH);
  const layout = layOutStaff(tones, tonality, frame.width / pointsPerSpace);
  // A chord too wide or tall for the frame enlarges the view box, which shrinks the drawing.
  const halfHeight = Math.max(
    MIN_HEIGHT / 2,
    ...layout.noteheads.map(
      ({ position, accidental }) =>
        Math.abs(getY(position)) + (accidental ? ACCIDENTAL_MARGIN : NOTEHEAD_MARGIN),
    ),
  );
  const staffLines = LINE_POSITIONS.map((position) => ({ position, x: 0, width: layout.width }));

  return (
    <View style={[styles.staff, frame]}>
      <Svg
        width={frame.width}
        height={frame.height}
        viewBox={`0 ${-halfHeight} ${layout.width} ${2 * halfHeight}`}
      >
        <Path d={formatLines(staffLines)} stroke={colors.border} strokeWidth={0.1} />
        <ClefSign sign={layout.clef.sign} octaveShift={layout.clef.octaveShift} />
        {layout.keySignature.map(({ sign, x, position }, index) => (
          <Glyph key={index} name={sign} x={x} position={position} color={colors.secondaryText} />
        ))}
        {layout.ledgerLines.length > 0 && (
          <Path
            d={formatLines(layout.ledgerLines)}
            stroke={colors.secondaryText}
            strokeWidth={0.13}
          />
        )}
        {layout.noteheads.map(({ tone, x, position, accidental }, index) => {
          const color = getDegreePalette(tone.degree, tone.isBlueNote).vivid;
          return (
            <G key={index}>
              {accidental && (
                <Glyph name={accidental.sign} x={accidental.x} position={position} color={color} />
              )}
              <Glyph name="notehead" x={x} position={position} color={color} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
});

const ClefSign = memo(function ClefSign({ sign, octaveShift }: Clef): ReactElement {
  const { name, position, markAbove, markBelow } = CLEF_GLYPHS[sign];
  const mark = octaveShift === 0 ? null : getElement(OCTAVE_MARKS, Math.abs(octaveShift) - 1);
  return (
    <G>
      <Glyph name={name} x={CLEF_X} position={position} color={colors.secondaryText} />
      {mark && (
        <Glyph
          name={mark.name}
          x={
            CLEF_X +
            (CLEF_WIDTH - mark.width * OCTAVE_MARK_SCALE) / 2 +
            (octaveShift > 0 ? 0.3 : -0.1)
          }
          position={octaveShift > 0 ? markAbove : markBelow}
          color={colors.text}
          scale={OCTAVE_MARK_SCALE}
        />
      )}
    </G>
  );
});

const Glyph = memo(function Glyph({
  name,
  x,
  position,
  color,
  scale = 1,
}: GlyphProps): ReactElement {
  const transform = `translate(${x} ${getY(position)}) scale(${scale / GLYPH_UNITS_PER_SPACE})`;
  return <Path d={STAFF_GLYPHS[name]} fill={color} transform={transform} />;
});

function getY(position: number): number {
  return (TOP_LINE_POSITION / 2 - position) / 2;
}

function formatLines(lines: readonly LedgerLine[]): string {
  return lines.map(({ x, position, width }) => `M${x} ${getY(position)}h${width}`).join('');
}

const styles = StyleSheet.create({ staff: { position: 'absolute' } });
