import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSnapshot } from 'valtio';
import { clampNumber } from '../../base/clamp-number';
import { formatDuration } from '../../base/format-duration';
import { ADJUST_ACTIONS, createKeyDownProps } from '../../ui/control-keys';
import { colors, spacing } from '../../ui/tokens';
import { FOCUS_RING_STYLE } from '../../ui/touchable';
import { useServices } from '../services-context';
import { formatLength } from './format-recording';

const PLAYHEAD_WIDTH = 2;
const THUMB_SIZE = 8;
/** One arrow key or screen-reader swipe moves by this fraction of the length. */
const SEEK_STEP_FRACTION = 0.1;

/** Lays the playhead over `children`, and seeks on a tap, at the end of a drag, and by keys. */
export function Timeline({ children }: { children: ReactNode }): ReactElement {
  const { player } = useServices().recordings;
  const { status, lengthMs, pausedPositionMs, elapsedSeconds } = useSnapshot(player.state);
  const [width, setWidth] = useState(0);
  const playedFraction = useSharedValue(0);
  const draggedFraction = useSharedValue<number | null>(null);

  useEffect(() => {
    let frameRequest: number | null = null;
    function updatePlayhead(): void {
      playedFraction.set(Math.min(player.getPositionMs() / Math.max(lengthMs, 1), 1));
      frameRequest = status === 'playing' ? requestAnimationFrame(updatePlayhead) : null;
    }
    updatePlayhead();
    return () => {
      if (frameRequest !== null) cancelAnimationFrame(frameRequest);
    };
  }, [player, playedFraction, status, lengthMs, pausedPositionMs]);

  const seekGesture = useMemo(() => {
    const getFraction = (x: number): number => clampNumber(x / Math.max(width, 1), 0, 1);
    function finishSeek({ x }: { x: number }, isSuccessful: boolean): void {
      if (!isSuccessful) return;
      playedFraction.set(getFraction(x));
      player.seekTo(getFraction(x) * player.state.lengthMs);
    }
    const tap = Gesture.Tap().withTestId('timeline-tap').runOnJS(true).maxDistance(10);
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(({ x }) => draggedFraction.set(getFraction(x)))
      .onFinalize(() => draggedFraction.set(null));
    return Gesture.Race(drag.onEnd(finishSeek), tap.onEnd(finishSeek));
  }, [player, playedFraction, draggedFraction, width]);

  const playheadStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (draggedFraction.get() ?? playedFraction.get()) * (width - PLAYHEAD_WIDTH) },
    ],
  }));

  function seekBySteps(stepCount: number): void {
    player.seekTo(player.getPositionMs() + stepCount * SEEK_STEP_FRACTION * lengthMs);
  }

  return (
    <GestureDetector gesture={seekGesture} touchAction="pan-y">
      <View
        testID="timeline"
        accessible
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.ceil(lengthMs / 1000)}
        aria-valuenow={elapsedSeconds}
        aria-valuetext={`${formatDuration(elapsedSeconds)} of ${formatLength(lengthMs)}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekBySteps(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.timeline}
        {...createKeyDownProps({
          ArrowRight: () => seekBySteps(1),
          ArrowLeft: () => seekBySteps(-1),
          Home: () => player.seekTo(0),
        })}
      >
        {children}
        <Animated.View testID="playhead" style={[styles.playhead, playheadStyle]}>
          <View style={styles.thumb} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingVertical: spacing.medium, cursor: 'pointer', ...FOCUS_RING_STYLE },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    width: PLAYHEAD_WIDTH,
    borderRadius: PLAYHEAD_WIDTH / 2,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginTop: -THUMB_SIZE / 4,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.text,
  },
});
