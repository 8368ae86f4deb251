import { createInstrument } from '../../src/instrument/instrument';
import { createChordQualityStore } from '../../src/settings/chord-quality-store';
import { getBeatAtTime } from '../../src/timing/beat-grid';
import { createSeededRandom } from '../fakes/seeded-random';
import { createLossyLink } from '../fakes/memory-network';
import { getBeatErrorMs } from './beat-error';
import { createJam } from './jam-fixture';

function createJamWithClockOffsets() {
  return createJam({
    host: { settings: { tempo: 97 }, clockOffsetMs: 5e6 },
    guest: { settings: { tempo: 140 }, clockOffsetMs: 123_456 },
  });
}

describe('the beat', () => {
  test('is the host’s, whatever the offset between the clocks', async () => {
    const { host, guest } = await createJamWithClockOffsets();

    expect(getBeatErrorMs(host, guest)).toBeLessThan(1);
  });

  test('aligns the arpeggios of two guests that start at different times', async () => {
    const { host, guest, joinGuest, advanceByMs } = await createJamWithClockOffsets();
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

  test('stays synchronised through a tempo change', async () => {
    const { host, guest, advanceByMs } = await createJamWithClockOffsets();
    await advanceByMs(3333);

    host.settings.updateSettings({ tempo: 200 });
    await advanceByMs(777);

    expect(getBeatErrorMs(host, guest)).toBeLessThan(1);
  });

  test.each(['host', 'guest'] as const)(
    'does not move when an arpeggio starts on the %s',
    async (role) => {
      const jam = await createJamWithClockOffsets();
      const timeline = jam[role].beatGrid.getTimeline();

      jam[role].beatGrid.acquireGrid(0);

      expect(jam[role].beatGrid.getTimeline()).toBe(timeline);
    },
  );

  test('is not rescheduled by 600 heartbeats with 10 ms of jitter', async () => {
    const { guest, advanceByMs, setLinkModel } = await createJamWithClockOffsets();
    const options = { lossRatio: 0.2, duplicateRatio: 0, minDelayMs: 1, maxDelayMs: 11 };
    setLinkModel(createLossyLink(createSeededRandom(5), options));
    const onChange = jest.fn();
    guest.beatGrid.subscribe(onChange);

    await advanceByMs(60_000);

    expect(onChange).not.toHaveBeenCalled();
  });

  test.each(['host', 'guest'] as const)(
    'is resynchronised after the %s’s clock slept',
    async (role) => {
      const jam = await createJamWithClockOffsets();
      await jam.advanceByMs(8000);

      jam[role].jam.suspendConnection();
      await jam.advanceByMs(5000);
      jam[role].clock.rewindByMs(4321);
      jam[role].jam.resumeConnection();
      await jam.advanceByMs(500);

      expect(getBeatErrorMs(jam.host, jam.guest)).toBeLessThan(1);
    },
  );
});
