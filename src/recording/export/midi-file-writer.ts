import { writeMidi, type MidiEvent } from 'midi-file';
import type { Clock } from '../../timing/clock';
import { processInSlices } from '../process-in-slices';
import { TICKS_PER_BEAT, type TickedEvent } from './midi-ticks';

/**
 * midi-file copies its whole buffer for every text and every delta above 127, which is quadratic
 * in a track's length. So it encodes short batches, and their bytes are joined here.
 */
const EVENTS_PER_BATCH = 128;
const FILE_HEADER_BYTE_COUNT = 14;
const TRACK_TAG = 'MTrk';
const TRACK_HEADER_BYTE_COUNT = 8;

/** Returns a Standard MIDI File in which every track ends at `endTick`. */
export async function writeMidiFile(
  clock: Clock,
  tracks: readonly Iterable<TickedEvent>[],
  endTick: number,
): Promise<Uint8Array> {
  const format = tracks.length === 1 ? 0 : 1;
  const emptyFile = writeMidi({
    header: { format, numTracks: tracks.length, ticksPerBeat: TICKS_PER_BEAT },
    tracks: tracks.map(() => []),
  });
  const chunks: Uint8Array[] = [Uint8Array.from(emptyFile.slice(0, FILE_HEADER_BYTE_COUNT))];
  for (const track of tracks) {
    const body = await encodeTrack(clock, track, endTick);
    chunks.push(createTrackHeader(body.length), body);
  }
  return concatenateBytes(chunks);
}

async function encodeTrack(
  clock: Clock,
  track: Iterable<TickedEvent>,
  endTick: number,
): Promise<Uint8Array> {
  const encodedBatches: Uint8Array[] = [];
  const batch: MidiEvent[] = [];
  let previousTick = 0;

  await processInSlices(clock, track, ({ tick, event }) => {
    event.deltaTime = tick - previousTick;
    previousTick = tick;
    batch.push(event);
    if (batch.length === EVENTS_PER_BATCH) encodedBatches.push(encodeEvents(batch.splice(0)));
  });
  batch.push({ deltaTime: endTick - previousTick, type: 'endOfTrack' });
  return concatenateBytes([...encodedBatches, encodeEvents(batch)]);
}

function encodeEvents(events: MidiEvent[]): Uint8Array {
  const file = writeMidi({ header: { format: 0, numTracks: 1 }, tracks: [events] });
  return new Uint8Array(file).subarray(FILE_HEADER_BYTE_COUNT + TRACK_HEADER_BYTE_COUNT);
}

function createTrackHeader(bodyByteCount: number): Uint8Array {
  const header = new Uint8Array(TRACK_HEADER_BYTE_COUNT);
  header.set(new TextEncoder().encode(TRACK_TAG));
  new DataView(header.buffer).setUint32(TRACK_TAG.length, bodyByteCount);
  return header;
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
