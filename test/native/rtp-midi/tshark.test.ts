import { DRAIN_DURATION_MS } from '../../../src/network/rtp-midi/data-link';
import { createSeededRandom } from '../../fakes/seeded-random';
import { createVirtualNetwork } from '../network/virtual-network';
import { startCapture } from './packet-capture';
import { startPeer, startSender } from './participants';

const NOTE_OFF_STATUS = 0x8;
const NOTE_ON_STATUS = 0x9;
/** Ten fingers and a chord of four. */
const MAX_HELD_NOTE_COUNT = 14;

let network;
let senderPackets;
let midiPackets;

const getVelocity = (note) => 127 - (note % 100);
const sortNumbers = (numbers) => [...numbers].sort((first, second) => first - second);

function getCommandName({ command }) {
  return Buffer.from(Number(command).toString(16), 'hex').toString();
}

/** 300 presses and releases over the whole MIDI range, which end with the most notes held. */
function createNoteRequests() {
  const random = createSeededRandom(6);
  const heldNotes = [];
  const requests = [];
  while (requests.length < 300 || heldNotes.length < MAX_HELD_NOTE_COUNT) {
    const note = Math.floor(random() * 128);
    if (heldNotes.length === MAX_HELD_NOTE_COUNT || (heldNotes.length > 0 && random() < 0.4)) {
      requests.push(['releaseNote', ...heldNotes.splice(note % heldNotes.length, 1)]);
    } else if (!heldNotes.includes(note)) {
      heldNotes.push(note);
      requests.push(['pressNote', note, getVelocity(note)]);
    }
  }
  return requests;
}

function listOffBitNotes({ offBitsLow, offBits }) {
  const bits = offBits.map((octet) => Number(octet).toString(2).padStart(8, '0')).join('');
  return [...bits].flatMap((bit, index) => (bit === '1' ? [Number(offBitsLow) * 8 + index] : []));
}

/** For each packet, the notes that the commands of all earlier packets left held and released. */
function listStatesBeforePackets() {
  const heldNotes = new Set();
  const releasedNotes = new Set();
  return midiPackets.map(({ commandStatuses, commandNotes }) => {
    const state = { heldNotes: [...heldNotes], releasedNotes: sortNumbers(releasedNotes) };
    const noteStatuses = commandStatuses
      .map(Number)
      .filter((status) => status === NOTE_ON_STATUS || status === NOTE_OFF_STATUS);
    commandNotes.map(Number).forEach((note, index) => {
      const isNoteOn = noteStatuses[index] === NOTE_ON_STATUS;
      (isNoteOn ? heldNotes : releasedNotes).add(note);
      (isNoteOn ? releasedNotes : heldNotes).delete(note);
    });
    return state;
  });
}

beforeAll(async () => {
  network = await createVirtualNetwork();
  const phoneHost = await network.addHost();
  const computerHost = await network.addHost();
  const [sender, , capture] = await Promise.all([
    startSender(phoneHost),
    startPeer(computerHost),
    startCapture(computerHost, phoneHost),
  ]);
  sender.sendRequests(['connectToAddress', computerHost.ipv4Address]);
  await sender.waitForConnection();
  // rtpmidi starts a clock exchange of its own after the sender's.
  await capture.waitForPacket(
    ({ source, clockCount }) => source[0] === phoneHost.ipv4Address && clockCount[0] === '1',
  );

  sender.sendRequests(...createNoteRequests(), ['setProgram', 73], ['setModulation', 99]);
  sender.sendRequests(['advanceByMs', 100], ['stopSender'], ['advanceByMs', DRAIN_DURATION_MS]);
  await capture.waitForPacket((packet) => getCommandName(packet) === 'BY');

  senderPackets = capture.getPackets().filter(({ source }) => source[0] === phoneHost.ipv4Address);
  midiPackets = senderPackets.filter(({ command }) => command.length === 0);
});
afterAll(() => network.destroy());

test('decodes every packet of the sender with no malformed one', () => {
  const protocols = senderPackets.map((packet) => packet.protocols[0].split(':').at(-1));

  expect(new Set(protocols)).toEqual(new Set(['applemidi', 'rtpmidi']));
  expect(senderPackets.flatMap((packet) => packet.expertMessages)).toEqual([]);
});

test('decodes the session: invitations on both ports, the clock exchange and BY', () => {
  const steps = senderPackets
    .filter(({ command }) => command.length > 0)
    .map((packet) => `${getCommandName(packet)}${packet.clockCount} ${packet.destinationPort}`);

  expect(new Set(steps)).toEqual(
    new Set(['IN 5004', 'IN 5005', 'CK0 5005', 'CK1 5005', 'CK2 5005', 'BY 5004']),
  );
});

test('decodes the non-ASCII name in the invitation', () => {
  expect(senderPackets[0].name).toEqual(['Zoë’s Fox 🎹']);
});

test('finds a journal and a clear marker bit in every MIDI packet', () => {
  const flags = midiPackets.map(({ hasJournal, marker }) => `${hasJournal} ${marker}`);

  // tshark 4.0 prints a flag as 1 or 0, and later versions as True or False.
  expect([...new Set(flags)]).toEqual([expect.stringMatching(/^(1 0|true false)$/i)]);
});

test('decodes chapter N of every packet as the notes held and released before it', () => {
  const decodedStates = midiPackets.map((packet) => ({
    heldNotes: packet.loggedNotes.map(Number),
    releasedNotes: listOffBitNotes(packet),
  }));

  expect(decodedStates.length).toBeGreaterThan(300);
  expect(decodedStates).toEqual(listStatesBeforePackets());
});

test('decodes a guard packet as the held notes, the program and the modulation', () => {
  const heldNotes = new Set();
  for (const [name, note] of createNoteRequests()) {
    if (name === 'pressNote') heldNotes.add(note);
    else heldNotes.delete(note);
  }

  const guardPacket = midiPackets.find(({ controllerValues }) => Number(controllerValues) === 99);

  expect(guardPacket).toMatchObject({
    commandStatuses: [],
    program: ['73'],
    controllers: ['1'],
    loggedNotes: [...heldNotes].map(String),
    loggedVelocities: [...heldNotes].map(getVelocity).map(String),
  });
});
