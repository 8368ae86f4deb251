import type { Database } from './database';

/**
 * Entry i migrates format version i to i + 1; `PRAGMA user_version` holds the current version.
 * A released entry never changes: a new format is a new entry.
 */
const MIGRATIONS: readonly string[] = [
  // A NULL setting means its default.
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    octave INTEGER,
    key INTEGER,
    scale TEXT,
    instrumentPreset INTEGER,
    tempo INTEGER,
    metronomeOn INTEGER,
    metronomeVolume REAL,
    arpOn INTEGER,
    arpPattern TEXT,
    arpRate TEXT,
    voicing TEXT,
    inversion INTEGER,
    smoothChordsOn INTEGER,
    noteLabels TEXT,
    stripOctaveCount INTEGER,
    tourCompleted INTEGER,
    latencyMode TEXT,
    hapticsOn INTEGER,
    connectionMode TEXT,
    networkPermissionExplained INTEGER,
    localSoundOn INTEGER,
    deviceName TEXT,
    jamSessionName TEXT,
    guestsFollowHost INTEGER
  );
  INSERT INTO settings (id) VALUES (1);
  CREATE TABLE chordPadStates (
    scale TEXT NOT NULL,
    degree INTEGER NOT NULL,
    quality TEXT NOT NULL,
    PRIMARY KEY (scale, degree)
  );`,
];

/** Brings the database to the current format. The caller supplies the transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.executeQuery('PRAGMA user_version');
  const formatVersion = Number(row?.user_version);
  if (formatVersion === MIGRATIONS.length) return;
  if (formatVersion > MIGRATIONS.length) {
    throw new RangeError(
      `user_version must be at most ${MIGRATIONS.length}, received ${formatVersion}`,
    );
  }
  for (const migration of MIGRATIONS.slice(formatVersion)) {
    await database.executeScript(migration);
  }
  await database.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
