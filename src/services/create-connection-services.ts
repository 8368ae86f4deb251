import type { DisplayNameResult } from '../base/display-name';
import {
  createConnectionController,
  type ConnectionController,
} from '../network/connection-controller';
import {
  createHostMode,
  createJoinMode,
  createMidiMode,
  type MidiModeState,
} from '../network/connection-modes';
import { generateMissingNames } from '../network/connection-names';
import {
  startGuestNotifications,
  startMidiNotifications,
} from '../network/connection-notifications';
import { startLocalSoundControl } from '../network/connection-sound';
import { createJamGuest, type JamGuest } from '../network/jam/jam-guest';
import { createJamHost, type JamHost } from '../network/jam/jam-host';
import { parseJamName } from '../network/jam/jam-name';
import { startMidiSender } from '../network/rtp-midi/midi-sender';
import type { CoreServices } from './core-services';

export interface ConnectionServices extends Pick<
  ConnectionController,
  'state' | 'selectMode' | 'acceptExplanation'
> {
  guest: JamGuest;
  host: JamHost;
  /** A valtio proxy. */
  midiState: Readonly<MidiModeState>;
  /** Saves a valid name as `deviceName`, which hosts and computers see. */
  renameDevice: (input: string) => DisplayNameResult;
}

/** Nothing touches the network until `selectMode` turns a mode on. */
export function createConnectionServices(core: CoreServices): ConnectionServices {
  const { platform, notifier, settings, scheduler } = core;
  const { network, clock, random, getRandomBytes } = platform;
  const dependencies = { ...core, network, clock, random, getRandomBytes };
  const guest = createJamGuest(dependencies);
  const host = createJamHost(dependencies);
  const midiMode = createMidiMode(() => startMidiSender(dependencies));
  const controller = createConnectionController({
    network,
    settings,
    modes: { midi: midiMode, join: createJoinMode(guest), host: createHostMode(host) },
  });

  startLocalSoundControl({
    settings,
    scheduler,
    guestState: guest.state,
    midiState: midiMode.state,
  });
  startGuestNotifications(guest, notifier);
  startMidiNotifications(midiMode.state, notifier);
  guest.subscribeToDisconnections(({ reason }) => {
    if (reason === 'hostLeft') controller.selectMode('off');
  });
  platform.subscribeToAppState((appState) => {
    if (appState === 'terminating') controller.stopRunningMode();
    else if (appState !== 'inactive') controller.setSuspended(appState === 'background');
  });

  return {
    state: controller.state,
    guest,
    host,
    midiState: midiMode.state,
    acceptExplanation: controller.acceptExplanation,
    selectMode(mode) {
      if (mode !== 'off') generateMissingNames(settings, random);
      controller.selectMode(mode);
    },
    renameDevice(input) {
      const result = parseJamName(input);
      if (result.isValid) settings.updateSettings({ deviceName: result.name });
      return result;
    },
  };
}
