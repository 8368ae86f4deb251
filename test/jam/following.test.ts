import { createSpecification } from '../fakes/chord-fixtures';
import { createJam, type HostDevice, type Jam } from './jam-fixture';

const HOST_SETTINGS = { key: 3, scale: 'dorian', tempo: 97 } as const;
const GUEST_SETTINGS = { key: 7, scale: 'blues', tempo: 140 } as const;
const FOURTH_CHORD = createSpecification({ key: 3, scale: 'dorian', degree: 4 });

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

test.each<[string, (jam: Jam) => void]>([
  ['the guest leaves', ({ guest }) => guest.jam.stopGuest()],
  ['the host leaves', ({ host }) => host.jam.stopHosting()],
  ['the guest is removed', ({ host }) => host.jam.removeGuest(1)],
  ['the host goes offline', ({ host }) => host.network.setOnline(false)],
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

  test('is cleared when the host releases it', async () => {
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
