import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { clampNumber } from '../../../base/clamp-number';
import { DEFAULT_VELOCITY } from '../../../midi/events';
import { formatNoteName } from '../../../theory/note-names';
import type { StripCell } from '../../../theory/strip-cells';
import { colors, getDegreePalette, radii, spacing } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { useProxySelector } from '../../use-proxy-selector';
import { createActivationInput } from '../instrument-input';
import { KeyCap } from '../key-cap';
import type { Point, Rect } from '../layout/rect';
import { LAYERS } from '../surface/pointer-tracker';
import { SurfaceControl } from '../surface/surface-control';
import { SurfaceText } from '../surface/surface-text';
import { useReleaseFade } from '../use-release-fade';
import { CellBadge } from './cell-badge';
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
  const isHeld = useProxySelector(strip.state, (state) =>
    state.heldCellIndices.includes(cellIndex),
  );
  const chordFadeStyle = useReleaseFade(chordRole !== null);

  const { width, height } = rect;
  const palette = getDegreePalette(cell.degree, cell.isBlueNote);
  const isTonic = cell.semitones === 0;
  const isLit = isHeld || chordRole !== null;
  const isTall = height >= MIN_TALL_CELL_HEIGHT;
  const radius = Math.min(radii.medium, width * 0.36);
  const fontSize = getLabelFontSize(label, width);
  const restingLabelColor = isTonic ? colors.text : palette.vivid;
  const labelColor = isLit ? colors.inverseText : restingLabelColor;

  return (
    <SurfaceControl
      testID={`strip-cell-${cellIndex}`}
      accessibilityLabel={`${formatNoteName(cell.name)}, ${cell.isBlueNote ? 'blue note' : `degree ${cell.degree}`}`}
      rect={rect}
      origin={origin}
      layer={LAYERS.instrument}
      isOn={isLit}
      onActivate={() =>
        strip.pressCell(
          createActivationInput(services),
          { cellIndex, modulation: 0 },
          DEFAULT_VELOCITY,
        )
      }
      style={[styles.cell, { borderRadius: radius }]}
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
      <HeldHighlight
        cellIndex={cellIndex}
        isHeld={isHeld}
        height={height}
        labelsHeight={Math.min(height, fontSize * 2.2 + 26)}
        radius={radius}
        palette={palette}
      />

      <CellBadge
        heldLabel={isHeld ? label : ''}
        chordRole={chordRole}
        isChordPitchClass={isChordPitchClass}
        isCellTall={isTall}
        cellWidth={width}
        ringColor={palette.vivid}
      />
      {keyLabel !== undefined && isTall && (
        <KeyCap label={keyLabel} style={[styles.keyCap, { top: height * 0.42 }]} />
      )}
      {label !== '' && (
        <SurfaceText color={labelColor} style={{ fontSize }}>
          {label}
        </SurfaceText>
      )}
      {secondaryLabel !== '' && isTall && (
        <SurfaceText
          variant="caption"
          color={labelColor}
          style={{ fontSize: Math.min(12, fontSize) }}
        >
          {secondaryLabel}
        </SurfaceText>
      )}
      <View
        style={[
          styles.bar,
          { backgroundColor: isLit ? colors.inverseText : palette.vivid },
          cell.isBlueNote && styles.blueNoteDot,
        ]}
      />
    </SurfaceControl>
  );
});

function getLabelFontSize(label: string, cellWidth: number): number {
  const widthRatio = label.length > 2 ? 0.5 : 0.62;
  return clampNumber(Math.floor(cellWidth * widthRatio), 9, cellWidth > 60 ? 22 : 18);
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.small },
  keyCap: { position: 'absolute' },
  bar: { width: '56%', height: 3, marginTop: 4, borderRadius: 2 },
  blueNoteDot: { width: 6, height: 6, marginTop: 1, borderRadius: 3 },
});
