import { proxy } from 'valtio/vanilla';
import { createEmitter, type Subscribe } from '../base/emitter';
import { DEFAULT_SETTINGS, type Settings } from './settings-schema';

/** A jam's override takes precedence over a play-along's. */
export type OverrideSource = 'jam' | 'playAlong';
export type SettingsOverride = Pick<Settings, 'key' | 'scale' | 'tempo'>;

export interface SettingsChange {
  current: Readonly<Settings>;
  previous: Readonly<Settings>;
}

export interface SettingsStore {
  /** The effective settings as a valtio proxy, for screens. */
  state: Readonly<Settings & { overrideSource: OverrideSource | null }>;
  /** The effective settings as a plain object, which each change replaces. */
  getSettings: () => Readonly<Settings>;
  /** Applies the user's own choices and has them saved. */
  updateSettings: (changes: Partial<Settings>) => void;
  /** Applies values read from storage, without having them saved. */
  restoreSettings: (storedSettings: Partial<Settings>) => void;
  /** Replaces the user's key, scale and tempo until `source` passes `null`. It is never saved. */
  setOverride: (source: OverrideSource, override: SettingsOverride | null) => void;
  /** Notifies synchronously when an effective value has changed. */
  subscribe: Subscribe<SettingsChange>;
  /** Notifies of the arguments of `updateSettings`. */
  subscribeToUpdates: Subscribe<Partial<Settings>>;
}

// Object.keys is typed as string[]; these are the keys of a Settings literal.
const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];

export function hasSettingChanged(
  change: SettingsChange,
  names: readonly (keyof Settings)[],
): boolean {
  return names.some((name) => change.current[name] !== change.previous[name]);
}

export function createSettingsStore(): SettingsStore {
  const changes = createEmitter<SettingsChange>();
  const updates = createEmitter<Partial<Settings>>();
  const overrides: Record<OverrideSource, SettingsOverride | null> = { jam: null, playAlong: null };
  const state = proxy<Settings & { overrideSource: OverrideSource | null }>({
    ...DEFAULT_SETTINGS,
    overrideSource: null,
  });
  let userSettings = DEFAULT_SETTINGS;
  let effectiveSettings = DEFAULT_SETTINGS;

  function publishSettings(): void {
    const overrideSource = (['jam', 'playAlong'] as const).find((source) => overrides[source]);
    const previous = effectiveSettings;
    effectiveSettings = { ...userSettings, ...(overrideSource && overrides[overrideSource]) };
    Object.assign(state, effectiveSettings, { overrideSource: overrideSource ?? null });

    const change = { current: effectiveSettings, previous };
    if (hasSettingChanged(change, SETTING_NAMES)) changes.emit(change);
  }

  function applyUserSettings(values: Partial<Settings>): void {
    userSettings = { ...userSettings, ...values };
    publishSettings();
  }

  return {
    state,
    getSettings: () => effectiveSettings,
    updateSettings(values) {
      applyUserSettings(values);
      updates.emit(values);
    },
    restoreSettings: applyUserSettings,
    setOverride(source, override) {
      overrides[source] = override && {
        key: override.key,
        scale: override.scale,
        tempo: override.tempo,
      };
      publishSettings();
    },
    subscribe: changes.subscribe,
    subscribeToUpdates: updates.subscribe,
  };
}
