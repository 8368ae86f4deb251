import { createInstrumentFixture } from '../../test/fakes/instrument-fixture';
import { getProgressions, type Progression } from '../theory/progressions';

const TWO_FIVE_ONE: Progression = {
  id: 'two-five-one',
  name: 'ii–V–I',
  steps: [
    { degree: 2, quality: 'minor' },
    { degree: 5, quality: 'dominant7' },
    { degree: 1, quality: 'major' },
  ],
};

function createGuideFixture(settings?: Parameters<typeof createInstrumentFixture>[0]) {
  const fixture = createInstrumentFixture(settings);
  fixture.guide.chooseProgression(TWO_FIVE_ONE);
  return fixture;
}

test('the next step stays marked until its pad is played', () => {
  const { guide, pressPad } = createGuideFixture();

  const stepIndices = ([4, 2, 2, 5, 1] as const).map((degree) => {
    pressPad('a', degree);
    return guide.state.nextStepIndex;
  });

  expect(stepIndices).toEqual([0, 1, 1, 2, 0]);
});

test('the pads have the progression’s qualities only while it is chosen', () => {
  const { guide, padChords } = createGuideFixture();
  const symbolWithGuide = padChords.getChord(5).symbol;

  guide.chooseProgression(null);

  expect([symbolWithGuide, padChords.getChord(5).symbol]).toEqual(['G7', 'G']);
});

test('the loop changes chord on each bar line and repeats', () => {
  const { guide, clock, log } = createGuideFixture();

  guide.startLoop();
  clock.advanceByMs(6100);

  const chordEvents = log.events.filter((event) => event.type === 'chord');
  expect(chordEvents.map(({ timeMs, chord }) => [timeMs, chord?.degree])).toEqual([
    [60, 2],
    [2060, 5],
    [4060, 1],
    [6060, 2],
  ]);
});

test('with Arp on, the loop restarts the pattern in each bar', () => {
  const { guide, clock, log } = createGuideFixture({ arpOn: true, arpRate: '1/4' });

  guide.startLoop();
  clock.advanceByMs(4000);

  expect(log.getPlayedNotes()).toEqual([62, 65, 69, 62, 67, 71, 74, 77]);
});

test('the loop starts on a bar line of a running metronome', () => {
  const { guide, beatGrid, clock, getOnsetTimesMs } = createGuideFixture();
  beatGrid.acquireGrid(0);
  clock.advanceByMs(1200);

  guide.startLoop();
  clock.advanceByMs(1000);

  expect(getOnsetTimesMs()).toEqual([2000, 2000, 2000]);
});

test('the loop continues when a jam restarts the count of bars', () => {
  const { guide, beatGrid, clock, log } = createGuideFixture();
  beatGrid.acquireGrid(0);
  clock.advanceByMs(60_000);
  guide.startLoop();
  clock.advanceByMs(300);

  beatGrid.setTimeline({ originMs: clock.getTimeMs(), tempoBpm: 120 });
  clock.advanceByMs(4100);

  const chordEvents = log.events.filter((event) => event.type === 'chord');
  expect(chordEvents.map(({ chord }) => chord?.degree)).toEqual([2, 5, 1]);
});

describe('a key change during the loop', () => {
  function changeKeyDuringLoop() {
    const fixture = createGuideFixture();
    fixture.guide.startLoop();
    fixture.clock.advanceByMs(700);
    fixture.settings.updateSettings({ key: 2 });
    return fixture;
  }

  test('ends the sounding notes', () => {
    expect(changeKeyDuringLoop().log.getSoundingNotes()).toEqual([]);
  });

  test('clears the chord of the previous key', () => {
    expect(changeKeyDuringLoop().soundingChord.state.chord).toBeNull();
  });

  test('transposes the next step', () => {
    const { clock, log } = changeKeyDuringLoop();

    clock.advanceByMs(400);

    expect(log.getSoundingNotes()).toEqual([64, 67, 71]);
  });
});

test('pressing a pad replaces the loop with that pad’s chord', () => {
  const { guide, pressPad, clock, log } = createGuideFixture();
  guide.startLoop();
  clock.advanceByMs(700);

  pressPad('a', 4);
  clock.advanceByMs(3000);

  expect([guide.state.isLooping, log.getSoundingNotes()]).toEqual([false, [65, 69, 72]]);
});

test('a scale without the progression turns the guide off', () => {
  const { guide, settings } = createInstrumentFixture({ scale: 'blues' });
  guide.chooseProgression(getProgressions('blues').find(({ id }) => id === 'quick-change'));

  settings.updateSettings({ scale: 'major' });

  expect(guide.state.progression).toBeNull();
});
