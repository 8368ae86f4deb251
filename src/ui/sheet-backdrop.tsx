import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getSheetWidth, isWideWindow, SHEET_TRANSITION_MS } from './sheet-layout';
import { colors } from './tokens';
import { useAccessibilitySetting } from './use-accessibility-setting';

/**
 * The background of every sheet. It stays mounted, so it can slide out after the sheet's route has
 * unmounted, and Play takes touches again at once.
 */
export function SheetBackdrop({ isOpen }: { isOpen: boolean }): ReactElement {
  const windowSize = useWindowDimensions();
  const width = getSheetWidth(windowSize, useSafeAreaInsets());
  const isMotionReduced = useAccessibilitySetting('reduceMotionChanged');
  const isSidePanel = isWideWindow(windowSize);
  const offset = isOpen ? '0%' : '100%';
  return (
    <Animated.View
      // A closed backdrop would otherwise cross the window from one hidden position to the other.
      key={String(isSidePanel)}
      style={[
        styles.backdrop,
        isSidePanel && styles.sidePanel,
        {
          width,
          opacity: isOpen ? 1 : 0.6,
          transform: [isSidePanel ? { translateX: offset } : { translateY: offset }],
          transitionProperty: ['transform', 'opacity'],
          transitionDuration: isMotionReduced ? 0 : SHEET_TRANSITION_MS,
          transitionTimingFunction: 'ease-out',
        },
        isSidePanel && isOpen && styles.shadow,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  sidePanel: { borderLeftWidth: 1, borderColor: colors.raised },
  shadow: { boxShadow: `-12px 0 32px ${colors.scrim}` },
});
