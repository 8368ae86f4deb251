import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import type { CSSTransitionProperties } from 'react-native-reanimated';
import { FADE_DURATION_MS } from '../../ui/tokens';
import { ReducedMotionContext } from './surface/surface-context';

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
