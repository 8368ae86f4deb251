import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { clampNumber } from '../../base/clamp-number';
import { TOUR_STEPS } from '../../services/tour';
import { colors, inverseColors, radii } from '../../ui/tokens';
import { useKeyLabels } from '../keyboard/use-key-labels';
import type { PlayLayout } from '../play/layout/play-layout';
import { getRectStyle, type Rect } from '../play/layout/rect';
import { LAYERS } from '../play/surface/pointer-tracker';
import { SurfaceButton } from '../play/surface/surface-button';
import { useHitRegion } from '../play/surface/surface-context';
import { MAX_SURFACE_FONT_SCALE, SurfaceText } from '../play/surface/surface-text';
import { useServices } from '../services-context';
import { GestureHint } from './gesture-hint';
import { keepTourRecording } from './keep-tour-recording';
import { layOutTourCard } from './tour-layout';
import { TourScrim } from './tour-scrim';
import { getTourText } from './tour-text';
import type { TourPhase } from './use-tour-phase';

interface TourOverlayProps {
  phase: TourPhase;
  layout: PlayLayout;
  litRects: readonly Rect[];
}

export function TourOverlay({ phase, layout, litRects }: TourOverlayProps): ReactElement {
  const services = useServices();
  const { tour } = services;
  const { step, isStepDone } = useSnapshot(tour.state);
  const { fontScale } = useWindowDimensions();
  const { title, detail } = getTourText(phase, useKeyLabels());
  const { card, isWide, text, secondaryButton, primaryButton } = layOutTourCard(
    phase,
    layout,
    clampNumber(fontScale, 1, MAX_SURFACE_FONT_SCALE),
  );
  const stepIndex = step ? TOUR_STEPS.indexOf(step) : 0;
  const isLastStep = stepIndex === TOUR_STEPS.length - 1;
  const spokenText = `Step ${stepIndex + 1} of ${TOUR_STEPS.length}. ${title}. ${detail}`;

  useHitRegion({ rect: card, layer: LAYERS.overlay, startGesture: () => ({}) });
  useEffect(() => AccessibilityInfo.announceForAccessibility(spokenText), [spokenText]);

  return (
    <>
      <TourScrim litRects={litRects} />
      {!isStepDone && <GestureHint key={phase} phase={phase} layout={layout} />}
      <View testID="tour" style={[getRectStyle(card), styles.card]}>
        <View
          accessible
          role="status"
          aria-label={spokenText}
          style={[getRectStyle(text, card), styles.text, isWide && styles.centeredText]}
        >
          <View style={styles.dots}>
            {TOUR_STEPS.map((dotStep, index) => (
              <View
                key={dotStep}
                style={[
                  styles.dot,
                  index <= stepIndex && styles.reachedDot,
                  index === stepIndex && styles.currentDot,
                ]}
              />
            ))}
          </View>
          <SurfaceText variant="heading" color={colors.inverseText} style={styles.title}>
            {title}
          </SurfaceText>
          <SurfaceText
            variant={isStepDone ? 'label' : 'body'}
            numberOfLines={2}
            color={isStepDone ? inverseColors.success : inverseColors.secondaryText}
            style={styles.detail}
          >
            {isStepDone ? 'Well done!' : detail}
          </SurfaceText>
        </View>
      </View>
      <TourButton
        testID={isLastStep ? 'tour-done' : 'tour-next'}
        label={isLastStep ? 'Done' : 'Next'}
        isPrimary
        rect={primaryButton}
        onPress={tour.advanceStep}
      />
      {phase === 'playback' && (
        <TourButton
          testID="tour-keep"
          label="Keep it"
          rect={secondaryButton}
          onPress={() => keepTourRecording(services)}
        />
      )}
      {!isLastStep && (
        <TourButton
          testID="tour-skip"
          label="Skip"
          rect={secondaryButton}
          onPress={tour.finishTour}
        />
      )}
    </>
  );
}

interface TourButtonProps {
  testID: string;
  label: string;
  isPrimary?: boolean;
  rect: Rect;
  onPress: () => void;
}

function TourButton({ label, isPrimary = false, ...buttonProps }: TourButtonProps): ReactElement {
  return (
    <SurfaceButton
      accessibilityLabel={label}
      layer={LAYERS.overlayButton}
      style={[styles.button, isPrimary && styles.primaryButton]}
      {...buttonProps}
    >
      <SurfaceText color={isPrimary ? colors.text : colors.inverseText}>{label}</SurfaceText>
    </SurfaceButton>
  );
}

const styles = StyleSheet.create({
  card: {
    zIndex: LAYERS.overlay,
    borderRadius: radii.large,
    backgroundColor: colors.text,
    boxShadow: `0 8px 32px ${colors.scrim}`,
  },
  text: { gap: 2 },
  centeredText: { justifyContent: 'center' },
  dots: { flexDirection: 'row', gap: 4, marginBottom: 4 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: inverseColors.track },
  reachedDot: { backgroundColor: colors.inverseText },
  currentDot: { width: 20 },
  title: { fontSize: 20 },
  detail: { fontSize: 14 },
  button: { backgroundColor: inverseColors.raised, outlineColor: colors.inverseText },
  primaryButton: { backgroundColor: colors.inverseText },
});
