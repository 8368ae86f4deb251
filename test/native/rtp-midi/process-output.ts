import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';

interface ProcessOutput<OutputRecord> {
  records: OutputRecord[];
  /** Resolves with the first record, past or future, that matches. Rejects if the process exits. */
  waitForRecord: (isMatch: (record: OutputRecord) => unknown) => Promise<OutputRecord>;
}

/** Collects the lines of `child` that are JSON objects. Other lines are a library's log. */
export function readJsonLines<OutputRecord>(
  child: ChildProcessWithoutNullStreams,
): ProcessOutput<OutputRecord> {
  const records: OutputRecord[] = [];
  const changes = new EventEmitter();
  let errorOutput = '';
  let hasClosed = false;

  child.stderr.on('data', (text) => (errorOutput += text));
  child.on('close', () => {
    hasClosed = true;
    changes.emit('change');
  });
  createInterface(child.stdout).on('line', (line) => {
    if (line.startsWith('{')) records.push(JSON.parse(line));
    changes.emit('change');
  });

  return {
    records,
    async waitForRecord(isMatch) {
      for (;;) {
        const record = records.find(isMatch);
        if (record) return record;
        if (hasClosed) throw new Error(`The process exited before ${isMatch}:\n${errorOutput}`);
        await once(changes, 'change');
      }
    },
  };
}
