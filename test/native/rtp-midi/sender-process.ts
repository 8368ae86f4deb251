// Runs the MIDI sender on real sockets. It prints its state after each change, and runs requests.
// Its time advances only on request, so a stalled peer causes no timeout, retry or reordering.
import { createInterface } from 'node:readline';
import { subscribe } from 'valtio/vanilla';
import { createNodeNetworkPlatform } from '../../../desktop/node/network/node-network-platform';
import { startMidiSender } from '../../../src/network/rtp-midi/midi-sender';
import { createSettingsStore } from '../../../src/settings/settings-store';
import { createSystemClock } from '../../../src/timing/clock';
import { createScheduler } from '../../../src/timing/scheduler';
import { createNotePlayer } from '../../connections/note-player';
import { SILENT_OUTPUT } from '../../fakes/event-log';
import { createFakeClock } from '../../fakes/fake-clock';
import { createSeededRandom } from '../../fakes/seeded-random';

const clock = createFakeClock();
const scheduler = createScheduler(clock, SILENT_OUTPUT);
const settings = createSettingsStore();
settings.updateSettings({ deviceName: 'Zoë’s Fox 🎹' });
// mDNS queries need real timers, and datagrams need the sender's time.
const network = createNodeNetworkPlatform({ ...createSystemClock(), getTimeMs: clock.getTimeMs });
const random = createSeededRandom(1);
const sender = startMidiSender({ network, clock, random, scheduler, settings });
const player = createNotePlayer(clock, scheduler);
const releasesByNote = new Map();

const requestHandlers = {
  advanceByMs: clock.advanceByMs,
  connectToAddress: sender.connectToAddress,
  connectToFirstComputer: () => sender.connectToComputer(sender.state.computers[0]),
  stopSender: sender.stopSender,
  pressNote: (note, velocity) => releasesByNote.set(note, player.pressNote(note, { velocity })),
  releaseNote: (note) => releasesByNote.get(note)(),
  scheduleNote: player.scheduleNote,
  setModulation: player.setModulation,
  setProgram: (instrumentPreset) => settings.updateSettings({ instrumentPreset }),
};

subscribe(sender.state, () => console.log(JSON.stringify(sender.state)));
createInterface(process.stdin).on('line', (line) => {
  for (const [name, ...args] of JSON.parse(line)) requestHandlers[name](...args);
});
