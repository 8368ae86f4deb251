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

/** `fontSize` already suits the cell's width, and larger labels would run into their neighbours. */
const MAX_FONT_SCALE = 1.1;
const BAR_ROW_HEIGHT = 7;
const LINE_HEIGHT_RATIO = 1.2;

function getSecondaryFontSize(fontSize: number): number {
  return Math.min(12, fontSize);
}

/** Rendered above `CellFooter`, separately, because only this is part of the cell's name. */
export const CellLabel = memo(function CellLabel({
  label,
  secondaryLabel,
  fontSize,
  color = colors.inverseText,
}: CellLabelsProps): ReactElement | null {
  if (label === '') return null;
  const secondaryHeight = secondaryLabel ? getSecondaryFontSize(fontSize) * LINE_HEIGHT_RATIO : 0;
  const bottom = spacing.small + BAR_ROW_HEIGHT + secondaryHeight;
  return (
    <SurfaceText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      color={color}
      style={[styles.label, { fontSize, bottom }]}
    >
      {label}
    </SurfaceText>
  );
});

/** The secondary label, over a bar or the blue note's dot. */
export const CellFooter = memo(function CellFooter({
  secondaryLabel,
  fontSize,
  isBlueNote,
  color = colors.inverseText,
  barColor = color,
}: CellLabelsProps): ReactElement {
  return (
    <View style={styles.footer}>
      {secondaryLabel !== '' && (
        <SurfaceText
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color={color}
          style={{ fontSize: getSecondaryFontSize(fontSize) }}
        >
          {secondaryLabel}
        </SurfaceText>
      )}
      <View style={[styles.bar, { backgroundColor: barColor }, isBlueNote && styles.blueNoteDot]} />
    </View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', left: 0, right: 0, textAlign: 'center' },
  footer: { position: 'absolute', left: 0, right: 0, bottom: spacing.small, alignItems: 'center' },
  bar: { width: '56%', height: 3, marginTop: BAR_ROW_HEIGHT - 3, borderRadius: 2 },
  blueNoteDot: { width: 6, height: 6, marginTop: BAR_ROW_HEIGHT - 6, borderRadius: 3 },
});
