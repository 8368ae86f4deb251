import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../ui/tokens';
import type { Point } from '../play/layout/rect';
import { LAYERS } from '../play/surface/pointer-tracker';
import { useHintProgress } from './use-hint-progress';

const HALO_DIAMETER = 56;
const DOT_DIAMETER = 30;
const TRAIL_THICKNESS = 14;
const CYCLE_DURATION_MS = 2200;

/** A fingertip that travels from `start` to `end` and leaves a trail. */
export function SlideHint({ start, end }: { start: Point; end: Point }): ReactElement {
  const progress = useHintProgress(CYCLE_DURATION_MS);
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const angle = Math.atan2(end.y - start.y, end.x - start.x);

  const pathStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
  }));
  const trailStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const fingertipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * length }],
  }));

  // The children are laid out along the x axis, and their parent rotates them to the direction.
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.path,
        { left: start.x, top: start.y, transform: [{ rotate: `${angle}rad` }] },
        pathStyle,
      ]}
    >
      <Animated.View style={[styles.trail, { width: length }, trailStyle]}>
        <Svg width={length} height={TRAIL_THICKNESS}>
          <Defs>
            <LinearGradient id="slide-hint-trail">
              <Stop offset={0} stopColor={colors.white} stopOpacity={0} />
              <Stop offset={1} stopColor={colors.white} stopOpacity={0.55} />
            </LinearGradient>
          </Defs>
          <Rect width={length} height={TRAIL_THICKNESS} fill="url(#slide-hint-trail)" />
        </Svg>
      </Animated.View>
      <Animated.View testID="tour-hint" style={[styles.halo, fingertipStyle]}>
        <View style={styles.dot} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  path: { position: 'absolute', zIndex: LAYERS.overlay, pointerEvents: 'none' },
  trail: { position: 'absolute', top: -TRAIL_THICKNESS / 2, transformOrigin: 'left' },
  halo: {
    position: 'absolute',
    left: -HALO_DIAMETER / 2,
    top: -HALO_DIAMETER / 2,
    width: HALO_DIAMETER,
    height: HALO_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HALO_DIAMETER / 2,
    backgroundColor: colors.translucentWhite,
  },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: DOT_DIAMETER / 2,
    backgroundColor: colors.white,
  },
});
