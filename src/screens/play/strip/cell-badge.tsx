import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../ui/tokens';
import { SurfaceText } from '../surface/surface-text';
import type { CellMark } from './chord-marks';

interface CellBadgeProps extends CellMark {
  /** The cell's label while a finger hides it; otherwise empty. */
  heldLabel: string;
  isCellTall: boolean;
  cellWidth: number;
  ringColor: string;
}

const BADGE_SIZE = 22;

/** The top of a cell: its name while held, else its role in the chord, else a ring for an octave of it. */
export function CellBadge({
  heldLabel,
  chordRole,
  isChordPitchClass,
  isCellTall,
  cellWidth,
  ringColor,
}: CellBadgeProps): ReactElement | null {
  const text = heldLabel || chordRole;
  if (!text) {
    return isChordPitchClass ? (
      <View
        testID="chord-ring"
        style={[styles.ring, !isCellTall && styles.shortCellRing, { borderColor: ringColor }]}
      />
    ) : null;
  }
  if (!isCellTall) return null;

  const size = Math.min(heldLabel ? BADGE_SIZE + 8 : BADGE_SIZE, cellWidth);
  return (
    <View
      style={[
        styles.badge,
        heldLabel !== '' && styles.heldBadge,
        { width: size, height: Math.max(size, BADGE_SIZE) },
      ]}
    >
      <SurfaceText
        allowFontScaling={false}
        color={heldLabel ? colors.text : colors.inverseText}
        style={{ fontSize: Math.max(size / 2, 9) }}
      >
        {text}
      </SurfaceText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.medium,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.large,
    backgroundColor: colors.text,
  },
  // Dark, so that degree 5 under a finger does not read as a chord's fifth.
  heldBadge: { backgroundColor: colors.background },
  ring: {
    position: 'absolute',
    top: spacing.large,
    width: 9,
    height: 9,
    borderRadius: 5,
    borderWidth: 2,
  },
  shortCellRing: { top: spacing.small },
});
