import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getElement } from '../../../base/get-element';
import { getProgramFamily, PROGRAM_FAMILIES } from '../../../midi/general-midi';
import { getDegreePalette, type DegreePalette } from '../../../ui/tokens';
import { SOUND_DRAWINGS, type SoundDrawing } from './sound-drawings';

const {
  piano,
  keyboard,
  marimba,
  organ,
  guitar,
  violin,
  harp,
  trumpet,
  saxophone,
  flute,
  synthesizer,
  drum,
} = SOUND_DRAWINGS;

/** In the order of `PROGRAM_FAMILIES`. */
const FAMILY_DRAWINGS = [
  piano,
  marimba,
  organ,
  guitar,
  guitar,
  violin,
  violin,
  trumpet,
  saxophone,
  flute,
  synthesizer,
  synthesizer,
  synthesizer,
  guitar,
  drum,
  synthesizer,
];

/** The programs that do not look like their family. */
const PROGRAM_DRAWINGS: Record<number, SoundDrawing> = {
  4: keyboard,
  5: keyboard,
  7: keyboard,
  46: harp,
  47: drum,
};

function getDrawing(program: number): SoundDrawing {
  const familyIndex = PROGRAM_FAMILIES.indexOf(getProgramFamily(program));
  return PROGRAM_DRAWINGS[program] ?? getElement(FAMILY_DRAWINGS, familyIndex);
}

export function getSoundPalette(program: number): DegreePalette {
  return getDegreePalette(getDrawing(program).degree);
}

interface SoundPictureProps {
  program: number;
  size: number;
  /** Draws it dark, for a background in the palette's vivid colour. */
  isInverted?: boolean;
}

export function SoundPicture({
  program,
  size,
  isInverted = false,
}: SoundPictureProps): ReactElement {
  const { body, lines, details, rotationDegrees = 0 } = getDrawing(program);
  const { vivid, tint } = getSoundPalette(program);
  const [color, detailColor] = isInverted ? [tint, vivid] : [vivid, tint];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G
          transform={`rotate(${rotationDegrees} 24 24)`}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={lines} stroke={color} strokeWidth={2.2} />
          <Path d={body} fill={color} stroke={color} strokeWidth={0.6} />
          <Path d={details} stroke={detailColor} strokeWidth={1.8} />
        </G>
      </Svg>
    </View>
  );
}
