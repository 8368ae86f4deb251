import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import type { CSSTransitionProperties } from 'react-native-reanimated';
import { ReducedMotionContext } from './surface/surface-context';

const FADE_DURATION_MS = 180;

export function useFadeDurationMs(): number {
  return useContext(ReducedMotionContext) ? 0 : FADE_DURATION_MS;
}

/** Returns the style of a highlight that appears at once and fades out, for an `Animated.View`. */
export function useReleaseFade(isLit: boolean): ViewStyle & CSSTransitionProperties {
  const fadeDurationMs = useFadeDurationMs();
  return {
    opacity: isLit ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: isLit ? 0 : fadeDurationMs,
  };
}
