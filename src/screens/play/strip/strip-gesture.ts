import type { Services } from '../../../services/create-services';
import { createReleaseHandler, getVelocity } from '../instrument-input';
import type { Rect } from '../layout/rect';
import type { PointerGesture, PointerStart } from '../surface/pointer-tracker';
import { getCellIndex, getModulation, getNextCellIndex } from './strip-geometry';

export function startStripGesture(
  { instrument, platform, settings }: Services,
  stripRect: Rect,
  start: PointerStart,
): PointerGesture {
  const { strip } = instrument;
  const { inputId } = start;
  const cellCount = strip.state.cells.length;
  let cellIndex = getCellIndex(start.x - stripRect.x, stripRect.width, cellCount);

  strip.pressCell(
    inputId,
    { cellIndex, modulation: getModulation(start.y - stripRect.y, stripRect.height) },
    getVelocity(start.pressure),
  );

  return {
    onMove({ x, y }) {
      const previousCellIndex = cellIndex;
      cellIndex = getNextCellIndex(x - stripRect.x, stripRect.width, cellCount, previousCellIndex);
      strip.moveInput(inputId, {
        cellIndex,
        modulation: getModulation(y - stripRect.y, stripRect.height),
      });
      if (cellIndex !== previousCellIndex && settings.getSettings().hapticsOn)
        platform.playHapticTick?.();
    },
    onEnd: createReleaseHandler(instrument, inputId),
  };
}
