import { act } from '@testing-library/react-native';
import { pressCell } from '../connections/connection-fixture';
import { renderConnections } from '../connections/render-connections';
import { TABLET } from '../screens/render-app';

const BAR_DURATION_MS = 2000;
const GUEST_PROGRAMS = [4, 12, 24, 33, 40, 56, 73, 89];

/** A teacher hosts eight pupils, each in a key of their own, and loops I–V–vi–IV in E♭. */
async function startLesson() {
  const app = await renderConnections({ windowSize: TABLET });
  await app.chooseMode('host');
  const guests = [];
  for (const [key, instrumentPreset] of GUEST_PROGRAMS.entries()) {
    guests.push(await app.addGuest({ instrumentPreset, key, scale: 'blues' }));
  }
  await app.pressControl('close-button');
  await app.tapView('setup-button');
  await app.pressControl('key-option-3');
  await app.pressControl('progression-button');
  await app.pressControl('progression-option-pop');
  await app.tapView('guide-loop-button');
  return { app, guests };
}

test('the teacher’s progression reaches all eight guests, bar by bar', async () => {
  const { app, guests } = await startLesson();
  const symbolsByGuest = guests.map(() => new Set());

  for (let halfBarIndex = 0; halfBarIndex < 10; halfBarIndex += 1) {
    await app.advanceByMs(BAR_DURATION_MS / 2);
    guests.forEach(({ services }, index) => {
      const { chord } = services.accompaniment.state;
      if (chord) symbolsByGuest[index].add(chord.symbol);
    });
  }

  expect(symbolsByGuest.map((symbols) => [...symbols])).toEqual(
    guests.map(() => ['E♭', 'B♭', 'Cm', 'A♭']),
  );
});

test('eight guests play the scale of E♭ through the teacher’s tablet, each in their own sound', async () => {
  const { app, guests } = await startLesson();

  await act(async () =>
    guests.forEach(({ services }, cellIndex) => pressCell(services, cellIndex)),
  );
  await app.advanceByMs();

  const guestNotes = app.audio.getSoundingNotes().filter(({ program }) => program !== 0);
  expect(guestNotes.map(({ note }) => note)).toEqual([63, 65, 67, 68, 70, 72, 74, 75]);
  expect(guestNotes.map(({ program }) => program)).toEqual(GUEST_PROGRAMS);
});
