import { useContext, useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { ReducedMotionContext } from '../play/surface/surface-context';

/** Where a hint rests under Reduce Motion. */
const STATIC_PROGRESS = 0.5;

/** Returns a value that runs from 0 to 1 every `durationMs`. */
export function useHintProgress(durationMs: number): SharedValue<number> {
  const isMotionReduced = useContext(ReducedMotionContext);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(isMotionReduced ? STATIC_PROGRESS : 0);
    if (isMotionReduced) return;
    const easing = Easing.inOut(Easing.quad);
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing }), -1));
  }, [progress, isMotionReduced, durationMs]);

  return progress;
}
