import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampNumber } from '../../../base/clamp-number';
import { colors, getDegreePalette } from '../../../ui/tokens';
import { SurfaceText } from '../surface/surface-text';
import type { BorderMark } from './chord-marks';

interface BorderMarkViewProps {
  mark: BorderMark;
  label: string;
  cellCount: number;
  stripWidth: number;
  stripHeight: number;
}

const MARK_WIDTH = 26;
const MARK_HEIGHT = 18;
/** Clear of the badges at the top of the cells. */
const FIRST_MARK_TOP = 42;

/** Shows a chord note that has no cell, between its neighbours or at the edge of the strip. */
export function BorderMarkView({
  mark,
  label,
  cellCount,
  stripWidth,
  stripHeight,
}: BorderMarkViewProps): ReactElement {
  const borderX = (mark.borderIndex / cellCount) * stripWidth;
  const left = clampNumber(borderX - MARK_WIDTH / 2, 0, stripWidth - MARK_WIDTH);
  const top =
    Math.min(FIRST_MARK_TOP, stripHeight / 2 - MARK_HEIGHT * 1.5) +
    mark.stackIndex * (MARK_HEIGHT + 2);
  return (
    <View
      aria-hidden
      testID="chord-border-mark"
      style={[
        styles.mark,
        { left, top, backgroundColor: getDegreePalette(mark.tone.degree).vivid },
      ]}
    >
      <SurfaceText allowFontScaling={false} color={colors.inverseText} style={styles.label}>
        {label}
      </SurfaceText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: MARK_WIDTH,
    height: MARK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK_HEIGHT / 2,
    borderWidth: 1.5,
    borderColor: colors.background,
    pointerEvents: 'none',
  },
  label: { fontSize: 10 },
});
