import { createWindowKeyboard } from '../../desktop/window/window-keyboard';
import type { Scenario } from './scenario';

const DESKTOP_PLAY: Scenario = {
  path: '/',
  overridePlatform: () => ({ keyboard: createWindowKeyboard() }),
};

export const DESKTOP_SCENARIOS: Record<string, Scenario> = {
  keyboard: DESKTOP_PLAY,
  'desktop-second-window': { ...DESKTOP_PLAY, desktopMessage: 'secondWindow' },
  'desktop-stopped-process': { ...DESKTOP_PLAY, desktopMessage: 'stoppedProcess' },
};
