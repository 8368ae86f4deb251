import type { RandomSource } from '../../src/base/random';
import type { Instrument } from '../../src/instrument/instrument';
import { DEGREES } from '../../src/theory/scales';
import type { Clock } from '../../src/timing/clock';

/** Taps and slides on the strip with one hand, and holds pads with the other, until `endTimeMs`. */
export function startPlayer(
  instrument: Instrument,
  clock: Clock,
  random: RandomSource,
  endTimeMs: number,
) {
  const { strip, chordPads } = instrument;
  const pickInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(random() * (maximum - minimum + 1));

  function runAfterMs(minimumMs: number, maximumMs: number, action: () => void) {
    const runAction = () => (clock.getTimeMs() < endTimeMs ? action() : instrument.releaseAll());
    clock.startTimeout(runAction, pickInteger(minimumMs, maximumMs));
  }

  function startGesture() {
    const cellIndex = pickInteger(0, 7);
    strip.pressCell('finger', { cellIndex, modulation: pickInteger(0, 127) }, 100);
    if (random() < 0.75) runAfterMs(60, 600, endGesture);
    else continueSlide(cellIndex, cellIndex + pickInteger(2, 7));
  }

  function continueSlide(cellIndex: number, lastCellIndex: number) {
    runAfterMs(30, 120, () => {
      if (cellIndex === lastCellIndex) return endGesture();
      strip.moveInput('finger', { cellIndex: cellIndex + 1, modulation: pickInteger(0, 127) });
      continueSlide(cellIndex + 1, lastCellIndex);
    });
  }

  function endGesture() {
    instrument.releaseInput('finger');
    runAfterMs(20, 600, startGesture);
  }

  function pressPad() {
    chordPads.pressPad('thumb', DEGREES[pickInteger(0, 6)], 100);
    runAfterMs(300, 3000, () => {
      instrument.releaseInput('thumb');
      runAfterMs(50, 2000, pressPad);
    });
  }

  startGesture();
  pressPad();
}
