import type { Database } from './database';

/**
 * Entry i migrates format version i to i + 1; `PRAGMA user_version` holds the current version.
 * A released entry never changes: a new format is a new entry.
 */
const MIGRATIONS: readonly string[] = [
  // A NULL setting means its default. A recording with a NULL name is not finished yet.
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
  );
  CREATE TABLE recordings (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT,
    createdAt INTEGER NOT NULL,
    durationMs INTEGER NOT NULL,
    tempo INTEGER,
    instrumentPreset INTEGER,
    noteCount INTEGER,
    thumbnail TEXT
  );
  CREATE TABLE recordedEvents (
    recordingId TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    tMs INTEGER NOT NULL CHECK (tMs >= 0),
    type TEXT NOT NULL,
    note INTEGER CHECK (note BETWEEN 0 AND 127),
    value INTEGER CHECK (value BETWEEN 0 AND 127 OR type = 'tempo'),
    channel INTEGER NOT NULL CHECK (channel BETWEEN 0 AND 15),
    part TEXT,
    detail TEXT,
    PRIMARY KEY (recordingId, seq)
  ) WITHOUT ROWID;
  CREATE TABLE counters (
    name TEXT PRIMARY KEY NOT NULL,
    value INTEGER NOT NULL
  );
  INSERT INTO counters (name, value) VALUES ('sketch', 0);`,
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
