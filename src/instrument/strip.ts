import { proxy, ref } from 'valtio/vanilla';
import { createEmitter, type Subscribe } from '../base/emitter';
import { getElement } from '../base/get-element';
import { LOCAL_CHANNEL, type NoteIdentity } from '../midi/events';
import { hasSettingChanged } from '../settings/settings-store';
import { getStripCells, type StripCell } from '../theory/strip-cells';
import { createThrottle } from '../timing/throttle';
import type { InputId, InstrumentContext } from './instrument-context';
import { createLocalNote, sendNoteOff, sendNoteOn } from './local-notes';

/** Ten fingers can land and lift without delay. Text that changes faster cannot be read. */
const TEXT_THROTTLE = { burstCount: 20, intervalMs: 100 };

export interface StripPosition {
  cellIndex: number;
  /** 0..127. */
  modulation: number;
}

export interface StripState {
  cells: readonly StripCell[];
  /** Ascending. */
  heldCellIndices: readonly number[];
  /** `heldCellIndices` for text and screen readers, delayed by `TEXT_THROTTLE`. */
  throttledCellIndices: readonly number[];
}

export interface Strip {
  /** A valtio proxy. Modulation is not part of it, so a change of modulation renders nothing. */
  state: Readonly<StripState>;
  /** A `cellIndex` beyond the strip is ignored. */
  pressCell: (inputId: InputId, position: StripPosition, velocity: number) => void;
  /** Ignored for an input that holds no cell, and for a `cellIndex` beyond the strip. */
  moveInput: (inputId: InputId, position: StripPosition) => void;
  releaseInput: (inputId: InputId) => void;
  releaseAll: () => void;
  /** Notifies of each press and move, after its sound. */
  subscribeToPositions: Subscribe<StripPosition>;
}

export function createStrip(context: InstrumentContext): Strip {
  const { clock, output, settings } = context;
  const state = proxy<StripState>({
    cells: ref(getStripCells(settings.getSettings())),
    heldCellIndices: ref([]),
    throttledCellIndices: ref([]),
  });
  const publishThrottledCells = createThrottle(clock, TEXT_THROTTLE, () => {
    state.throttledCellIndices = state.heldCellIndices;
  });
  const inputs = new Map<InputId, StripPosition & { velocity: number }>();
  const notesByCellIndex = new Map<number, NoteIdentity>();
  const positions = createEmitter<StripPosition>();
  let modulation = 0;

  function updateModulation(timeMs: number): void {
    let value = 0;
    for (const input of inputs.values()) value = Math.max(value, input.modulation);
    if (value === modulation) return;
    modulation = value;
    output.sendEvent({ type: 'modulation', timeMs, channel: LOCAL_CHANNEL, value });
  }

  function endNote(cellIndex: number, timeMs: number): void {
    const note = notesByCellIndex.get(cellIndex);
    notesByCellIndex.delete(cellIndex);
    if (note) sendNoteOff(context, note, timeMs);
  }

  /** Retriggers a cell that already sounds. */
  function startNote(cellIndex: number, velocity: number, timeMs: number): void {
    const cell = getElement(state.cells, cellIndex);
    endNote(cellIndex, timeMs);
    const note = createLocalNote(context, 'strip', cell.note, velocity);
    notesByCellIndex.set(cellIndex, note);
    sendNoteOn(context, note, timeMs);
  }

  function endNoteUnlessHeld(cellIndex: number, timeMs: number): void {
    const isHeld = [...inputs.values()].some((input) => input.cellIndex === cellIndex);
    if (!isHeld) endNote(cellIndex, timeMs);
  }

  function publishHeldCells(): void {
    state.heldCellIndices = ref(
      [...notesByCellIndex.keys()].sort((first, second) => first - second),
    );
    publishThrottledCells();
  }

  function setInputPosition(inputId: InputId, position: StripPosition, velocity: number): void {
    if (!state.cells[position.cellIndex]) return;
    const timeMs = clock.getTimeMs();
    const previousCellIndex = inputs.get(inputId)?.cellIndex;
    inputs.set(inputId, { ...position, velocity });
    updateModulation(timeMs);
    if (position.cellIndex !== previousCellIndex) {
      startNote(position.cellIndex, velocity, timeMs);
      if (previousCellIndex !== undefined) endNoteUnlessHeld(previousCellIndex, timeMs);
      publishHeldCells();
    }
    positions.emit(position);
  }

  function releaseInput(inputId: InputId): void {
    const input = inputs.get(inputId);
    if (!input) return;
    const timeMs = clock.getTimeMs();
    inputs.delete(inputId);
    endNoteUnlessHeld(input.cellIndex, timeMs);
    updateModulation(timeMs);
    publishHeldCells();
  }

  function releaseAll(): void {
    [...inputs.keys()].forEach(releaseInput);
  }

  settings.subscribe((change) => {
    if (!hasSettingChanged(change, ['key', 'scale', 'octave', 'stripOctaveCount'])) return;
    releaseAll();
    state.cells = ref(getStripCells(change.current));
  });

  return {
    state,
    pressCell: setInputPosition,
    moveInput(inputId, position) {
      const input = inputs.get(inputId);
      if (input) setInputPosition(inputId, position, input.velocity);
    },
    releaseInput,
    releaseAll,
    subscribeToPositions: positions.subscribe,
  };
}
