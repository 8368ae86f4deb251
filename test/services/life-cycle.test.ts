import { getProgressions } from '../../src/theory/progressions';
import { createServicesFixture, type ServicesFixture } from './services-fixture';

const SUSPENSIONS: [string, (app: ServicesFixture) => void][] = [
  ['an audio interruption', (app) => app.audio.interruptOutput()],
  ['backgrounding', (app) => app.setAppState('background')],
  ['a change of latency', (app) => app.settings.updateSettings({ latencyMode: 'normal' })],
];

async function startProgressionLoop() {
  const app = await createServicesFixture();
  app.instrument.guide.chooseProgression(getProgressions('major')[0]);
  app.instrument.guide.startLoop();
  app.clock.advanceByMs(300);
  return app;
}

test.each(SUSPENSIONS)('%s ends a latched chord', async (_, suspendApp) => {
  const app = await createServicesFixture();
  app.instrument.chordPads.setLatchEnabled(true);
  app.instrument.chordPads.pressPad('finger', 1, 100);
  app.instrument.releaseInput('finger');

  suspendApp(app);

  expect(app.instrument.soundingChord.state.chord).toBeNull();
});

test.each(SUSPENSIONS)('%s stops the progression loop', async (_, suspendApp) => {
  const app = await startProgressionLoop();

  suspendApp(app);

  expect(app.instrument.guide.state.isLooping).toBe(false);
});

test('the progression loop continues when the app only loses focus', async () => {
  const app = await startProgressionLoop();

  app.setAppState('inactive');

  expect(app.instrument.guide.state.isLooping).toBe(true);
});
