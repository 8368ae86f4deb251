import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { parseThumbnail } from '../../recording/thumbnail';
import { createNotePaths } from './piano-roll-paths';

interface PianoRollProps {
  thumbnail: string;
  height: number;
  /** The fraction of the width that the recording's duration takes. */
  widthFraction?: number;
}

const CHORD_OPACITY = 0.6;

export const PianoRoll = memo(function PianoRoll({
  thumbnail,
  height,
  widthFraction = 1,
}: PianoRollProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height, pointerEvents: 'none' }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {createNotePaths(parseThumbnail(thumbnail), width * widthFraction, height).map((path) => (
            <Path
              key={path.key}
              d={path.data}
              fill="none"
              stroke={path.color}
              strokeWidth={path.thickness}
              strokeLinecap="round"
              strokeOpacity={path.part === 'chord' ? CHORD_OPACITY : 1}
            />
          ))}
        </Svg>
      )}
    </View>
  );
});
