import { createInstrumentFixture } from '../../test/fakes/instrument-fixture';
import type { MetronomeClick } from '../audio/sound-engine';
import { createMetronome } from './metronome';

function createMetronomeFixture() {
  const fixture = createInstrumentFixture();
  const { clock, settings, beatGrid } = fixture;
  let clicks: MetronomeClick[] = [];
  const clickOutput = {
    scheduleClick: (click: MetronomeClick) => void clicks.push(click),
    cancelNote(noteId: number) {
      clicks = clicks.filter(
        (click) => click.noteId !== noteId || click.startTimeMs <= clock.getTimeMs(),
      );
    },
  };
  const metronome = createMetronome({ clock, settings, beatGrid, clickOutput });
  settings.updateSettings({ metronomeOn: true });
  return {
    ...fixture,
    metronome,
    getClicks: () => clicks.filter((click) => click.startTimeMs <= clock.getTimeMs()),
  };
}

test('clicks on each beat and accents the first of four', () => {
  const { clock, getClicks } = createMetronomeFixture();

  clock.advanceByMs(2100);

  expect(getClicks().map((click) => [click.startTimeMs, click.isAccented])).toEqual([
    [60, true],
    [560, false],
    [1060, false],
    [1560, false],
    [2060, true],
  ]);
});

test('a volume change applies to the next click', () => {
  const { clock, settings, getClicks } = createMetronomeFixture();
  clock.advanceByMs(300);

  settings.updateSettings({ metronomeVolume: 0.2 });
  clock.advanceByMs(300);

  expect(getClicks().map((click) => click.volume)).toEqual([0.7, 0.2]);
});

test('a tempo change keeps the position in the beat', () => {
  const { clock, settings, getClicks } = createMetronomeFixture();
  clock.advanceByMs(310);

  settings.updateSettings({ tempo: 60 });
  clock.advanceByMs(1600);

  expect(getClicks().map((click) => click.startTimeMs)).toEqual([60, 810, 1810]);
});

test('turning it off cancels the clicks already scheduled', () => {
  const { clock, settings, getClicks } = createMetronomeFixture();
  clock.advanceByMs(300);

  settings.updateSettings({ metronomeOn: false });
  clock.advanceByMs(1000);

  expect(getClicks()).toHaveLength(1);
});

test('it is silent while suspended and clicks again afterwards', () => {
  const { clock, metronome, getClicks } = createMetronomeFixture();

  metronome.setSuspended(true);
  clock.advanceByMs(5000);
  metronome.setSuspended(false);
  clock.advanceByMs(100);

  expect(getClicks().map((click) => click.startTimeMs)).toEqual([5060]);
});
