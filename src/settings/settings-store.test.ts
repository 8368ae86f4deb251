import { createSettingsStore } from './settings-store';

const JAM_OVERRIDE = { key: 3, scale: 'blues', tempo: 90 } as const;

test('the user’s own settings return when an override ends', () => {
  const settings = createSettingsStore();
  settings.updateSettings({ key: 7 });

  settings.setOverride('jam', JAM_OVERRIDE);
  const overriddenKey = settings.getSettings().key;
  settings.setOverride('jam', null);

  expect([overriddenKey, settings.getSettings().key]).toEqual([3, 7]);
});

test('a jam’s override takes precedence over a play-along’s', () => {
  const settings = createSettingsStore();

  settings.setOverride('jam', JAM_OVERRIDE);
  settings.setOverride('playAlong', { key: 5, scale: 'dorian', tempo: 60 });

  expect(settings.state).toMatchObject({ ...JAM_OVERRIDE, overrideSource: 'jam' });
});

test('an update that changes no value notifies no listener', () => {
  const settings = createSettingsStore();
  const listener = jest.fn();
  settings.subscribe(listener);

  settings.updateSettings({ key: 0 });

  expect(listener).not.toHaveBeenCalled();
});
