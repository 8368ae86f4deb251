import { createInstrument } from '../../src/instrument/instrument';
import { createChordQualityStore } from '../../src/settings/chord-quality-store';
import { getBeatAtTime } from '../../src/timing/beat-grid';
import { createSeededRandom } from '../fakes/seeded-random';
import { createLossyLink } from '../fakes/memory-network';
import { getBeatErrorMs } from './beat-error';
import { createJam, type HostDevice } from './jam-fixture';

const HOST_SETTINGS = { key: 3, scale: 'dorian', tempo: 97 } as const;
const GUEST_SETTINGS = { key: 7, scale: 'blues', tempo: 140 } as const;
const FOURTH_CHORD = {
  key: 3,
  scale: 'dorian',
  degree: 4,
  quality: 'major',
  octave: 4,
  inversion: 0,
  voicing: 'close',
} as const;

function createFollowedJam() {
  return createJam({
    host: { settings: HOST_SETTINGS, clockOffsetMs: 5e6 },
    guest: { settings: GUEST_SETTINGS, clockOffsetMs: 123_456 },
  });
}

function playChord(host: HostDevice, chord: typeof FOURTH_CHORD | null) {
  host.scheduler.sendEvent({ type: 'chord', timeMs: host.clock.getTimeMs(), chord });
}

describe('key, scale and tempo', () => {
  test('are the host’s from the moment of joining', async () => {
    const { guest } = await createFollowedJam();

    expect(guest.settings.state).toMatchObject({ ...HOST_SETTINGS, overrideSource: 'jam' });
    expect(guest.jam.state.session?.isFollowingHost).toBe(true);
  });

  test('change with the host’s, without waiting for a heartbeat', async () => {
    const { host, guest, advanceByMs } = await createFollowedJam();

    host.settings.updateSettings({ key: 9, tempo: 60 });
    await advanceByMs(1);

    expect(guest.settings.getSettings()).toMatchObject({ key: 9, tempo: 60 });
  });

  test('are never saved on the guest', async () => {
    const { host, guest, advanceByMs } = await createFollowedJam();
    const onUpdate = jest.fn();
    guest.settings.subscribeToUpdates(onUpdate);

    host.settings.updateSettings({ key: 9 });
    await advanceByMs(500);

    expect(onUpdate).not.toHaveBeenCalled();
  });

  test('are followed again when the host turns following back on', async () => {
    const { host, guest, advanceByMs } = await createFollowedJam();
    host.settings.updateSettings({ guestsFollowHost: false });
    await advanceByMs(500);

    host.settings.updateSettings({ guestsFollowHost: true });
    await advanceByMs(1);

    expect(guest.settings.getSettings()).toMatchObject(HOST_SETTINGS);
  });
});

type Jam = Awaited<ReturnType<typeof createFollowedJam>>;

test.each<[string, (jam: Jam) => void]>([
  ['the guest leaves', ({ guest }) => guest.jam.stopGuest()],
  ['the host leaves', ({ host }) => host.jam.stopHosting()],
  ['the guest is removed', ({ host }) => host.jam.removeGuest(1)],
  ['the host vanishes', ({ host }) => host.network.setOnline(false)],
  ['following is off', ({ host }) => host.settings.updateSettings({ guestsFollowHost: false })],
])('restores the guest’s settings, grid and strip when %s', async (_, endFollowing) => {
  const jam = await createFollowedJam();
  const { host, guest, advanceByMs } = jam;
  playChord(host, FOURTH_CHORD);
  await advanceByMs(10);

  endFollowing(jam);
  await advanceByMs(10_100);

  expect(guest.settings.state).toMatchObject({ ...GUEST_SETTINGS, overrideSource: null });
  expect(guest.beatGrid.getTimeline().tempoBpm).toBe(140);
  expect(guest.beatGrid.isActive()).toBe(false);
  expect(guest.accompaniment.state.chord).toBeNull();
});

describe('the host’s chord', () => {
  test('lights the guest’s strip without waiting for a heartbeat', async () => {
    const { host, guest, advanceByMs } = await createFollowedJam();

    playChord(host, FOURTH_CHORD);
    await advanceByMs(1);

    expect(guest.accompaniment.state.chord?.symbol).toBe('A♭');
  });

  test('goes dark when the host releases it', async () => {
    const { host, guest, advanceByMs } = await createFollowedJam();
    playChord(host, FOURTH_CHORD);
    await advanceByMs(500);

    playChord(host, null);
    await advanceByMs(1);

    expect(guest.accompaniment.state.chord).toBeNull();
  });

  test('is not replaced by an older packet that arrives late', async () => {
    const { host, guest, advanceByMs, setLinkModel } = await createFollowedJam();
    setLinkModel(() => [5]);
    playChord(host, FOURTH_CHORD);
    setLinkModel(() => [1]);

    playChord(host, null);
    await advanceByMs(6);

    expect(guest.accompaniment.state.chord).toBeNull();
  });
});

describe('the beat', () => {
  test('is the host’s, whatever the offset between the clocks', async () => {
    const { host, guest } = await createFollowedJam();

    expect(getBeatErrorMs(host, guest)).toBeLessThan(1);
  });

  test('carries the arpeggios of two guests that start at different times', async () => {
    const { host, guest, joinGuest, advanceByMs } = await createFollowedJam();
    for (const device of [guest, await joinGuest({ clockOffsetMs: 77_777 })]) {
      device.settings.updateSettings({ arpOn: true, arpRate: '1/4' });
      const context = { ...device, random: createSeededRandom(1), output: device.scheduler };
      createInstrument(context, createChordQualityStore()).chordPads.pressPad('thumb', 1, 100);
      await advanceByMs(137);
    }
    host.sound.events.length = 0;

    await advanceByMs(1500);

    const onsets = host.sound.getNoteOns().map(({ channel, timeMs }) => {
      const beat = getBeatAtTime(host.beatGrid.getTimeline(), timeMs);
      return `channel ${channel} at beat ${beat.toFixed(3)}`;
    });
    expect(onsets.sort()).toEqual([
      'channel 1 at beat 1.000',
      'channel 1 at beat 2.000',
      'channel 2 at beat 1.000',
      'channel 2 at beat 2.000',
    ]);
  });

  test('stays shared through a tempo change', async () => {
    const { host, guest, advanceByMs } = await createFollowedJam();
    await advanceByMs(3333);

    host.settings.updateSettings({ tempo: 200 });
    await advanceByMs(777);

    expect(getBeatErrorMs(host, guest)).toBeLessThan(1);
  });

  test.each(['host', 'guest'] as const)(
    'stays put when an arpeggio starts on the %s',
    async (role) => {
      const jam = await createFollowedJam();
      const timeline = jam[role].beatGrid.getTimeline();

      jam[role].beatGrid.acquireGrid(0);

      expect(jam[role].beatGrid.getTimeline()).toBe(timeline);
    },
  );

  test('is not rescheduled by 600 heartbeats with 10 ms of jitter', async () => {
    const { guest, advanceByMs, setLinkModel } = await createFollowedJam();
    const options = { lossRatio: 0.2, duplicateRatio: 0, minDelayMs: 1, maxDelayMs: 11 };
    setLinkModel(createLossyLink(createSeededRandom(5), options));
    const onChange = jest.fn();
    guest.beatGrid.subscribe(onChange);

    await advanceByMs(60_000);

    expect(onChange).not.toHaveBeenCalled();
  });

  test.each(['host', 'guest'] as const)(
    'is found again after the %s’s clock slept',
    async (role) => {
      const jam = await createFollowedJam();
      await jam.advanceByMs(8000);

      jam[role].jam.suspendConnection();
      await jam.advanceByMs(5000);
      jam[role].clock.loseTimeMs(4321);
      jam[role].jam.resumeConnection();
      await jam.advanceByMs(500);

      expect(getBeatErrorMs(jam.host, jam.guest)).toBeLessThan(1);
    },
  );
});
