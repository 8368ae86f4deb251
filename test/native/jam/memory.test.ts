import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { createJam } from '../../jam/jam-fixture';

const ROUND_COUNT = 50_000;

function measureHeapBytes() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  return process.memoryUsage().heapUsed;
}

test('the host’s memory stays flat while 50,000 ids join, play and leave', async () => {
  const { host, clock, addRawClient, advanceByMs } = await createJam();
  const client = await addRawClient();

  async function runRounds(firstIndex: number) {
    for (let index = firstIndex; index < firstIndex + ROUND_COUNT; index += 1) {
      const from = String(index).padStart(32, '0');
      client.network.setAddress(`10.1.${index >> 8}.${index & 255}`);
      client.sendMessage({ t: 'hello', from, name: from, activeNotes: [[1, 60, 100, 0]] });
      client.sendMessage({ t: 'bye', from });
      clock.advanceByMs(1);
    }
    await advanceByMs(100);
    client.receivedMessages.length = 0;
    // Emptying the log returns how many note-ons and note-offs it held.
    return host.sound.events.splice(0).length;
  }
  // The first batch grows the engine's weak tables, which keep their capacity, to their final size.
  await runRounds(0);
  const initialBytes = measureHeapBytes();

  expect(await runRounds(ROUND_COUNT)).toBe(2 * ROUND_COUNT);

  // Keeping only each id would take more than this.
  expect(measureHeapBytes() - initialBytes).toBeLessThan(ROUND_COUNT * 32);
}, 300_000);
