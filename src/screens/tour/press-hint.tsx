import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii } from '../../ui/tokens';
import { getRectStyle, type Rect } from '../play/layout/rect';
import { LAYERS } from '../play/surface/pointer-tracker';
import { useHintProgress } from './use-hint-progress';

const CYCLE_DURATION_MS = 1300;
/** How far the outline grows on each side, in points. */
const MAX_SPREAD = 11;

/** An outline that grows out of the control to press, so that it never crosses the label. */
export function PressHint({ rect }: { rect: Rect }): ReactElement {
  const progress = useHintProgress(CYCLE_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => {
    const growth = 2 * MAX_SPREAD * progress.get();
    return {
      opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.8, 0]),
      transform: [{ scaleX: 1 + growth / rect.width }, { scaleY: 1 + growth / rect.height }],
    };
  });
  return (
    <Animated.View testID="tour-hint" style={[getRectStyle(rect), styles.outline, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  outline: {
    zIndex: LAYERS.overlay,
    borderWidth: 3,
    borderRadius: radii.medium,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
});
