import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii } from '../../ui/tokens';
import { expandRect, type Rect } from '../play/layout/rect';
import { LAYERS } from '../play/surface/pointer-tracker';

const OUTLINE_WIDTH = 2;

/** Dims the window except for `litRects`, which it outlines. */
export function TourScrim({ litRects }: { litRects: readonly Rect[] }): ReactElement {
  const { width, height } = useWindowDimensions();
  const cutoutsPath = litRects
    .map((rect) => createRoundedRectPath(expandRect(rect, OUTLINE_WIDTH / 2), radii.medium))
    .join('');
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0Z${cutoutsPath}`}
          fillRule="evenodd"
          fill={colors.background}
          fillOpacity={0.84}
        />
        <Path d={cutoutsPath} fill="none" stroke={colors.text} strokeWidth={OUTLINE_WIDTH} />
      </Svg>
    </View>
  );
}

function createRoundedRectPath({ x, y, width, height }: Rect, radius: number): string {
  const createCorner = (deltaX: number, deltaY: number): string =>
    `a${radius} ${radius} 0 0 1 ${deltaX * radius} ${deltaY * radius}`;
  const [sideX, sideY] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${sideX}${createCorner(1, 1)}v${sideY}${createCorner(-1, 1)}h${-sideX}${createCorner(-1, -1)}v${-sideY}${createCorner(1, -1)}Z`;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, zIndex: LAYERS.overlay, pointerEvents: 'none' },
});
