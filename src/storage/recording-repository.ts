import { LOCAL_CHANNEL } from '../midi/events';
import type { RecordedEvent, RecordingSummary, Take } from '../recording/recording';
import type { RecordingRepository } from '../recording/recording-repository';
import type { Database, SqlRow, SqlValue } from './database';
import { decodeEvent, encodeEvent, type EventColumns } from './recording-event-rows';
import type { Storage } from './storage';

/** Each batch is one transaction, which bounds the JavaScript between two waits for SQLite. */
const EVENTS_PER_BATCH = 1000;

export function createRecordingRepository(storage: Storage): RecordingRepository {
  function runQuery(sql: string, parameters: SqlValue[] = []): Promise<SqlRow[]> {
    return storage.runTransaction((database) => database.executeQuery(sql, parameters));
  }

  return {
    async appendEvents(take, elapsedMs) {
      const eventCount = take.events.length;
      do {
        const startIndex = take.storedEventCount;
        const endIndex = Math.min(startIndex + EVENTS_PER_BATCH, eventCount);
        // A crash between two batches must not stretch the open notes to `elapsedMs`.
        const storedUntilMs = endIndex < eventCount ? 0 : elapsedMs;
        await storage.runTransaction(async (database) => {
          await upsertUnfinishedRecording(database, take, storedUntilMs);
          await insertEvents(database, take, startIndex, endIndex);
        });
        take.storedEventCount = Math.max(take.storedEventCount, endIndex);
      } while (take.storedEventCount < eventCount);
    },
    completeRecording: (summary) =>
      storage.runTransaction(async (database) => {
        const [counter] = await database.executeQuery(
          `UPDATE counters SET value = value + 1 WHERE name = 'sketch' RETURNING value`,
        );
        const name = `Sketch ${counter?.value}`;
        const { id, durationMs, tempo, instrumentPreset, noteCount, thumbnail } = summary;
        await database.executeQuery(
          `UPDATE recordings
           SET name = ?, durationMs = ?, tempo = ?, instrumentPreset = ?, noteCount = ?, thumbnail = ?
           WHERE id = ?`,
          [name, durationMs, tempo, instrumentPreset, noteCount, thumbnail, id],
        );
        return name;
      }),
    async listRecordings() {
      const rows = await runQuery(
        'SELECT * FROM recordings WHERE name IS NOT NULL ORDER BY createdAt DESC, rowid DESC',
      );
      return rows.map(decodeSummary);
    },
    async listInterruptedRecordings() {
      const rows = await runQuery(
        'SELECT id, createdAt, durationMs FROM recordings WHERE name IS NULL ORDER BY createdAt',
      );
      return rows.map((row) => ({
        id: String(row.id),
        createdAtEpochMs: Number(row.createdAt),
        elapsedMs: Number(row.durationMs),
      }));
    },
    async readEvents(recordingId) {
      const events: RecordedEvent[] = [];
      let batch: RecordedEvent[];
      do {
        batch = await storage.runTransaction((database) =>
          selectEvents(database, recordingId, events.length),
        );
        events.push(...batch);
      } while (batch.length === EVENTS_PER_BATCH);
      if (events.length === 0) throw new RangeError(`recordingId ${recordingId} has no events`);
      return events;
    },
    async renameRecording(recordingId, name) {
      await runQuery('UPDATE recordings SET name = ? WHERE id = ?', [name, recordingId]);
    },
    async deleteRecording(recordingId) {
      await runQuery('DELETE FROM recordings WHERE id = ?', [recordingId]);
    },
  };
}

async function upsertUnfinishedRecording(
  database: Database,
  take: Take,
  storedUntilMs: number,
): Promise<void> {
  await database.executeQuery(
    `INSERT INTO recordings (id, createdAt, durationMs) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET durationMs = excluded.durationMs WHERE name IS NULL`,
    [take.id, take.createdAtEpochMs, storedUntilMs],
  );
}

/** The final save can overlap the last periodic write, so an event already stored is skipped. */
async function insertEvents(
  database: Database,
  take: Take,
  startIndex: number,
  endIndex: number,
): Promise<void> {
  const columns = take.events.slice(startIndex, endIndex).map(encodeEvent);
  await database.executeQuery(
    `INSERT INTO recordedEvents (recordingId, seq, channel, tMs, type, note, value, part, detail)
     SELECT ?, CAST(? AS INTEGER) + key, ?,
       value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING`,
    [take.id, startIndex, LOCAL_CHANNEL, JSON.stringify(columns)],
  );
}

/** Selects the batch as one JSON string, which reaches JavaScript faster than row objects do. */
async function selectEvents(
  database: Database,
  recordingId: string,
  startIndex: number,
): Promise<RecordedEvent[]> {
  const [row] = await database.executeQuery(
    `SELECT json_group_array(json_array(tMs, type, note, value, part, detail) ORDER BY seq) AS events
     FROM recordedEvents WHERE recordingId = ? AND seq >= ? AND seq < ?`,
    [recordingId, startIndex, startIndex + EVENTS_PER_BATCH],
  );
  const columns: EventColumns[] = JSON.parse(String(row?.events));
  return columns.map(decodeEvent);
}

function decodeSummary(row: SqlRow): RecordingSummary {
  return {
    id: String(row.id),
    name: String(row.name),
    createdAtEpochMs: Number(row.createdAt),
    durationMs: Number(row.durationMs),
    tempo: Number(row.tempo),
    instrumentPreset: Number(row.instrumentPreset),
    noteCount: Number(row.noteCount),
    thumbnail: String(row.thumbnail),
  };
}
