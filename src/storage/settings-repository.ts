import * as v from 'valibot';
import type { ChordPadState, ChordPadUpdate } from '../settings/chord-quality-store';
import { parseSettings, type Settings } from '../settings/settings-schema';
import { CHORD_QUALITY_IDS } from '../theory/chord-qualities';
import { DEGREES, SCALE_IDS } from '../theory/scales';
import type { Database } from './database';

const chordPadStateSchema = v.object({
  scale: v.picklist(SCALE_IDS),
  degree: v.picklist(DEGREES),
  quality: v.picklist(CHORD_QUALITY_IDS),
});

export async function readSettings(database: Database): Promise<Settings> {
  const [row] = await database.executeQuery('SELECT * FROM settings');
  return parseSettings(row ?? {});
}

export async function writeSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  const entries = Object.entries(changes);
  if (entries.length === 0) return;
  // The column names are keys of `Settings`, never user text.
  await database.executeQuery(
    `UPDATE settings SET ${entries.map(([name]) => `${name} = ?`).join(', ')}`,
    entries.map(([, value]) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}

/** An invalid row is omitted, so its pad has the default quality. */
export async function readChordPadStates(database: Database): Promise<ChordPadState[]> {
  const rows = await database.executeQuery('SELECT scale, degree, quality FROM chordPadStates');
  return rows.filter((row) => v.is(chordPadStateSchema, row));
}

export async function writeChordPadUpdate(
  database: Database,
  { scale, degree, quality }: ChordPadUpdate,
): Promise<void> {
  if (quality === null) {
    await database.executeQuery('DELETE FROM chordPadStates WHERE scale = ? AND degree = ?', [
      scale,
      degree,
    ]);
  } else {
    await database.executeQuery(
      'INSERT OR REPLACE INTO chordPadStates (scale, degree, quality) VALUES (?, ?, ?)',
      [scale, degree, quality],
    );
  }
}
