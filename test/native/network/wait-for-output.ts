import type { Readable } from 'node:stream';

/** Resolves with the text read so far once it matches `pattern`; rejects if the stream ends. */
export function waitForOutput(stream: Readable, pattern: RegExp): Promise<string> {
  let output = '';
  return new Promise((resolve, reject) => {
    stream.setEncoding('utf8');
    stream.on('data', (text) => {
      output += text;
      if (pattern.test(output)) resolve(output);
    });
    stream.once('end', () => reject(new Error(`Output ended without ${pattern}:\n${output}`)));
  });
}
