import type { ViewStyle } from 'react-native';
import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

const FADE_DURATION_MS = 180;

/** Returns the style of a highlight that appears at once and fades out, for an `Animated.View`. */
export function useReleaseFade(isLit: boolean): ViewStyle & CSSTransitionProperties {
  const isMotionReduced = useReducedMotion();
  return {
    opacity: isLit ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: isLit || isMotionReduced ? 0 : FADE_DURATION_MS,
  };
}
