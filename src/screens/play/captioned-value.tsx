import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../ui/tokens';
import { SurfaceText } from './surface/surface-text';

interface CaptionedValueProps {
  value: string;
  caption: string;
  alignment?: 'center' | 'flex-start';
}

/** The two lines of a control that shows its current value. */
export function CaptionedValue({
  value,
  caption,
  alignment = 'center',
}: CaptionedValueProps): ReactElement {
  return (
    <View style={[styles.lines, { alignItems: alignment }]}>
      <SurfaceText maxFontSizeMultiplier={1.15} style={styles.value}>
        {value}
      </SurfaceText>
      <SurfaceText
        variant="caption"
        maxFontSizeMultiplier={1.15}
        color={colors.secondaryText}
        style={styles.caption}
      >
        {caption}
      </SurfaceText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexShrink: 1 },
  value: { maxWidth: '100%', fontSize: 14 },
  caption: { maxWidth: '100%', fontSize: 11.5 },
});
