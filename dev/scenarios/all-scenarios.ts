import { DESKTOP_SCENARIOS } from './desktop-scenarios';
import { DEVICE_SCENARIOS } from './device-scenarios';
import { ERROR_SCENARIOS } from './error-scenarios';
import { HOST_SCENARIOS } from './host-scenarios';
import { JOIN_SCENARIOS } from './join-scenarios';
import { MIDI_SCENARIOS } from './midi-scenarios';
import { PERMISSION_SCENARIOS } from './permission-scenarios';
import type { Scenario } from './scenario';

export const CONNECTION_SCENARIOS: Record<string, Scenario> = {
  ...PERMISSION_SCENARIOS,
  ...JOIN_SCENARIOS,
  ...HOST_SCENARIOS,
  ...MIDI_SCENARIOS,
};

/** By the value of the `scenario` query parameter. This module also loads in Node. */
export const SCENARIOS: Record<string, Scenario> = {
  ...DEVICE_SCENARIOS,
  ...DESKTOP_SCENARIOS,
  ...ERROR_SCENARIOS,
  ...CONNECTION_SCENARIOS,
};

/** Runs when the URL names none: the stored data, with a jam and a computer to connect to. */
export const DEFAULT_SCENARIO: Scenario = {
  path: '/',
  async runSteps({ addHost, addComputer }) {
    addHost().playChords();
    await addComputer();
  },
};
