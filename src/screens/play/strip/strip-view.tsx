import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';
import { getElement } from '../../../base/get-element';
import { getNoteLabel } from '../../../theory/note-labels';
import { getCellKeyCode } from '../../keyboard/key-bindings';
import { useKeyLabels } from '../../keyboard/use-key-labels';
import { useServices } from '../../services-context';
import { useProxySelector } from '../../use-proxy-selector';
import { expandRect, getRectStyle, splitIntoColumns, type Rect } from '../layout/rect';
import { LAYERS } from '../surface/pointer-tracker';
import { useHitRegion } from '../surface/surface-context';
import { useDisplayedChord } from '../use-displayed-chord';
import { BorderMarkView } from './border-mark-view';
import { getBorderMarks, getCellMark } from './chord-marks';
import { StripCellView } from './strip-cell-view';
import { startStripGesture } from './strip-gesture';

const CELL_GAP = 2;
/** A touch just beside or below the strip plays its nearest cell. */
const HIT_SLOP = 4;

export const StripView = memo(function StripView({ rect }: { rect: Rect }): ReactElement {
  const services = useServices();
  const { key, scale, noteLabels, stripOctaveCount } = useSnapshot(services.settings.state);
  const cells = useProxySelector(services.instrument.strip.state, (state) => state.cells);
  const chord = useDisplayedChord();
  const getKeyLabel = useKeyLabels();
  const tonality = { key, scale };
  const scaleLength = (cells.length - 1) / stripOctaveCount;
  const cellRects = useMemo(
    () =>
      splitIntoColumns(rect, cells.length, 0).map((column) => expandRect(column, -CELL_GAP / 2, 0)),
    [rect, cells.length],
  );

  useHitRegion({
    rect: expandRect(rect, HIT_SLOP),
    layer: LAYERS.instrument,
    startGesture: (start) => startStripGesture(services, rect, start),
  });

  return (
    <View testID="strip" role="group" aria-label="Note strip" style={getRectStyle(rect)}>
      {cells.map((cell, cellIndex) => (
        <StripCellView
          key={cellIndex}
          cell={cell}
          cellIndex={cellIndex}
          rect={getElement(cellRects, cellIndex)}
          origin={rect}
          label={getNoteLabel(cell, tonality, noteLabels)}
          secondaryLabel={noteLabels === 'letters' ? getNoteLabel(cell, tonality, 'degrees') : ''}
          keyLabel={getKeyLabel(getCellKeyCode(cellIndex, scaleLength))}
          {...getCellMark(cell, chord)}
        />
      ))}
      {getBorderMarks(cells, chord).map((mark) => (
        <BorderMarkView
          key={mark.tone.note}
          mark={mark}
          label={getNoteLabel(mark.tone, tonality, noteLabels) || mark.tone.role}
          cellCount={cells.length}
          stripWidth={rect.width}
          stripHeight={rect.height}
        />
      ))}
    </View>
  );
});
