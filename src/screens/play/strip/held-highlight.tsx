import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { subscribe } from 'valtio/vanilla';
import { colors, LIT_OPACITY, type DegreePalette } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { useFadeDurationMs } from '../use-release-fade';
import { getModulationOffsetY } from './strip-geometry';

interface HeldHighlightProps {
  cellIndex: number;
  height: number;
  /** The fill always covers this much of the bottom, where the labels are. */
  labelsHeight: number;
  radius: number;
  palette: DegreePalette;
  /** Drawn over the fill. */
  children: ReactNode;
}

/**
 * Covers a held cell, and fills it up to the finger. It stays mounted and follows shared values,
 * so neither a note nor modulation renders it.
 */
export function HeldHighlight({
  cellIndex,
  height,
  labelsHeight,
  radius,
  palette,
  children,
}: HeldHighlightProps): ReactElement {
  const { strip } = useServices().instrument;
  const fadeDurationMs = useFadeDurationMs();
  const isHeld = useSharedValue(false);
  const levelOffsetY = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isHeld.get() ? LIT_OPACITY : withTiming(0, { duration: fadeDurationMs }),
  }));
  const levelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: levelOffsetY.get() }] }));

  useEffect(() => {
    let wasHeld = strip.state.heldCellIndices.includes(cellIndex);
    isHeld.set(wasHeld);
    return subscribe(strip.state, () => {
      if (strip.state.heldCellIndices.includes(cellIndex) === wasHeld) return;
      wasHeld = !wasHeld;
      isHeld.set(wasHeld);
    });
  }, [strip, cellIndex, isHeld]);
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
        styles.highlight,
        { borderRadius: radius, boxShadow: `0 0 18px ${palette.vivid}99` },
        fadeStyle,
      ]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.clip,
          { borderRadius: radius, backgroundColor: palette.middle },
        ]}
      >
        <Animated.View
          style={[styles.level, { height, backgroundColor: palette.vivid }, levelStyle]}
        />
      </View>
      {children}
    </Animated.View>
  );
}

// Without `willChange`, a browser would paint the glow again for each step of a fade.
const styles = StyleSheet.create({
  highlight: { alignItems: 'center', willChange: 'opacity' },
  clip: { overflow: 'hidden' },
  level: { borderTopWidth: 3, borderColor: colors.text },
});
