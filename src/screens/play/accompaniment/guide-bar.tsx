import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import { getElement } from '../../../base/get-element';
import type { Progression } from '../../../theory/progressions';
import { formatNumeralLabel } from '../../../ui/numeral';
import { colors, spacing } from '../../../ui/tokens';
import { openSheet } from '../../open-sheet';
import { StepChip } from '../../progressions/step-chip';
import { useServices } from '../../services-context';
import { useProxySelector } from '../../use-proxy-selector';
import { CHIP_GAP, layOutGuideBar } from '../layout/guide-bar-layout';
import type { Rect } from '../layout/rect';
import { BarButton } from '../top-bar/bar-button';
import { SurfaceButton } from '../surface/surface-button';
import { SurfaceText } from '../surface/surface-text';

/** The chosen progression's steps, with "Play it for me". */
export function GuideBar({
  rect,
  progression,
}: {
  rect: Rect;
  progression: Progression;
}): ReactElement {
  const { guide, padChords } = useServices().instrument;
  const { nextStepIndex, isLooping } = useSnapshot(guide.state);
  const chords = useProxySelector(padChords.state, (state) => state.chords);
  const stepChords = progression.steps.map(({ degree }) => getElement(chords, degree - 1));

  const { closeRect, loopRect, hasLoopLabel, stepsRect, chipCapacity, chipWidth, hasRoomForName } =
    layOutGuideBar(rect, stepChords.length);
  const loopLabel = isLooping ? 'Stop' : 'Play it for me';

  // The loop highlights the chord that it is playing; otherwise it is the one to play next.
  const highlightedIndex = isLooping
    ? (nextStepIndex + stepChords.length - 1) % stepChords.length
    : nextStepIndex;
  const firstVisibleIndex = highlightedIndex - (highlightedIndex % chipCapacity);
  const visibleChords = stepChords.slice(firstVisibleIndex, firstVisibleIndex + chipCapacity);

  return (
    <>
      <SurfaceButton
        testID="guide-steps"
        accessibilityLabel={`${visibleChords.map(formatNumeralLabel).join(', ')}: ${progression.name}. Next chord: ${getElement(stepChords, nextStepIndex).description}. Change progression`}
        rect={stepsRect}
        onPress={() => openSheet('/progressions')}
        style={styles.steps}
      >
        {visibleChords.map((chord, index) => (
          <StepChip
            key={index}
            chord={chord}
            width={chipWidth}
            isHighlighted={firstVisibleIndex + index === highlightedIndex}
          />
        ))}
        {hasRoomForName && (
          <SurfaceText color={colors.secondaryText} style={styles.name}>
            {progression.name}
          </SurfaceText>
        )}
      </SurfaceButton>
      <BarButton
        testID="guide-loop-button"
        label={hasLoopLabel ? loopLabel : undefined}
        accessibilityLabel={loopLabel}
        icon={isLooping ? Square : Play}
        isIconFilled
        isOn={isLooping}
        rect={loopRect}
        onPress={isLooping ? guide.stopLoop : guide.startLoop}
      />
      <BarButton
        testID="guide-close-button"
        accessibilityLabel="Turn the guide off"
        icon={X}
        rect={closeRect}
        onPress={() => guide.chooseProgression(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  steps: { justifyContent: 'flex-start', gap: CHIP_GAP, paddingHorizontal: spacing.small },
  name: { flexShrink: 1, marginLeft: spacing.medium, fontSize: 14 },
});
