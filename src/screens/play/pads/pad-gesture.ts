import type { Instrument } from '../../../instrument/instrument';
import { DEGREES, type Degree } from '../../../theory/scales';
import { spacing } from '../../../ui/tokens';
import { createReleaseHandler, getVelocity } from '../instrument-input';
import type { PadsLayout } from '../layout/pads-layout';
import { containsPoint, expandRect, type Point } from '../layout/rect';
import type { PointerGesture, PointerStart } from '../surface/pointer-tracker';

/** A press in the gap plays the nearer pad. A slide has to enter a pad, so it cannot oscillate. */
const PRESS_SLOP = spacing.small / 2;

export function startPadGesture(
  instrument: Instrument,
  layout: PadsLayout,
  start: PointerStart,
): PointerGesture {
  const { inputId } = start;
  const pressedDegree = findPadDegree(layout, start, PRESS_SLOP);
  if (!pressedDegree) return {};
  instrument.chordPads.pressPad(inputId, pressedDegree, getVelocity(start.pressure));

  return {
    onMove(point) {
      const degree = findPadDegree(layout, point, 0);
      if (degree) instrument.chordPads.moveInput(inputId, degree);
    },
    onEnd: createReleaseHandler(instrument, inputId),
  };
}

function findPadDegree(layout: PadsLayout, point: Point, slop: number): Degree | undefined {
  return DEGREES[layout.pads.findIndex(({ pad }) => containsPoint(expandRect(pad, slop), point))];
}
