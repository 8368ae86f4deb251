import * as fc from 'fast-check';
import type { Instrument } from '../../src/instrument/instrument';
import { createRecordingRepository } from '../../src/storage/recording-repository';
import { getProgressions } from '../../src/theory/progressions';
import { flushPromises } from '../fakes/flush-promises';
import { defineAction, INSTRUMENT_ACTIONS, stopPlaying } from '../fakes/instrument-actions';
import { createServicesFixture, type ServicesFixture } from './services-fixture';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 40 };

function defineCommand(name: string, performAction: (app: ServicesFixture) => unknown) {
  return defineAction(name, fc.tuple(), performAction);
}

async function playLatestRecording({ recordings: { library, player } }: ServicesFixture) {
  const [latest] = library.state.recordings;
  if (latest) await player.openRecording(latest.id, library.loadSequence(latest.id));
}

const appActions = fc.oneof(
  {
    weight: 4,
    arbitrary: defineCommand('toggleRecording', (app) => app.recordings.recorder.toggleRecording()),
  },
  defineCommand('keepRecentPerformance', (app) =>
    app.recordings.recentPerformance.keepRecentPerformance(),
  ),
  defineCommand('playLatestRecording', playLatestRecording),
  defineCommand('beginPlayAlong', async (app) => {
    await playLatestRecording(app);
    app.recordings.player.beginPlayAlong();
  }),
  defineCommand('startProgression', ({ instrument: { guide }, settings }) => {
    guide.chooseProgression(getProgressions(settings.getSettings().scale)[0]);
    guide.startLoop();
  }),
  defineCommand('interruptOutput', ({ audio }) => audio.interruptOutput()),
  defineCommand('endInterruption', ({ audio }) => audio.endInterruption()),
  defineCommand('changeRoute', ({ audio }) => audio.changeRoute()),
  defineAction('seekTo', fc.tuple(fc.nat(3000)), (app: ServicesFixture, positionMs) =>
    app.recordings.player.seekTo(positionMs),
  ),
  defineAction(
    'setAppState',
    fc.tuple(fc.constantFrom('active', 'active', 'inactive', 'background')),
    (app: ServicesFixture, appState) => app.setAppState(appState),
  ),
  defineAction(
    'updateSettings',
    fc.tuple(
      fc.oneof(
        fc.record({ metronomeOn: fc.boolean() }),
        fc.record({ tourCompleted: fc.boolean() }),
        fc.record({ latencyMode: fc.constantFrom('low', 'normal') }),
      ),
    ),
    (app: ServicesFixture, changes) => app.settings.updateSettings(changes),
  ),
);

const sessions = fc.array(fc.oneof({ weight: 2, arbitrary: INSTRUMENT_ACTIONS }, appActions), {
  minLength: 40,
  maxLength: 120,
  size: 'max',
});

/** Performs `actions`, then stops as a player does, and lets the notes' releases pass. */
async function runSession(
  actions: { performAction: (target: ServicesFixture & Instrument) => unknown }[],
) {
  const app = await createServicesFixture();
  const target = { ...app, ...app.instrument };
  for (const action of actions) {
    await action.performAction(target);
    await flushPromises();
  }
  stopPlaying(target);
  await app.recordings.recorder.stopRecording();
  await flushPromises();
  app.recordings.player.closeRecording();
  app.clock.advanceByMs(100);
  return app;
}

/** Returns the parts and pitches whose stored ons and offs do not pair up. */
async function findUnbalancedNotes({ storage }: ServicesFixture) {
  const repository = createRecordingRepository(storage);
  const unbalancedNotes: string[] = [];
  for (const { id } of await repository.listRecordings()) {
    const openNotes: string[] = [];
    for (const event of await repository.readEvents(id)) {
      if (event.type !== 'on' && event.type !== 'off') continue;
      const note = `${event.part} ${event.note}`;
      if (event.type === 'on') openNotes.push(note);
      else if (openNotes.includes(note)) openNotes.splice(openNotes.indexOf(note), 1);
      else unbalancedNotes.push(note);
    }
    unbalancedNotes.push(...openNotes);
  }
  return unbalancedNotes;
}

test('after any session, no note is sounding or scheduled', async () => {
  await fc.assert(
    fc.asyncProperty(sessions, async (actions) => {
      const { audio } = await runSession(actions);

      expect([...audio.getSoundingNotes(), ...audio.getPendingNotes()]).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('after any session, every recording is stored completely', async () => {
  await fc.assert(
    fc.asyncProperty(sessions, async (actions) => {
      const app = await runSession(actions);

      expect({
        unbalancedNotes: await findUnbalancedNotes(app),
        interruptedRecordings: await createRecordingRepository(
          app.storage,
        ).listInterruptedRecordings(),
        unsavedRecordings: app.recordings.library.state.unsavedRecordings,
      }).toEqual({ unbalancedNotes: [], interruptedRecordings: [], unsavedRecordings: [] });
    }),
    PROPERTY_OPTIONS,
  );
});
