import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { clampNumber } from '../../../base/clamp-number';
import { DEFAULT_VELOCITY } from '../../../midi/events';
import type { Chord } from '../../../theory/chords';
import { formatSpokenText } from '../../../theory/note-names';
import { fitNumeralFontSize, formatNumeralLabel, Numeral } from '../../../ui/numeral';
import { colors, getDegreePalette, radii, spacing } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { useProxySelector } from '../../use-proxy-selector';
import { createActivationInput } from '../instrument-input';
import { KeyCap } from '../key-cap';
import type { Rect } from '../layout/rect';
import { LAYERS } from '../surface/pointer-tracker';
import { SurfaceControl } from '../surface/surface-control';
import { SurfaceText } from '../surface/surface-text';
import { useDeferredSelector } from '../use-deferred-selector';
import { useReleaseFade } from '../use-release-fade';

interface ChordPadViewProps {
  chord: Chord;
  rect: Rect;
  keyLabel: string | undefined;
}

const NUMERAL_LINE_HEIGHT_EM = 1.16;

export const ChordPadView = memo(function ChordPadView({
  chord,
  rect,
  keyLabel,
}: ChordPadViewProps): ReactElement {
  const services = useServices();
  const { chordPads, soundingChord, guide } = services.instrument;
  const { degree } = chord.specification;
  const selectIsSounding = useCallback(
    (state: { chord: Chord | null }) => state.chord?.specification.degree === degree,
    [degree],
  );
  const isSounding = useDeferredSelector(soundingChord.state, selectIsSounding);
  const isLatched = useProxySelector(chordPads.state, (state) => state.latchedDegree === degree);
  const isNext = useProxySelector(
    guide.state,
    (state) => !state.isLooping && state.progression?.steps[state.nextStepIndex]?.degree === degree,
  );
  const fadeStyle = useReleaseFade(isSounding);
  const { vivid } = getDegreePalette(degree);
  const name = `${formatSpokenText(chord.description)}, chord ${degree}, ${formatNumeralLabel(chord)} ${chord.symbol}`;
  const maxNumeralFontSize = Math.min(rect.height * 0.44, 44);
  const tagText = (isNext && 'Next') || (isLatched && 'Held');

  return (
    <SurfaceControl
      testID={`chord-pad-${degree}`}
      accessibilityLabel={tagText ? `${name}, ${tagText}` : name}
      rect={rect}
      layer={LAYERS.instrument}
      isOn={isSounding}
      annotations={
        <>
          {keyLabel !== undefined && <KeyCap label={keyLabel} style={styles.keyCap} />}
          {tagText && (
            <View style={styles.tag}>
              <SurfaceText allowFontScaling={false} style={styles.tagText}>
                {tagText}
              </SurfaceText>
            </View>
          )}
        </>
      }
      onActivate={() =>
        chordPads.pressPad(createActivationInput(services), degree, DEFAULT_VELOCITY)
      }
      style={[styles.shape, styles.pad, { backgroundColor: vivid }]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.shape,
          styles.highlight,
          { borderColor: vivid, boxShadow: `0 0 20px ${vivid}aa` },
          fadeStyle,
        ]}
      />
      {isNext && <View style={[StyleSheet.absoluteFill, styles.shape, styles.nextOutline]} />}
      {/* A fixed height keeps the names of all pads on one line when a numeral has shrunk. */}
      <View style={[styles.numeralLine, { height: maxNumeralFontSize * NUMERAL_LINE_HEIGHT_EM }]}>
        <Numeral
          numeral={chord.numeral}
          fontSize={fitNumeralFontSize(chord.numeral, rect.width * 0.8, maxNumeralFontSize)}
          color={colors.inverseText}
        />
      </View>
      <SurfaceText
        maxFontSizeMultiplier={1.15}
        color={colors.inverseText}
        style={{ fontSize: clampNumber(Math.min(rect.height * 0.2, rect.width * 0.21), 12, 19) }}
      >
        {chord.symbol}
      </SurfaceText>
    </SurfaceControl>
  );
});

const styles = StyleSheet.create({
  shape: { borderRadius: 4, borderTopLeftRadius: radii.medium, borderTopRightRadius: radii.medium },
  pad: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4 },
  numeralLine: { justifyContent: 'flex-end' },
  highlight: { borderWidth: 3, backgroundColor: colors.white },
  nextOutline: { borderWidth: 3, borderColor: colors.text },
  keyCap: { position: 'absolute', top: spacing.small, left: spacing.small },
  tag: {
    position: 'absolute',
    top: -5,
    right: -spacing.hairline,
    paddingHorizontal: spacing.small,
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  tagText: { fontSize: 10 },
});
