import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getElement } from '../../../base/get-element';
import {
  CHORD_QUALITIES,
  CHORD_QUALITY_IDS,
  isQualityInKey,
} from '../../../theory/chord-qualities';
import { buildChord, type Chord } from '../../../theory/chords';
import { colors, getDegreePalette, radii, spacing } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import type { PlayLayout } from '../layout/play-layout';
import { layOutQualitySelector } from '../layout/quality-selector-layout';
import { expandRect } from '../layout/rect';
import { LAYERS } from '../surface/pointer-tracker';
import { SurfaceButton } from '../surface/surface-button';
import { SurfacePanel } from '../surface/surface-panel';
import { MAX_SURFACE_FONT_SCALE, SurfaceText } from '../surface/surface-text';

interface QualitySelectorProps {
  /** The pad's current chord. */
  chord: Chord;
  layout: PlayLayout;
  onClose: () => void;
}

/** Opens beneath the pads, which stay playable so that a choice can be heard. */
export function QualitySelector({ chord, layout, onClose }: QualitySelectorProps): ReactElement {
  const { padChords } = useServices().instrument;
  const { scale, degree } = chord.specification;
  const { pad, qualityButton } = getElement(layout.pads.pads, degree - 1);
  const { panelRect, optionRects, resetRect } = layOutQualitySelector(layout, pad);
  const palette = getDegreePalette(degree);
  const options = CHORD_QUALITY_IDS.map((quality) => ({
    quality,
    isInKey: isQualityInKey(scale, degree, quality),
  })).sort((first, second) => Number(second.isInKey) - Number(first.isInKey));

  return (
    <>
      <SurfacePanel
        rect={panelRect}
        exemptRects={[pad, expandRect(qualityButton, 0, spacing.small)]}
        onDismiss={onClose}
      />
      {options.map(({ quality, isInKey }, index) => {
        const { label } = CHORD_QUALITIES[quality];
        const { symbol } = buildChord({ ...chord.specification, quality });
        const detail = isInKey ? symbol : 'outside the key';
        const isSelected = quality === chord.specification.quality;
        const restingColors = isInKey
          ? { background: palette.middle, label: colors.text, detail: colors.text }
          : { background: colors.raised, label: colors.text, detail: colors.secondaryText };
        const optionColors = isSelected
          ? { background: colors.text, label: colors.inverseText, detail: colors.inverseText }
          : restingColors;
        return (
          <SurfaceButton
            key={quality}
            testID={`quality-option-${quality}`}
            accessibilityLabel={`${label}, ${detail}`}
            isOn={isSelected}
            rect={getElement(optionRects, index)}
            layer={LAYERS.overlayButton}
            onPress={() => {
              padChords.chooseQuality(degree, quality);
              onClose();
            }}
            style={[styles.option, { backgroundColor: optionColors.background }]}
          >
            <SurfaceText color={optionColors.label}>{label}</SurfaceText>
            <SurfaceText
              variant="caption"
              maxFontSizeMultiplier={isInKey ? MAX_SURFACE_FONT_SCALE : 1}
              color={optionColors.detail}
              style={styles.detail}
            >
              {detail}
            </SurfaceText>
          </SurfaceButton>
        );
      })}
      <SurfaceButton
        testID="reset-chords-button"
        accessibilityLabel="Reset chords"
        rect={resetRect}
        layer={LAYERS.overlayButton}
        onPress={() => {
          padChords.resetQualities();
          onClose();
        }}
        style={[styles.option, styles.reset]}
      >
        <RotateCcw aria-hidden size={16} color={colors.text} />
        <SurfaceText style={styles.detail}>Reset chords</SurfaceText>
      </SurfaceButton>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'column',
    gap: spacing.hairline,
    paddingHorizontal: 4,
    borderRadius: radii.small,
  },
  reset: { borderWidth: 1, borderColor: colors.raised },
  detail: { fontSize: 12 },
});
