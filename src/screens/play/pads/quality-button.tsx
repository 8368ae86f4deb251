import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CHORD_QUALITIES } from '../../../theory/chord-qualities';
import type { Chord } from '../../../theory/chords';
import { colors, getDegreePalette, radii, spacing } from '../../../ui/tokens';
import type { Rect } from '../layout/rect';
import { SurfaceButton } from '../surface/surface-button';
import { SurfaceText } from '../surface/surface-text';

interface QualityButtonProps {
  chord: Chord;
  rect: Rect;
  isOpen: boolean;
  onPress: () => void;
}

export function QualityButton({ chord, rect, isOpen, onPress }: QualityButtonProps): ReactElement {
  const { degree, quality } = chord.specification;
  const { label } = CHORD_QUALITIES[quality];
  const palette = getDegreePalette(degree);
  const color = isOpen ? colors.inverseText : palette.vivid;
  return (
    <SurfaceButton
      testID={`quality-button-${degree}`}
      accessibilityLabel={`${label}, type of chord ${degree}`}
      aria-expanded={isOpen}
      rect={rect}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isOpen ? colors.text : palette.tint }]}
    >
      <SurfaceText color={color} style={styles.label}>
        {label}
      </SurfaceText>
      <ChevronDown aria-hidden size={12} strokeWidth={2.5} color={color} />
    </SurfaceButton>
  );
}

const styles = StyleSheet.create({
  button: {
    gap: spacing.hairline,
    paddingHorizontal: 4,
    borderRadius: radii.medium,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
  },
  label: { flexShrink: 1, fontSize: 12.5 },
});
