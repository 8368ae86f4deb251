import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { colors, type DegreePalette } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { useReleaseFade } from '../use-release-fade';
import { getModulationOffsetY } from './strip-geometry';

interface HeldHighlightProps {
  cellIndex: number;
  isHeld: boolean;
  height: number;
  /** The fill always covers this much of the bottom, where the labels are. */
  labelsHeight: number;
  radius: number;
  palette: DegreePalette;
}

/** Fills a held cell up to the finger. The level is a shared value, so moving it renders nothing. */
export const HeldHighlight = memo(function HeldHighlight({
  cellIndex,
  isHeld,
  height,
  labelsHeight,
  radius,
  palette,
}: HeldHighlightProps): ReactElement {
  const { strip } = useServices().instrument;
  const levelOffsetY = useSharedValue(0);
  const levelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: levelOffsetY.get() }] }));
  const fadeStyle = useReleaseFade(isHeld);

  useEffect(
    () =>
      strip.subscribeToPositions((position) => {
        if (position.cellIndex !== cellIndex) return;
        levelOffsetY.set(
          Math.min(getModulationOffsetY(position.modulation, height), height - labelsHeight),
        );
      }),
    [strip, cellIndex, height, labelsHeight, levelOffsetY],
  );

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { borderRadius: radius, boxShadow: `0 0 18px ${palette.vivid}99` },
        fadeStyle,
      ]}
    >
      <View style={[styles.clip, { borderRadius: radius, backgroundColor: palette.middle }]}>
        <Animated.View
          style={[styles.level, { height, backgroundColor: palette.vivid }, levelStyle]}
        />
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  level: { borderTopWidth: 3, borderColor: colors.text },
});
