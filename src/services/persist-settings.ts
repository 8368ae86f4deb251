import type { Notifier } from '../notifications/notifier';
import type { ChordPadUpdate, ChordQualityStore } from '../settings/chord-quality-store';
import type { Settings } from '../settings/settings-schema';
import type { SettingsStore } from '../settings/settings-store';
import {
  readChordPadStates,
  readSettings,
  writeChordPadUpdate,
  writeSettings,
} from '../storage/settings-repository';
import type { Storage } from '../storage/storage';

interface SettingsPersistenceOptions {
  storage: Storage;
  settings: SettingsStore;
  chordQualities: ChordQualityStore;
  notifier: Notifier;
}

/**
 * Restores the stored settings and chord qualities, then saves each change at once. A change that
 * could not be saved is written with the next one. Resolves when the restore has ended.
 */
export async function persistSettings({
  storage,
  settings,
  chordQualities,
  notifier,
}: SettingsPersistenceOptions): Promise<void> {
  let unsavedSettings: Partial<Settings> = {};
  let unsavedPads: readonly ChordPadUpdate[] = [];
  let isSaving = false;
  let isFailureReported = false;

  function reportFailure(message: string, detail: string, cause: unknown): void {
    if (!isFailureReported) notifier.showNotification({ kind: 'error', message, detail, cause });
    isFailureReported = true;
  }

  async function saveChanges(): Promise<void> {
    if (isSaving) return;
    isSaving = true;
    try {
      // A slider changes faster than SQLite commits, so this repeats until nothing changed meanwhile.
      while (Object.keys(unsavedSettings).length + unsavedPads.length > 0) {
        const [savedSettings, savedPads] = [unsavedSettings, unsavedPads];
        await storage.runTransaction(async (database) => {
          await writeSettings(database, savedSettings);
          for (const padUpdate of savedPads) await writeChordPadUpdate(database, padUpdate);
        });
        if (unsavedSettings === savedSettings) unsavedSettings = {};
        unsavedPads = unsavedPads.slice(savedPads.length);
      }
      isFailureReported = false;
    } catch (cause) {
      reportFailure(
        'Your settings couldn’t be saved.',
        'They last until you close the app. Check that there is free space.',
        cause,
      );
    } finally {
      isSaving = false;
    }
  }

  settings.subscribeToUpdates((changes) => {
    unsavedSettings = { ...unsavedSettings, ...changes };
    void saveChanges();
  });
  chordQualities.subscribeToUpdates((padUpdates) => {
    unsavedPads = [...unsavedPads, ...padUpdates];
    void saveChanges();
  });

  try {
    await storage.runTransaction(async (database) => {
      const storedSettings = await readSettings(database);
      const storedPadStates = await readChordPadStates(database);
      // What the user changed while the database was opening is newer than what it holds.
      settings.restoreSettings({ ...storedSettings, ...unsavedSettings });
      chordQualities.restorePadStates([...storedPadStates, ...unsavedPads]);
    });
  } catch (cause) {
    // This may be a returning user, whose recording the tour would discard as a draft.
    settings.restoreSettings({ tourCompleted: true, ...unsavedSettings });
    reportFailure(
      'Your saved settings and recordings couldn’t be opened.',
      'Nothing was deleted, and you can still play.',
      cause,
    );
  }
}
