import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { clampNumber } from '../../../base/clamp-number';
import type { StripState } from '../../../instrument/strip';
import { DEFAULT_VELOCITY } from '../../../midi/events';
import { formatNoteName, formatSpokenText } from '../../../theory/note-names';
import type { StripCell } from '../../../theory/strip-cells';
import { colors, getDegreePalette, radii } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { createActivationInput } from '../instrument-input';
import { KeyCap } from '../key-cap';
import type { Point, Rect } from '../layout/rect';
import { LAYERS } from '../surface/pointer-tracker';
import { SurfaceControl, type SurfaceControlProps } from '../surface/surface-control';
import { useDeferredSelector } from '../use-deferred-selector';
import { useReleaseFade } from '../use-release-fade';
import { CellBadge } from './cell-badge';
import { CellFooter, CellLabel } from './cell-labels';
import type { CellMark } from './chord-marks';
import { HeldHighlight } from './held-highlight';
import { VerticalGradient } from './vertical-gradient';

interface StripCellViewProps extends CellMark {
  cell: StripCell;
  cellIndex: number;
  rect: Rect;
  origin: Point;
  label: string;
  /** Shown under `label`; empty for none. */
  secondaryLabel: string;
  keyLabel: string | undefined;
}

/** Below this height a cell has room for its label alone. */
const MIN_TALL_CELL_HEIGHT = 100;

export const StripCellView = memo(function StripCellView(props: StripCellViewProps): ReactElement {
  const {
    cell,
    cellIndex,
    rect,
    origin,
    label,
    secondaryLabel,
    keyLabel,
    chordRole,
    isChordPitchClass,
  } = props;
  const services = useServices();
  const { strip } = services.instrument;
  const chordFadeStyle = useReleaseFade(chordRole !== null);

  const { width, height } = rect;
  const palette = getDegreePalette(cell.degree, cell.isBlueNote);
  const isTonic = cell.semitones === 0;
  const isTall = height >= MIN_TALL_CELL_HEIGHT;
  const radius = Math.min(radii.medium, width * 0.36);
  const labels = {
    label,
    secondaryLabel: isTall ? secondaryLabel : '',
    fontSize: getLabelFontSize(label, width),
    isBlueNote: cell.isBlueNote,
  };
  const restingColors = { color: isTonic ? colors.text : palette.vivid, barColor: palette.vivid };
  const labelColors = chordRole === null ? restingColors : {};
  const badgeProps = {
    chordRole,
    isChordPitchClass,
    isCellTall: isTall,
    cellWidth: width,
    ringColor: palette.vivid,
  };
  const annotations = (
    <>
      <CellBadge heldLabel="" {...badgeProps} />
      <CellFooter {...labels} {...labelColors} />
      <HeldHighlight
        cellIndex={cellIndex}
        height={height}
        labelsHeight={Math.min(height, labels.fontSize * 2.2 + 26)}
        radius={radius}
        palette={palette}
      >
        <CellBadge heldLabel={label} {...badgeProps} />
        <CellLabel {...labels} />
        <CellFooter {...labels} />
      </HeldHighlight>
      {keyLabel !== undefined && isTall && (
        <KeyCap label={keyLabel} style={[styles.keyCap, { top: height * 0.42 }]} />
      )}
    </>
  );

  return (
    <CellControl
      cellIndex={cellIndex}
      testID={`strip-cell-${cellIndex}`}
      accessibilityLabel={getCellName(cell, label)}
      rect={rect}
      origin={origin}
      layer={LAYERS.instrument}
      isOn={chordRole !== null}
      onActivate={() =>
        strip.pressCell(
          createActivationInput(services),
          { cellIndex, modulation: 0 },
          DEFAULT_VELOCITY,
        )
      }
      style={{ borderRadius: radius }}
      annotations={annotations}
    >
      <VerticalGradient
        width={width}
        height={height}
        radius={radius}
        topColor={isTonic ? palette.tint : colors.panel}
        bottomColor={isTonic ? palette.middle : palette.tint}
      />
      <Animated.View style={[StyleSheet.absoluteFill, chordFadeStyle]}>
        <VerticalGradient
          width={width}
          height={height}
          radius={radius}
          topColor={palette.middle}
          bottomColor={palette.vivid}
        />
      </Animated.View>
      <CellLabel {...labels} {...labelColors} />
    </CellControl>
  );
});

/** The only part of a cell that renders for a note: screen readers are told that it sounds. */
function CellControl({
  cellIndex,
  isOn,
  ...controlProps
}: SurfaceControlProps & { cellIndex: number }): ReactElement {
  const selectIsHeld = useCallback(
    (state: StripState) => state.throttledCellIndices.includes(cellIndex),
    [cellIndex],
  );
  const isHeld = useDeferredSelector(useServices().instrument.strip.state, selectIsHeld);
  return <SurfaceControl isOn={isOn || isHeld} {...controlProps} />;
}

/** "E flat, degree 3", and the syllable too where `label` is one. */
function getCellName({ name, degree, isBlueNote }: StripCell, label: string): string {
  const isSyllable = /^[a-z]+$/.test(label);
  const parts = [
    formatSpokenText(formatNoteName(name)),
    ...(isBlueNote ? ['blue note'] : []),
    `degree ${degree}`,
    ...(isSyllable ? [label] : []),
  ];
  return parts.join(', ');
}

function getLabelFontSize(label: string, cellWidth: number): number {
  const widthRatio = label.length > 2 ? 0.5 : 0.62;
  return clampNumber(Math.floor(cellWidth * widthRatio), 9, cellWidth > 60 ? 22 : 18);
}

const styles = StyleSheet.create({
  keyCap: { position: 'absolute' },
});
