import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface VerticalGradientProps {
  width: number;
  height: number;
  radius: number;
  topColor: string;
  bottomColor: string;
}

/** The gradient ends here, so that the labels beneath it have a flat background. */
const BOTTOM_STOP_OFFSET = 0.7;

export const VerticalGradient = memo(function VerticalGradient({
  width,
  height,
  radius,
  topColor,
  bottomColor,
}: VerticalGradientProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={BOTTOM_STOP_OFFSET} stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} rx={radius} fill={`url(#${gradientId})`} />
    </Svg>
  );
});
