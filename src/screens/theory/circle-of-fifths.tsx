import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { Chord } from '../../theory/chords';
import { getCircleIndex, getCircleNodes, type CircleNode } from '../../theory/circle-of-fifths';
import { formatNoteName } from '../../theory/note-names';
import type { DegreeTone, Tonality } from '../../theory/scales';
import type { StripCell } from '../../theory/strip-cells';
import { Text } from '../../ui/text';
import { colors, getDegreePalette } from '../../ui/tokens';
import { NoteDot } from './note-dot';
import type { Frame } from './panel-layout';

interface CircleOfFifthsProps {
  /** A square. */
  frame: Frame;
  tonality: Tonality;
  chord: Chord | null;
  stripCells: readonly StripCell[];
}

interface ToneShapeProps {
  size: number;
  tones: readonly DegreeTone[];
  color: string;
}

/** Of the circle's size. Neighbouring nodes would touch at 0.205. */
const NODE_DIAMETER_RATIO = 0.194;

/** Lights every sounding note, and joins the chord's notes or else the strip's. */
export const CircleOfFifths = memo(function CircleOfFifths({
  frame,
  tonality,
  chord,
  stripCells,
}: CircleOfFifthsProps): ReactElement {
  const size = frame.width;
  const nodes = getCircleNodes(tonality, [...stripCells, ...(chord?.tones ?? [])]);
  const shapeTones = chord?.tones ?? stripCells;
  const shapeColor = chord
    ? getDegreePalette(chord.specification.degree).vivid
    : colors.secondaryText;
  return (
    <View style={[styles.circle, frame]}>
      {shapeTones.length > 1 ? (
        <ToneShape size={size} tones={shapeTones} color={shapeColor} />
      ) : (
        <Caption size={size} />
      )}
      {nodes.map((node, index) => (
        <Node key={index} size={size} {...node} />
      ))}
    </View>
  );
});

const Caption = memo(function Caption({ size }: { size: number }): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      color={colors.secondaryText}
      style={[styles.caption, { fontSize: Math.max(size / 12, 10) }]}
    >
      {'Circle\nof fifths'}
    </Text>
  );
});

const ToneShape = memo(function ToneShape({ size, tones, color }: ToneShapeProps): ReactElement {
  const points = tones
    .map((tone) => getCircleIndex(tone.name))
    .sort((first, second) => first - second)
    .map((index) => getNodeCenter(index, size))
    .map(({ x, y }) => `${x},${y}`);
  return (
    <Svg width={size} height={size}>
      <Polygon
        points={points.join(' ')}
        fill={color}
        fillOpacity={0.22}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const Node = memo(function Node({ size, ...node }: CircleNode & { size: number }): ReactElement {
  const diameter = size * NODE_DIAMETER_RATIO;
  const { x, y } = getNodeCenter(getCircleIndex(node.name), size);
  return (
    <View style={[styles.node, { left: x - diameter / 2, top: y - diameter / 2 }]}>
      <NoteDot label={formatNoteName(node.name)} diameter={diameter} {...getNodeColors(node)} />
    </View>
  );
});

function getNodeColors({ degree, isBlueNote, isSounding }: CircleNode): {
  color: string;
  backgroundColor: string;
} {
  if (degree === null) return { color: colors.tertiaryText, backgroundColor: colors.surface };
  const { vivid, tint } = getDegreePalette(degree, isBlueNote);
  return isSounding
    ? { color: colors.inverseText, backgroundColor: vivid }
    : { color: vivid, backgroundColor: tint };
}

function getNodeCenter(index: number, size: number): { x: number; y: number } {
  const radius = (size * (1 - NODE_DIAMETER_RATIO)) / 2;
  const angle = (index / 12) * 2 * Math.PI;
  return { x: size / 2 + radius * Math.sin(angle), y: size / 2 - radius * Math.cos(angle) };
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  node: { position: 'absolute' },
  caption: { textAlign: 'center' },
});
