import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { FADE_DURATION_MS, LIT_OPACITY } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { BADGE_SIZE } from '../icon-badge';

const RING_OFFSET = 4;

interface ActivityLightProps {
  channel: number;
  color: string;
}

/** A ring around an avatar, lit while the guest on `channel` plays. A note costs no render. */
export function ActivityLight({ channel, color }: ActivityLightProps): ReactElement {
  const { subscribeToActivity } = useServices().connections.host;
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      subscribeToActivity((activity) => {
        if (activity.channel !== channel) return;
        opacity.set(
          activity.noteCount > 0 ? LIT_OPACITY : withTiming(0, { duration: FADE_DURATION_MS }),
        );
      }),
    [subscribeToActivity, channel, opacity],
  );

  return (
    <Animated.View
      testID="activity-light"
      style={[styles.ring, { borderColor: color, boxShadow: `0 0 12px ${color}` }, opacityStyle]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 2,
    // Without it, a browser paints the glow again for each step of a fade, which delays notes.
    willChange: 'opacity',
    borderRadius: BADGE_SIZE / 2 + RING_OFFSET,
  },
});
