import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../ui/tokens';
import { SurfaceText } from '../surface/surface-text';

interface CellLabelsProps {
  /** Empty for none, as is `secondaryLabel`. */
  label: string;
  secondaryLabel: string;
  fontSize: number;
  isBlueNote: boolean;
  /** The defaults suit a lit cell. */
  color?: string;
  barColor?: string;
}

/** The bottom of a cell: its labels, over a bar or the blue note's dot. */
export const CellLabels = memo(function CellLabels({
  label,
  secondaryLabel,
  fontSize,
  isBlueNote,
  color = colors.inverseText,
  barColor = color,
}: CellLabelsProps): ReactElement {
  return (
    <View style={styles.labels}>
      {label !== '' && (
        <SurfaceText color={color} style={{ fontSize }}>
          {label}
        </SurfaceText>
      )}
      {secondaryLabel !== '' && (
        <SurfaceText variant="caption" color={color} style={{ fontSize: Math.min(12, fontSize) }}>
          {secondaryLabel}
        </SurfaceText>
      )}
      <View style={[styles.bar, { backgroundColor: barColor }, isBlueNote && styles.blueNoteDot]} />
    </View>
  );
});

const styles = StyleSheet.create({
  labels: { position: 'absolute', left: 0, right: 0, bottom: spacing.small, alignItems: 'center' },
  bar: { width: '56%', height: 3, marginTop: 4, borderRadius: 2 },
  blueNoteDot: { width: 6, height: 6, marginTop: 1, borderRadius: 3 },
});
