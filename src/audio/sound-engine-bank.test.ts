import {
  createEngineFixture,
  createRunningEngineFixture,
} from '../../test/fakes/audio-engine-fixture';

async function createFailedBankFixture() {
  const fixture = createEngineFixture();
  fixture.platform.setBankFailing(true);
  await fixture.engine.retainPrograms(0, [0]);
  return fixture;
}

describe('the sound bank', () => {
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

  test('a note is a tone when its program fails to load', async () => {
    const { platform, holdNote } = await createFailedBankFixture();

    holdNote(69);

    expect(platform.getSoundingNotes()).toMatchObject([{ note: 69, program: null }]);
  });

  test('repeated failures give one error notification', async () => {
    const { engine, notifications } = await createFailedBankFixture();

    await engine.retainPrograms(0, [0, 1]);

    expect(notifications).toMatchObject([{ kind: 'error' }]);
  });

  test('a failure sets hasBankFailed', async () => {
    const { engine } = await createFailedBankFixture();

    expect(engine.state.hasBankFailed).toBe(true);
  });

  test('replacing a failed program with one that loads clears hasBankFailed', async () => {
    const { platform, engine } = await createFailedBankFixture();

    platform.setBankFailing(false);
    await engine.retainPrograms(0, [40]);

    expect(engine.state.hasBankFailed).toBe(false);
  });

  test('retaining a failed program reads it again', async () => {
    const { platform, engine } = await createFailedBankFixture();

    platform.setBankFailing(false);
    await engine.retainPrograms(0, [0]);

    expect(engine.state.hasBankFailed).toBe(false);
  });
});
