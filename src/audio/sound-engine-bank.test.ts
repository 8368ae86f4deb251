import {
  createEngineFixture,
  createRunningEngineFixture,
} from '../../test/fakes/audio-engine-fixture';

describe('the sound bank', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  test('a note is a tone while its program loads, and sampled afterwards', async () => {
    const { platform, holdNote, advanceByMs } = await createRunningEngineFixture();
    platform.setBankDelayMs(300);

    holdNote(60, { program: 73 });
    await advanceByMs(300);
    holdNote(62, { program: 73 });

    expect(platform.getStartedNotes()).toMatchObject([
      { note: 60, program: null },
      { note: 62, program: 73 },
    ]);
  });

  test('the state lists a program while it loads', async () => {
    const { platform, engine, advanceByMs } = await createRunningEngineFixture();
    platform.setBankDelayMs(300);

    void engine.retainPrograms(1, [73]);
    expect(engine.state.loadingPrograms).toEqual([73]);
    await advanceByMs(300);

    expect(engine.state.loadingPrograms).toEqual([]);
  });

  test('a failed bank gives tones and one error notification', async () => {
    const { platform, engine, notifications, holdNote } = createEngineFixture();
    platform.setBankFailing(true);

    await engine.retainPrograms(0, [0, 1]);
    await engine.retainPrograms(0, [0]);
    holdNote(69);

    expect(platform.getSoundingNotes()).toMatchObject([{ note: 69, program: null }]);
    expect(notifications).toMatchObject([{ kind: 'error' }]);
    expect(engine.state.hasBankFailed).toBe(true);
  });

  test('retaining a failed program reads it again', async () => {
    const { platform, engine } = createEngineFixture();
    platform.setBankFailing(true);
    await engine.retainPrograms(0, [0]);

    platform.setBankFailing(false);
    await engine.retainPrograms(0, [0]);

    expect(engine.state.hasBankFailed).toBe(false);
  });
});
