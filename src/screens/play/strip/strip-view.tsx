import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';
import { getElement } from '../../../base/get-element';
import type { Settings } from '../../../settings/settings-schema';
import { getNoteLabel } from '../../../theory/note-labels';
import type { Tonality } from '../../../theory/scales';
import type { StripCell } from '../../../theory/strip-cells';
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

interface StripContent extends Pick<Settings, 'noteLabels' | 'stripOctaveCount'> {
  cells: readonly StripCell[];
  tonality: Tonality;
}

/** Deferred, because a new key renders every cell, which must not block a note. */
function useStripContent(): StripContent {
  const { settings, instrument } = useServices();
  const { key, scale, noteLabels, stripOctaveCount } = useSnapshot(settings.state);
  const cells = useProxySelector(instrument.strip.state, (state) => state.cells);
  return useDeferredValue(
    useMemo(
      () => ({ cells, tonality: { key, scale }, noteLabels, stripOctaveCount }),
      [cells, key, scale, noteLabels, stripOctaveCount],
    ),
  );
}

export const StripView = memo(function StripView({ rect }: { rect: Rect }): ReactElement {
  const services = useServices();
  const { cells, tonality, noteLabels, stripOctaveCount } = useStripContent();
  const chord = useDisplayedChord();
  const getKeyLabel = useKeyLabels();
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
