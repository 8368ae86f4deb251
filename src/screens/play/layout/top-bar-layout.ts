import { MIN_TOUCH_TARGET, spacing } from '../../../ui/tokens';
import { createRectAllocator, type Rect, type RectAllocator } from './rect';

export type FormFactor = 'portrait' | 'landscape' | 'tablet';

export interface TopBarLayout {
  record: Rect;
  arpeggiator: Rect;
  latch: Rect;
  metronome: Rect;
  setup: Rect;
  recordings: Rect;
  connections: Rect;
  /** On a tablet the theory panel shows the readout, and this space shows the beat. */
  readout: Rect;
  help: Rect | null;
  settings: Rect | null;
}

const ICON_BUTTON_WIDTH = MIN_TOUCH_TARGET;
const READOUT_ROW_HEIGHT = 50;
/** Below this, the six buttons of a portrait bar need their narrow widths. */
const MIN_WIDE_BUTTONS_BAR_WIDTH = 344;
const MIN_READOUT_WIDTH = 150;
const SETUP_BUTTON_WIDTH = 136;
const TABLET_SETUP_BUTTON_WIDTH = 190;

/** Takes the top bar's rows from `rows`. Only a device with a keyboard has the Help menu. */
export function layOutTopBar(
  rows: RectAllocator,
  formFactor: FormFactor,
  hasKeyboard: boolean,
): TopBarLayout {
  const barRect = rows.takeTop(MIN_TOUCH_TARGET);
  const isNarrow = barRect.width < MIN_WIDE_BUTTONS_BAR_WIDTH;
  const bar = createRectAllocator(barRect, isNarrow ? 3 : spacing.small);

  const record = bar.takeLeft(isNarrow ? 64 : 76);
  const arpeggiator = bar.takeLeft(isNarrow ? 44 : 50);
  const latch = bar.takeLeft(isNarrow ? 48 : 56);
  const metronome = bar.takeLeft(ICON_BUTTON_WIDTH);
  const settings = formFactor === 'tablet' ? bar.takeRight(ICON_BUTTON_WIDTH) : null;

  const readoutRow =
    formFactor === 'portrait'
      ? createRectAllocator(rows.takeTop(READOUT_ROW_HEIGHT), spacing.small)
      : bar;
  const help = hasKeyboard ? readoutRow.takeRight(ICON_BUTTON_WIDTH) : null;
  const connections = bar.takeRight(formFactor === 'tablet' ? 60 : ICON_BUTTON_WIDTH);
  const recordings = bar.takeRight(ICON_BUTTON_WIDTH);

  const labelledSetupWidth =
    formFactor === 'tablet' ? TABLET_SETUP_BUTTON_WIDTH : SETUP_BUTTON_WIDTH;
  const hasRoomForLabel = readoutRow.getRemainder().width >= labelledSetupWidth + MIN_READOUT_WIDTH;
  const setup = readoutRow.takeRight(hasRoomForLabel ? labelledSetupWidth : ICON_BUTTON_WIDTH);
  const readout = readoutRow.getRemainder();

  return {
    record,
    arpeggiator,
    latch,
    metronome,
    setup,
    recordings,
    connections,
    readout,
    help,
    settings,
  };
}
