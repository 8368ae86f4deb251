import { createJam, parseDatagram } from './jam-fixture';

test('ends a note within 300 ms when the last note-off packet is lost', async () => {
  const { host, guest, advanceByMs, setLinkModel } = await createJam();
  const releaseNote = guest.pressNote(60);
  await advanceByMs(500);

  setLinkModel(() => []);
  releaseNote();
  await advanceByMs(150);
  setLinkModel(() => [1]);
  await advanceByMs(150);

  expect(host.sound.events).toMatchObject([{ type: 'noteOn' }, { type: 'noteOff' }]);
});

test('starts a note at the first repeat when its packet is lost', async () => {
  const { host, guest, advanceByMs, setLinkModel } = await createJam();
  setLinkModel((transmission) => (parseDatagram(transmission).t === 'note' ? [] : [1]));

  guest.pressNote(60);
  await advanceByMs(17);

  expect(host.sound.getSoundingNotes()).toEqual([60]);
});

test('re-strikes a pitch whose note-off was lost', async () => {
  const { host, guest, advanceByMs, setLinkModel } = await createJam();
  const releaseNote = guest.pressNote(60);
  setLinkModel(() => []);
  releaseNote();
  setLinkModel(() => [1]);

  guest.pressNote(60);
  await advanceByMs(10);

  expect(host.sound.events.map(({ type }) => type)).toEqual(['noteOn', 'noteOff', 'noteOn']);
});

test('ignores a late duplicate of a note that has ended', async () => {
  const { host, guest, advanceByMs, setLinkModel } = await createJam();
  setLinkModel(() => [1, 200]);

  guest.pressNote(60)();
  await advanceByMs(1000);

  expect(host.sound.events.map(({ type }) => type)).toEqual(['noteOn', 'noteOff']);
});
