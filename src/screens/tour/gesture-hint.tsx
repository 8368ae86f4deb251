import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../ui/tokens';
import { LAYERS } from '../play/surface/pointer-tracker';
import { useSurface } from '../play/surface/surface-context';
import type { HintPath } from './tour-layout';

const HALO_DIAMETER = 56;
const DOT_DIAMETER = 30;
const SLIDE_DURATION_MS = 2200;
const PULSE_DURATION_MS = 1300;
/** Where a hint rests under Reduce Motion. */
const STATIC_PROGRESS = 0.5;

/** A fingertip that shows the slide, or a ring that pulses on the control to press. */
export function GestureHint({ start, end }: HintPath): ReactElement {
  const { isMotionReduced } = useSurface();
  const isSlide = start.x !== end.x || start.y !== end.y;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(isMotionReduced ? STATIC_PROGRESS : 0);
    if (isMotionReduced) return;
    const duration = isSlide ? SLIDE_DURATION_MS : PULSE_DURATION_MS;
    progress.set(withRepeat(withTiming(1, { duration, easing: Easing.inOut(Easing.quad) }), -1));
  }, [progress, isMotionReduced, isSlide]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: interpolate(progress.get(), [0, 1], [start.x, end.x]) },
      { translateY: interpolate(progress.get(), [0, 1], [start.y, end.y]) },
      { scale: isSlide ? 1 : interpolate(progress.get(), [0, 1], [1.35, 0.85]) },
    ],
  }));

  return (
    <Animated.View
      testID="tour-hint"
      style={[styles.halo, isSlide ? styles.filledHalo : styles.ring, animatedStyle]}
    >
      {isSlide && <View style={styles.dot} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    zIndex: LAYERS.overlay,
    left: -HALO_DIAMETER / 2,
    top: -HALO_DIAMETER / 2,
    width: HALO_DIAMETER,
    height: HALO_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HALO_DIAMETER / 2,
    pointerEvents: 'none',
  },
  filledHalo: { backgroundColor: 'rgba(255, 255, 255, 0.28)' },
  ring: { borderWidth: 4, borderColor: colors.text },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: DOT_DIAMETER / 2,
    backgroundColor: '#ffffff',
  },
});
